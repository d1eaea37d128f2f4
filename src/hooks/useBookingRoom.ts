import { useContext, useEffect, useEffectEvent } from 'react';

import { SocketContext } from '../api/RealtimeProvider';

/** Joins a booking's room, again after each reconnect, and calls `onStatus` for each new step. */
export function useBookingRoom(bookingId: string, onStatus?: () => void): void {
  const socket = useContext(SocketContext);
  const handleStatus = useEffectEvent((event: { bookingId: string }) => {
    if (event.bookingId === bookingId) {
      onStatus?.();
    }
  });

  useEffect(() => {
    if (!socket) {
      return undefined;
    }
    const joinRoom = (): void => void socket.emit('booking:join', { bookingId }, () => undefined);
    const onStatusEvent = (event: { bookingId: string }): void => handleStatus(event);
    socket.on('connect', joinRoom);
    socket.on('status', onStatusEvent);
    if (socket.connected) {
      joinRoom();
    }
    return () => {
      socket.off('connect', joinRoom);
      socket.off('status', onStatusEvent);
      if (socket.connected) {
        socket.emit('booking:leave', { bookingId });
      }
    };
  }, [socket, bookingId]);
}
