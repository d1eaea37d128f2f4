import { buildBookingMessage, type NotifiedBooking } from '../bookings/bookings.notifications.js';
import type { NotificationMessage } from '../notifications/notify.service.js';

export function buildIncidentMessage(
  booking: NotifiedBooking,
  screen: 'booking' | 'attention',
): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'incident_reported',
    category: 'urgent',
    screen,
    th: visit => ['ด่วน: ผู้ดูแลแจ้งเหตุ', `${visit} กรุณาเปิดดูและติดต่อผู้ดูแลทันที`],
    en: visit => ['Urgent: the carer reported an incident', `${visit}. Please check it now.`],
  });
}

export function buildIncidentResolvedMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'incident_resolved',
    category: 'job_status',
    th: visit => ['เจ้าหน้าที่ติดตามเหตุแล้ว', `${visit} แตะเพื่ออ่านข้อความจากเจ้าหน้าที่`],
    en: visit => ['Our staff followed up the incident', `${visit}. Tap to read their note.`],
  });
}
