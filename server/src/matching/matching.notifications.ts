import { buildBookingMessage, type NotifiedBooking } from '../bookings/bookings.notifications.js';
import type { NotificationMessage } from '../notifications/notify.service.js';
import type { PaymentRow } from '../payments/payments.tables.js';
import { formatBaht, formatDateTime } from '../time/format.js';

export function buildOfferMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'job_offered',
    screen: 'jobs',
    th: visit => ['มีงานใหม่', `${visit} แตะเพื่อดูและตอบรับ`],
    en: visit => ['New job offer', `${visit}. Tap to accept or decline.`],
  });
}

export function buildAcceptanceMessage(
  booking: NotifiedBooking,
  carerName: string,
  deposit: PaymentRow,
): NotificationMessage {
  const amount = formatBaht(deposit.amount);
  const isPaid = deposit.status === 'approved' || deposit.status === 'slip_uploaded';
  return buildBookingMessage(booking, {
    type: 'carer_accepted',
    screen: isPaid ? 'booking' : 'payment',
    th: visit => [
      `${carerName} รับงานแล้ว`,
      isPaid
        ? `${visit} ใช้มัดจำเดิม ไม่ต้องโอนอีก`
        : `${visit} กรุณาชำระมัดจำ ${amount} ภายใน ${formatDateTime(deposit.dueAt, 'th')}`,
    ],
    en: visit => [
      `${carerName} accepted`,
      isPaid
        ? `${visit}. Your deposit carries over.`
        : `${visit}. Please pay the ${amount} deposit by ${formatDateTime(deposit.dueAt, 'en')}.`,
    ],
  });
}

export function buildChosenCarerRefusalMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'carer_declined',
    th: visit => ['ผู้ดูแลที่เลือกรับงานนี้ไม่ได้', `${visit} เลือกผู้ดูแลคนอื่น หรือให้เราเลือกให้ก็ได้`],
    en: visit => [
      'Your chosen carer is not available',
      `${visit}. Choose another carer, or let us find the best match.`,
    ],
  });
}

export function buildNoMatchMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'no_match_yet',
    th: visit => ['ยังไม่มีผู้ดูแลรับงาน', `${visit} ลองลดเงื่อนไขเพื่อให้พบผู้ดูแลมากขึ้น`],
    en: visit => [
      'No carer has accepted yet',
      `${visit}. Widening your filters may find more carers.`,
    ],
  });
}

export function buildReturnMessage(
  booking: NotifiedBooking,
  isRematching: boolean,
): NotificationMessage {
  const nextAction = isRematching
    ? {
        th: 'เรากำลังหาผู้ดูแลคนใหม่ให้ มัดจำที่ชำระแล้วยังใช้ได้',
        en: 'We are looking for another carer, and any deposit you paid carries over.',
      }
    : {
        th: 'เลยเวลาเริ่มแล้ว การจองจึงถูกยกเลิก',
        en: 'The start has passed, so the booking is cancelled.',
      };
  return buildBookingMessage(booking, {
    type: 'carer_withdrew',
    category: 'urgent',
    th: visit => ['ผู้ดูแลมาไม่ได้', `${visit} ${nextAction.th}`],
    en: visit => ['Your carer can no longer come', `${visit}. ${nextAction.en}`],
  });
}
