import type { Server as HttpServer } from 'node:http';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { z } from 'zod';
import { findWatchableBooking } from '../access/access.service.js';
import { authenticate, type CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { listenForCommands } from './command-listener.js';
import {
  getBookingRoom,
  getSessionRoom,
  getUserRoom,
  STAFF_ROOM,
  type RealtimeCommand,
} from './realtime.events.js';

interface SocketData {
  user: CurrentUser;
  sessionId: string;
  elderIdByBookingId: Map<string, string>;
}

type Events = DefaultEventsMap;
type SocketServer = Server<Events, Events, Events, SocketData>;
type UserSocket = Socket<Events, Events, Events, SocketData>;

const roomRequestSchema = z.object({ bookingId: z.uuid() });

export async function startSocketServer(
  context: Context,
  httpServer: HttpServer,
): Promise<{ close(): Promise<void> }> {
  // WebSocket only: long polling would need sticky sessions behind a load balancer.
  const server: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });
  server.use((socket, next) => {
    authenticateSocket(context, socket).then(
      () => next(),
      error => next(new Error(error instanceof ApiError ? error.code : 'service_unavailable')),
    );
  });
  server.on('connection', socket => handleConnection(context, socket));

  const stopListening = await listenForCommands(context, {
    onCommand: command => applyCommand(server, command),
    // Closing the transport makes each client reconnect, rejoin its rooms and refetch.
    onReconnect: () => server.sockets.sockets.forEach(socket => socket.conn.close()),
  });

  return {
    async close() {
      await stopListening();
      await server.close();
    },
  };
}

async function authenticateSocket(context: Context, socket: UserSocket): Promise<void> {
  const token = z.string().optional().catch(undefined).parse(socket.handshake.auth.token);
  const { id, user } = await authenticate(context, token);
  if (!user) throw new ApiError('forbidden', 'A socket requires a registered account');
  socket.data = { user, sessionId: id, elderIdByBookingId: new Map() };
}

function handleConnection(context: Context, socket: UserSocket): void {
  const { user, sessionId } = socket.data;
  socket.join([getUserRoom(user.id), getSessionRoom(sessionId)]);
  if (user.role === 'staff') socket.join(STAFF_ROOM);

  socket.on('booking:join', async (request: unknown, acknowledge: unknown) => {
    const bookingId = roomRequestSchema.safeParse(request).data?.bookingId;
    try {
      const joined = bookingId !== undefined && (await joinBooking(context, socket, bookingId));
      if (typeof acknowledge === 'function') acknowledge({ joined });
    } catch (error) {
      context.logger.warn({ err: error }, 'booking:join failed; the client will reconnect');
      socket.conn.close();
    }
  });
  socket.on('booking:leave', (request: unknown) => {
    const bookingId = roomRequestSchema.safeParse(request).data?.bookingId;
    if (bookingId) leaveBooking(socket, bookingId);
  });
}

async function joinBooking(
  context: Context,
  socket: UserSocket,
  bookingId: string,
): Promise<boolean> {
  const booking = await findWatchableBooking(context, socket.data.user, bookingId);
  if (!booking || !socket.connected) return false;
  socket.data.elderIdByBookingId.set(bookingId, booking.elderId);
  socket.join(getBookingRoom(bookingId));

  // An eviction that arrived during the first check found the socket outside the room.
  if (await findWatchableBooking(context, socket.data.user, bookingId)) return true;
  leaveBooking(socket, bookingId);
  return false;
}

function leaveBooking(socket: UserSocket, bookingId: string): void {
  socket.data.elderIdByBookingId.delete(bookingId);
  socket.leave(getBookingRoom(bookingId));
}

function listUserSockets(server: SocketServer, userId: string): UserSocket[] {
  const socketIds = server.sockets.adapter.rooms.get(getUserRoom(userId)) ?? [];
  return [...socketIds].flatMap(socketId => server.sockets.sockets.get(socketId) ?? []);
}

function applyCommand(server: SocketServer, command: RealtimeCommand): void {
  switch (command.type) {
    case 'emit':
      server.to(command.rooms).emit(command.event, command.payload);
      break;
    case 'leaveBooking':
      for (const socket of listUserSockets(server, command.userId)) {
        leaveBooking(socket, command.bookingId);
      }
      break;
    case 'leaveElder':
      for (const socket of listUserSockets(server, command.userId)) {
        for (const [bookingId, elderId] of socket.data.elderIdByBookingId) {
          if (elderId === command.elderId) leaveBooking(socket, bookingId);
        }
      }
      break;
    case 'disconnect':
      server.in(getSessionRoom(command.sessionId)).disconnectSockets(true);
      break;
  }
}
