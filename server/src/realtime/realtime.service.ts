import { sql } from 'drizzle-orm';
import type { CacheTag } from '../codes/cache-tag.js';
import type { Context } from '../context.js';
import {
  getBookingRoom,
  getUserRoom,
  REALTIME_CHANNEL,
  STAFF_ROOM,
  type RealtimeCommand,
  type ServerEvents,
} from './realtime.events.js';

// PostgreSQL delivers a NOTIFY at commit, in commit order, and drops it on rollback. An event
// therefore never precedes its data, and never overtakes the eviction of a user from its room.
async function publishCommand(context: Context, command: RealtimeCommand): Promise<void> {
  await context.database.execute(
    sql`SELECT pg_notify(${REALTIME_CHANNEL}, ${JSON.stringify(command)})`,
  );
}

async function emitToRooms<Event extends keyof ServerEvents>(
  context: Context,
  rooms: string[],
  event: Event,
  payload: ServerEvents[Event],
): Promise<void> {
  // Socket.IO broadcasts to every socket when `rooms` is empty.
  if (rooms.length > 0) await publishCommand(context, { type: 'emit', rooms, event, payload });
}

/** Makes the apps of `userIds` refetch the reads that provide `tags`. */
export function publishChange(
  context: Context,
  userIds: string[],
  tags: CacheTag[],
): Promise<void> {
  return emitToRooms(context, userIds.map(getUserRoom), 'changed', { tags });
}

export function publishStaffChange(context: Context, tags: CacheTag[]): Promise<void> {
  return emitToRooms(context, [STAFF_ROOM], 'changed', { tags });
}

export function publishStatus(context: Context, status: ServerEvents['status']): Promise<void> {
  return emitToRooms(context, [getBookingRoom(status.bookingId)], 'status', status);
}

export function publishNotification(
  context: Context,
  userId: string,
  notification: ServerEvents['notification'],
): Promise<void> {
  return emitToRooms(context, [getUserRoom(userId)], 'notification', notification);
}

export function evictFromBooking(
  context: Context,
  userId: string,
  bookingId: string,
): Promise<void> {
  return publishCommand(context, { type: 'leaveBooking', userId, bookingId });
}

/** Evicts `userId` from the elder's booking rooms and makes their phone delete its cached copy. */
export async function publishAccessEnded(
  context: Context,
  userId: string,
  elderId: string,
): Promise<void> {
  await publishCommand(context, { type: 'leaveElder', userId, elderId });
  await emitToRooms(context, [getUserRoom(userId)], 'access_ended', { elderId });
}

export function disconnectSession(context: Context, sessionId: string): Promise<void> {
  return publishCommand(context, { type: 'disconnect', sessionId });
}
