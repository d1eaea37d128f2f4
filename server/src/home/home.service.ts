import { findNextBooking } from '../bookings/booking-reads.service.js';
import type { Context } from '../context.js';
import { listDayDoses } from '../doses/doses.service.js';
import { listElders } from '../elders/elders.service.js';
import { countUnreadNotifications } from '../notifications/notifications.service.js';
import type { Home } from './home.schemas.js';

/** A phone can remember an elder that it no longer has, so such an `elderId` selects the first. */
export async function getHome(context: Context, userId: string, elderId?: string): Promise<Home> {
  const [elders, unreadCount] = await Promise.all([
    listElders(context, userId),
    countUnreadNotifications(context, userId),
  ]);
  const elder = elders.find(({ id }) => id === elderId) ?? elders[0];
  if (!elder) return { elders, selected: null, unreadCount };

  const [nextBooking, dayDoses] = await Promise.all([
    findNextBooking(context, elder.id),
    listDayDoses(context, userId, elder.id),
  ]);
  return { elders, selected: { elder, nextBooking, dayDoses }, unreadCount };
}
