import { buildBookingMessage, type NotifiedBooking } from '../bookings/bookings.notifications.js';
import type { NotificationMessage } from '../notifications/notify.service.js';
import { formatDateTime } from '../time/format.js';

export function buildRescheduleRequestMessage(
  booking: NotifiedBooking,
  startsAt: Date,
): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'reschedule_requested',
    screen: 'job',
    th: visit => ['ครอบครัวขอเลื่อนนัด', `${visit} ขอเลื่อนเป็น ${formatDateTime(startsAt, 'th')}`],
    en: visit => [
      'The family asks for a new time',
      `${visit} would move to ${formatDateTime(startsAt, 'en')}.`,
    ],
  });
}

export function buildRescheduledMessage(
  booking: NotifiedBooking,
  startsAt: Date,
): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'booking_rescheduled',
    th: visit => ['เลื่อนนัดแล้ว', `${visit} เลื่อนเป็น ${formatDateTime(startsAt, 'th')}`],
    en: visit => ['Booking moved', `${visit} has moved to ${formatDateTime(startsAt, 'en')}.`],
  });
}

export function buildRescheduleRefusalMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'reschedule_declined',
    th: visit => ['ผู้ดูแลไม่สะดวกเวลาใหม่', `${visit} ยังเป็นเวลาเดิม คุณใช้เวลาเดิมหรือหาผู้ดูแลคนใหม่ก็ได้`],
    en: visit => [
      'The carer cannot make the new time',
      `${visit} still stands. Keep it, or find another carer for the new time.`,
    ],
  });
}

export function buildRescheduleExpiryMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'reschedule_expired',
    th: visit => ['เลื่อนนัดไม่ทัน', `${visit} ยังเป็นเวลาเดิม เพราะใกล้ถึงเวลาใหม่ที่ขอไว้แล้ว`],
    en: visit => [
      'The booking was not moved',
      `${visit} still stands, because the new time is now too close.`,
    ],
  });
}
