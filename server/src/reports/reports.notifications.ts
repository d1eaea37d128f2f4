import { buildBookingMessage, type NotifiedBooking } from '../bookings/bookings.notifications.js';
import type { NotificationMessage } from '../notifications/notify.service.js';
import { formatDate } from '../time/format.js';
import { getInstant } from '../time/thai-time.js';

export function buildReportMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'report_submitted',
    category: 'job_status',
    screen: 'visitReport',
    th: visit => ['รายงานการดูแลมาแล้ว', `อ่านรายงานของ${visit} ได้เลย`],
    en: visit => ['The visit report is ready', `${visit}: read how it went.`],
  });
}

export function buildBookingReminderMessage(
  booking: NotifiedBooking,
  appointmentDate: string,
): NotificationMessage {
  const appointmentAt = getInstant(appointmentDate);
  return buildBookingMessage(booking, {
    type: 'appointment_bookable',
    screen: 'visitReport',
    th: () => [
      'จองผู้ดูแลสำหรับนัดครั้งถัดไปได้แล้ว',
      `เปิดจองสำหรับนัดวันที่ ${formatDate(appointmentAt, 'th')} แล้ว แตะเพื่อจอง`,
    ],
    en: () => [
      'Time to book the next escort',
      `Booking is open for the appointment on ${formatDate(appointmentAt, 'en')}.`,
    ],
  });
}
