import type { CancelReason } from '../codes/booking.codes.js';
import type { Language } from '../codes/people.codes.js';
import type { ScreenTarget } from '../codes/screen-target.js';
import type { NotificationCategory } from '../notifications/notifications.codes.js';
import type { NotificationMessage } from '../notifications/notify.service.js';
import { formatDateTime } from '../time/format.js';
import type { BookingRow } from './bookings.tables.js';

export type NotifiedBooking = Pick<BookingRow, 'id' | 'elderId' | 'service' | 'startsAt'>;

/** Receives the visit's description, such as `Home care on 14 Jan, 08:00`. */
type Template = (visit: string) => [title: string, body: string];

interface MessageTemplate extends Record<Language, Template> {
  type: string;
  category?: NotificationCategory;
  screen?: ScreenTarget['screen'];
}

const CARER_SCREENS: ScreenTarget['screen'][] = ['job', 'jobs'];

const SERVICE_NAMES = {
  home_care: { th: 'ดูแลที่บ้าน', en: 'Home care' },
  escort: { th: 'พาไปโรงพยาบาล', en: 'Hospital escort' },
};

const CANCEL_EXPLANATIONS: Record<CancelReason, Record<Language, string>> = {
  family: { th: 'ถูกยกเลิกโดยคนในครอบครัว', en: 'was cancelled by a family member.' },
  staff: { th: 'ถูกยกเลิกโดยเจ้าหน้าที่', en: 'was cancelled by our staff.' },
  no_match: {
    th: 'ถูกยกเลิกเพราะหาผู้ดูแลไม่ทัน ขออภัยด้วย',
    en: 'was cancelled because we could not find a carer in time. We are sorry.',
  },
  deposit_unpaid: {
    th: 'ถูกยกเลิกเพราะไม่ได้ชำระมัดจำภายในกำหนด',
    en: 'was cancelled because the deposit was not paid in time.',
  },
  slip_unreviewed: {
    th: 'ถูกยกเลิกเพราะเราตรวจสลิปไม่ทัน ขออภัยด้วย',
    en: 'was cancelled because we did not check your slip in time. We are sorry.',
  },
};

export function buildBookingMessage(
  booking: NotifiedBooking,
  { type, category = 'bookings', screen = 'booking', th, en }: MessageTemplate,
): NotificationMessage {
  const service = SERVICE_NAMES[booking.service];
  const [thaiTitle, thaiBody] = th(`งาน${service.th} ${formatDateTime(booking.startsAt, 'th')}`);
  const [title, body] = en(`${service.en} on ${formatDateTime(booking.startsAt, 'en')}`);
  const elderId = CARER_SCREENS.includes(screen) ? undefined : booking.elderId;
  return {
    type,
    category,
    text: { th: { title: thaiTitle, body: thaiBody }, en: { title, body } },
    target: { screen, bookingId: booking.id, elderId },
  };
}

export function buildNewBookingMessage(
  booking: NotifiedBooking,
  bookerName: string,
): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'booking_created',
    th: visit => ['มีการจองใหม่', `${visit} จองโดย ${bookerName}`],
    en: visit => ['New booking', `${visit} was booked by ${bookerName}.`],
  });
}

export function buildCancellationMessage(
  booking: NotifiedBooking,
  reason: CancelReason,
  hasRefund: boolean,
): NotificationMessage {
  const explanation = CANCEL_EXPLANATIONS[reason];
  return buildBookingMessage(booking, {
    type: 'booking_cancelled',
    th: visit => [
      'การจองถูกยกเลิก',
      `${visit} ${explanation.th}${hasRefund ? ' เจ้าหน้าที่จะพิจารณาคืนเงินมัดจำ' : ''}`,
    ],
    en: visit => [
      'Booking cancelled',
      `${visit} ${explanation.en}${hasRefund ? ' Our staff will review your refund.' : ''}`,
    ],
  });
}

export function buildJobCancellationMessage(booking: NotifiedBooking): NotificationMessage {
  return buildBookingMessage(booking, {
    type: 'job_cancelled',
    category: 'urgent',
    screen: 'jobs',
    th: visit => ['งานถูกยกเลิก', `${visit} ถูกยกเลิกแล้ว คุณไม่ต้องเดินทางไป`],
    en: visit => ['Job cancelled', `${visit} is cancelled. You do not need to go.`],
  });
}
