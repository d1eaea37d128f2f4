import { buildBookingMessage, type NotifiedBooking } from '../bookings/bookings.notifications.js';
import type { NotificationMessage } from '../notifications/notify.service.js';

export function buildReviewMessage(booking: NotifiedBooking, stars: number): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'review_received',
    screen: 'job',
    th: visit => ['คุณได้รับรีวิวใหม่', `${visit} ได้ ${stars} ดาว`],
    en: visit => ['You have a new review', `${visit} was rated ${stars} out of 5.`],
  });
}
