import type { BookingRow } from '../bookings/bookings.tables.js';
import type { NotificationMessage } from '../notifications/notify.service.js';
import { formatBaht, formatDateTime } from '../time/format.js';
import type { PaymentRow } from './payments.tables.js';

type Booking = Pick<BookingRow, 'id' | 'reference' | 'status' | 'startsAt'>;

const THAI_PART_NAMES = { deposit: 'เงินมัดจำ', balance: 'ยอดคงเหลือ' };

function buildPaymentMessage(
  type: string,
  booking: Booking,
  text: NotificationMessage['text'],
): NotificationMessage {
  return { type, category: 'payments', text, target: { screen: 'payment', bookingId: booking.id } };
}

export function buildSlipSentMessage(
  booking: Booking,
  { part }: PaymentRow,
  uploaderName: string,
): NotificationMessage {
  return buildPaymentMessage('slip_sent', booking, {
    en: {
      title: `${uploaderName} sent a slip`,
      body: `We are checking the ${part} for booking ${booking.reference}. No need to pay again.`,
    },
    th: {
      title: `${uploaderName} ส่งสลิปแล้ว`,
      body: `เรากำลังตรวจสอบ${THAI_PART_NAMES[part]}ของการจอง ${booking.reference} ไม่ต้องโอนซ้ำ`,
    },
  });
}

export function buildSlipApprovedMessage(
  booking: Booking,
  { part, amount }: PaymentRow,
): NotificationMessage {
  const isConfirmed = booking.status === 'confirmed';
  return buildPaymentMessage('slip_approved', booking, {
    en: {
      title: isConfirmed ? 'Your booking is confirmed' : 'Payment received',
      body: `We received the ${formatBaht(amount)} ${part} for booking ${booking.reference}. Thank you.`,
    },
    th: {
      title: isConfirmed ? 'ยืนยันการจองแล้ว' : 'ได้รับการชำระเงินแล้ว',
      body: `เราได้รับ${THAI_PART_NAMES[part]} ${formatBaht(amount)} ของการจอง ${booking.reference} แล้ว ขอบคุณค่ะ`,
    },
  });
}

export function buildJobConfirmedMessage(booking: Booking): NotificationMessage {
  return {
    type: 'job_confirmed',
    category: 'bookings',
    target: { screen: 'job', bookingId: booking.id },
    text: {
      en: {
        title: 'Your job is confirmed',
        body: `The family paid the deposit for ${formatDateTime(booking.startsAt, 'en')}.`,
      },
      th: {
        title: 'งานของคุณยืนยันแล้ว',
        body: `ครอบครัวชำระเงินมัดจำของงานวันที่ ${formatDateTime(booking.startsAt, 'th')} แล้ว`,
      },
    },
  };
}

export function buildSlipRejectedMessage(
  booking: Booking,
  deadline: Date | null,
): NotificationMessage {
  const englishDeadline = deadline ? ` by ${formatDateTime(deadline, 'en')}` : '';
  const thaiDeadline = deadline ? `ภายใน ${formatDateTime(deadline, 'th')}` : '';
  return buildPaymentMessage('slip_rejected', booking, {
    en: {
      title: 'We could not accept your slip',
      body: `See why, and send a new slip for booking ${booking.reference}${englishDeadline}.`,
    },
    th: {
      title: 'สลิปไม่ผ่านการตรวจสอบ',
      body: `กรุณาดูเหตุผลของการจอง ${booking.reference} แล้วส่งสลิปใหม่${thaiDeadline}`,
    },
  });
}

export function buildPaymentReminderMessage(
  booking: Booking,
  { part, amount, dueAt }: PaymentRow,
): NotificationMessage {
  const baht = formatBaht(amount);
  if (part === 'balance') {
    return buildPaymentMessage('balance_overdue', booking, {
      en: {
        title: 'Your balance is overdue',
        body: `Please pay ${baht} for booking ${booking.reference}.`,
      },
      th: {
        title: 'ยอดคงเหลือเลยกำหนดชำระแล้ว',
        body: `กรุณาชำระ ${baht} สำหรับการจอง ${booking.reference}`,
      },
    });
  }
  return buildPaymentMessage('deposit_reminder', booking, {
    en: {
      title: 'Your deposit is due soon',
      body: `Pay ${baht} by ${formatDateTime(dueAt, 'en')} to keep booking ${booking.reference}.`,
    },
    th: {
      title: 'ใกล้ครบกำหนดชำระเงินมัดจำ',
      body: `ชำระ ${baht} ภายใน ${formatDateTime(dueAt, 'th')} เพื่อไม่ให้การจอง ${booking.reference} ถูกยกเลิก`,
    },
  });
}

export function buildBalanceWrittenOffMessage(
  booking: Booking,
  { amount }: PaymentRow,
): NotificationMessage {
  return buildPaymentMessage('balance_written_off', booking, {
    en: {
      title: 'Nothing more to pay',
      body: `We cancelled the ${formatBaht(amount)} balance for booking ${booking.reference}.`,
    },
    th: {
      title: 'ไม่มียอดที่ต้องชำระแล้ว',
      body: `เรายกเว้นยอดคงเหลือ ${formatBaht(amount)} ของการจอง ${booking.reference} ให้แล้ว`,
    },
  });
}

export function buildRefundSettledMessage(booking: Booking, amount: number): NotificationMessage {
  if (amount === 0) {
    return buildPaymentMessage('refund_declined', booking, {
      en: {
        title: 'We reviewed your refund',
        body: `No refund is due for booking ${booking.reference}. Open the app to see why.`,
      },
      th: {
        title: 'พิจารณาการคืนเงินแล้ว',
        body: `การจอง ${booking.reference} ไม่ได้รับเงินคืน เปิดแอปเพื่อดูเหตุผล`,
      },
    });
  }
  return buildPaymentMessage('refund_sent', booking, {
    en: {
      title: 'Your refund is sent',
      body: `We transferred ${formatBaht(amount)} back for booking ${booking.reference}.`,
    },
    th: {
      title: 'โอนเงินคืนแล้ว',
      body: `เราโอนเงินคืน ${formatBaht(amount)} สำหรับการจอง ${booking.reference} แล้ว`,
    },
  });
}
