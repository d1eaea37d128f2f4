import type { Step } from '../codes/booking.codes.js';
import type { CacheTag } from '../codes/cache-tag.js';
import type { ScreenTarget } from '../codes/screen-target.js';

export const REALTIME_CHANNEL = 'realtime';
export const STAFF_ROOM = 'staff';

export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;
export const getBookingRoom = (bookingId: string): string => `booking:${bookingId}`;

/** The payload of each event that the server emits. */
export interface ServerEvents {
  changed: { tags: CacheTag[] };
  status: { bookingId: string; step: Step; at: Date; byUserId: string };
  notification: { id: string; title: string; body: string; target: ScreenTarget };
  access_ended: { elderId: string };
}

/** What one process asks every process to do with its sockets. */
export type RealtimeCommand =
  | { type: 'emit'; rooms: string[]; event: keyof ServerEvents; payload: object }
  | { type: 'leaveBooking'; userId: string; bookingId: string }
  | { type: 'leaveElder'; userId: string; elderId: string }
  | { type: 'disconnect'; sessionId: string };
