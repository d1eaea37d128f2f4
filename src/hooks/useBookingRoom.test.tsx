import { renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

import { SocketContext } from '../api/RealtimeProvider';
import { useBookingRoom } from './useBookingRoom';

function renderRoom() {
  const serverEvents = new EventEmitter();
  const socket = {
    connected: true,
    emit: jest.fn(),
    on: serverEvents.on.bind(serverEvents),
    off: serverEvents.off.bind(serverEvents),
  };
  const onStatus = jest.fn();
  const { unmount } = renderHook(() => useBookingRoom('booking-1', onStatus), {
    wrapper: ({ children }) => <SocketContext value={socket}>{children}</SocketContext>,
  });
  const listSentEvents = () => socket.emit.mock.calls.map(([event]) => event);
  return { serverEvents, onStatus, unmount, listSentEvents };
}

it('joins again after a reconnect', () => {
  const { serverEvents, listSentEvents } = renderRoom();

  serverEvents.emit('connect');

  expect(listSentEvents()).toEqual(['booking:join', 'booking:join']);
});

it('leaves when the screen closes', () => {
  const { unmount, listSentEvents } = renderRoom();

  unmount();

  expect(listSentEvents()).toEqual(['booking:join', 'booking:leave']);
});

it("reports only its own booking's steps", () => {
  const { serverEvents, onStatus } = renderRoom();

  serverEvents.emit('status', { bookingId: 'booking-2' });
  serverEvents.emit('status', { bookingId: 'booking-1' });

  expect(onStatus).toHaveBeenCalledTimes(1);
});
