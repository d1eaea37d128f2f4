import { io, type Socket } from 'socket.io-client';

import type { AppDispatch } from '../store/createStore';
import { dropElderReads, refetchActiveReads } from '../store/readCacheThunks';
import { api } from './generated';
import type { CacheTag } from './tags';

const RECONNECT_DELAY_MS = 2000;

interface ServerEvents {
  changed: (event: { tags: CacheTag[] }) => void;
  status: (event: { bookingId: string }) => void;
  access_ended: (event: { elderId: string }) => void;
}

interface ClientEvents {
  'booking:join': (room: { bookingId: string }, onAck: (ack: { joined: boolean }) => void) => void;
  'booking:leave': (room: { bookingId: string }) => void;
}

export type RealtimeSocket = Socket<ServerEvents, ClientEvents>;

export function createSocket(apiUrl: string, token: string): RealtimeSocket {
  // Long polling would need sticky sessions when several server processes run.
  return io(apiUrl, { auth: { token }, transports: ['websocket'], autoConnect: false });
}

/** Connects `socket` and applies its events to the cache. Returns a function that disconnects. */
export function connectSocket(
  socket: RealtimeSocket,
  dispatch: AppDispatch,
  onConnectionChange: () => void,
): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost transport by itself, but not a refusal or a disconnect by the server.
  // Reading the user answers 401 if the session was revoked, which ends the retries.
  function reconnectIfRefused(): void {
    if (!socket.active) {
      dispatch(api.util.invalidateTags(['Me']));
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    onConnectionChange();
    // Events sent while disconnected are lost.
    dispatch(refetchActiveReads());
  });
  socket.on('disconnect', () => {
    onConnectionChange();
    reconnectIfRefused();
  });
  socket.on('connect_error', reconnectIfRefused);
  socket.on('changed', ({ tags }) => dispatch(api.util.invalidateTags(tags)));
  socket.on('access_ended', ({ elderId }) => dispatch(dropElderReads(elderId)));
  socket.connect();

  return () => {
    clearTimeout(reconnectTimer);
    socket.off();
    socket.disconnect();
  };
}
