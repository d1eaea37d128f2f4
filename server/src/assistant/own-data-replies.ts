import type { CurrentUser } from '../auth/sessions.service.js';
import { findNextBooking, listBookings } from '../bookings/booking-reads.service.js';
import type { BookingSummary } from '../bookings/bookings.schemas.js';
import { calculatePrice } from '../bookings/pricing.js';
import { carerKindSchema, type CarerKind } from '../codes/carer.codes.js';
import type { ScreenTarget } from '../codes/screen-target.js';
import type { Rules } from '../config/rules.js';
import type { Context } from '../context.js';
import { listDayDoses } from '../doses/doses.service.js';
import type { PaymentSummary } from '../payments/payment-summary.schemas.js';
import { STEP_TITLES } from '../steps/steps.notifications.js';
import { formatBaht, formatDateTime } from '../time/format.js';
import { getThaiTime } from '../time/thai-time.js';
import type { LocalizedText } from './help/topic.js';
import type { OwnDataIntent } from './own-data-intents.js';

export type ElderIntent = Exclude<OwnDataIntent, 'prices'>;

interface OwnDataReply {
  text: LocalizedText;
  target: ScreenTarget;
}

interface Elder {
  id: string;
  name: string;
}

const MAX_LISTED_BOOKING_COUNT = 100;

const SERVICE_LABELS = {
  home_care: { en: 'home care', th: 'ดูแลที่บ้าน' },
  escort: { en: 'a hospital escort', th: 'พาไปโรงพยาบาล' },
};

const PART_LABELS = {
  deposit: { en: 'Deposit', th: 'เงินมัดจำ' },
  balance: { en: 'Balance', th: 'ยอดคงเหลือ' },
};

const DOSE_LABELS = {
  pending: { en: 'not taken yet', th: 'ยังไม่ได้กิน' },
  taken: { en: 'taken', th: 'กินแล้ว' },
  taken_late: { en: 'taken late', th: 'กินช้า' },
  missed: { en: 'missed', th: 'ไม่ได้กิน' },
};

const KIND_LABELS: Record<CarerKind, LocalizedText> = {
  carer: { en: 'Carer', th: 'ผู้ดูแล' },
  nursing_assistant: { en: 'Nursing assistant', th: 'ผู้ช่วยพยาบาล' },
  nurse: { en: 'Registered nurse', th: 'พยาบาลวิชาชีพ' },
};

function joinLines(lines: LocalizedText[], separator = '\n'): LocalizedText {
  return {
    en: lines.map(line => line.en).join(separator),
    th: lines.map(line => line.th).join(separator),
  };
}

function describeProgress({
  carer,
  currentStep,
  currentStepAt,
  status,
  isLate,
}: BookingSummary): LocalizedText {
  if (!carer) return { en: 'We are still finding a carer.', th: 'กำลังหาผู้ดูแลให้อยู่ค่ะ' };
  if (currentStep && currentStepAt) {
    const time = getThaiTime(currentStepAt);
    return {
      en: `Latest from ${carer.name}, at ${time}: ${STEP_TITLES[currentStep].en}`,
      th: `สถานะล่าสุดจากคุณ${carer.name} เมื่อ ${time} น.: ${STEP_TITLES[currentStep].th}`,
    };
  }
  if (status === 'awaiting_deposit') {
    return {
      en: `${carer.name} has accepted. The booking is confirmed once the deposit is approved.`,
      th: `คุณ${carer.name} รับงานแล้ว การจองจะยืนยันเมื่อเงินมัดจำผ่านการตรวจสอบค่ะ`,
    };
  }
  return {
    en: `${carer.name} is confirmed and has not set off yet.${isLate ? ' They are late, and you can call them from the booking.' : ''}`,
    th: `คุณ${carer.name} ยืนยันงานแล้ว และยังไม่ได้ออกเดินทางค่ะ${isLate ? ' ขณะนี้เลยเวลานัดแล้ว โทรหาผู้ดูแลได้จากหน้าการจอง' : ''}`,
  };
}

async function describeNextJob(context: Context, elder: Elder): Promise<OwnDataReply> {
  const booking = await findNextBooking(context, elder.id);
  if (!booking) {
    return {
      text: {
        en: `${elder.name} has no upcoming booking.`,
        th: `${elder.name} ยังไม่มีการจองที่กำลังจะมาถึงค่ะ`,
      },
      target: { screen: 'newBooking', elderId: elder.id },
    };
  }
  const service = SERVICE_LABELS[booking.service];
  const schedule = {
    en: `${elder.name} has ${service.en} from ${formatDateTime(booking.startsAt, 'en')}.`,
    th: `${elder.name} มีบริการ${service.th} เริ่ม ${formatDateTime(booking.startsAt, 'th')}`,
  };
  return {
    text: joinLines([schedule, describeProgress(booking)]),
    target: { screen: 'booking', bookingId: booking.id, elderId: elder.id },
  };
}

function describePaymentState({ status, dueAt, isOverdue }: PaymentSummary): LocalizedText {
  if (status === 'slip_uploaded' || !dueAt) {
    return status === 'slip_uploaded'
      ? { en: 'we are checking your slip', th: 'กำลังตรวจสอบสลิป' }
      : { en: 'due once a carer accepts', th: 'ชำระเมื่อผู้ดูแลรับงาน' };
  }
  return {
    en: `${isOverdue ? 'overdue since' : 'due by'} ${formatDateTime(dueAt, 'en')}`,
    th: `${isOverdue ? 'เลยกำหนดชำระตั้งแต่' : 'ชำระภายใน'} ${formatDateTime(dueAt, 'th')}`,
  };
}

async function describeAmountOwed(
  context: Context,
  user: CurrentUser,
  elder: Elder,
): Promise<OwnDataReply> {
  const { items } = await listBookings(context, user, {
    elderId: elder.id,
    scope: 'upcoming',
    limit: MAX_LISTED_BOOKING_COUNT,
  });
  const openPayments = items.flatMap(({ id, reference, openPayment }) =>
    openPayment ? { ...openPayment, bookingId: id, reference } : [],
  );
  const [firstPayment] = openPayments;
  if (!firstPayment) {
    return {
      text: {
        en: `There is nothing to pay for ${elder.name} now.`,
        th: `ตอนนี้ไม่มียอดที่ต้องชำระสำหรับ ${elder.name} ค่ะ`,
      },
      target: { screen: 'paymentHistory' },
    };
  }
  const lines = openPayments.map(payment => {
    const [part, state] = [PART_LABELS[payment.part], describePaymentState(payment)];
    const amount = `${formatBaht(payment.amount)} (${payment.reference})`;
    return { en: `• ${part.en} ${amount}: ${state.en}`, th: `• ${part.th} ${amount}: ${state.th}` };
  });
  return {
    text: joinLines([
      { en: `Open payments for ${elder.name}:`, th: `ยอดชำระของ ${elder.name}` },
      ...lines,
    ]),
    target:
      openPayments.length === 1
        ? { screen: 'payment', bookingId: firstPayment.bookingId }
        : { screen: 'bookings' },
  };
}

async function describeTodaysDoses(
  context: Context,
  user: CurrentUser,
  elder: Elder,
): Promise<OwnDataReply> {
  const { doses } = await listDayDoses(context, user.id, elder.id);
  const heading =
    doses.length > 0
      ? { en: `Today’s doses for ${elder.name}:`, th: `ยาวันนี้ของ ${elder.name}` }
      : {
          en: `${elder.name} has no doses scheduled today.`,
          th: `วันนี้ ${elder.name} ไม่มียาในตารางค่ะ`,
        };
  const lines = doses.map(({ scheduledAt, name, dose, status }) => {
    const label = `• ${getThaiTime(scheduledAt)} ${name}, ${dose}`;
    return { en: `${label}: ${DOSE_LABELS[status].en}`, th: `${label}: ${DOSE_LABELS[status].th}` };
  });
  return {
    text: joinLines([heading, ...lines]),
    target: { screen: 'medication', elderId: elder.id },
  };
}

/** The caller has checked that `user` is in the elder's family. */
export function describeElderData(
  context: Context,
  user: CurrentUser,
  elder: Elder,
  intent: ElderIntent,
): Promise<OwnDataReply> {
  switch (intent) {
    case 'next_job':
    case 'carer_location':
      return describeNextJob(context, elder);
    case 'amount_owed':
      return describeAmountOwed(context, user, elder);
    case 'todays_doses':
      return describeTodaysDoses(context, user, elder);
  }
}

export function describePrices(rules: Rules): OwnDataReply {
  const priceLists = carerKindSchema.options.map(carerKind => {
    const [slot, fullDay, escort] = (
      [
        { service: 'home_care', slot: 'morning' },
        { service: 'home_care', slot: 'full_day' },
        { service: 'escort' },
      ] as const
    ).map(job => formatBaht(calculatePrice(rules, { ...job, carerKind }).price));
    return joinLines([
      KIND_LABELS[carerKind],
      { en: `• Morning, afternoon or evening ${slot}`, th: `• ช่วงเช้า บ่าย หรือเย็น ${slot}` },
      { en: `• Full day ${fullDay}`, th: `• เต็มวัน ${fullDay}` },
      { en: `• Hospital escort ${escort}`, th: `• พาไปโรงพยาบาล ${escort}` },
    ]);
  });
  const travelFee = formatBaht(rules.escortTravelFeeBaht);
  const terms = {
    en: `An escort includes a ${travelFee} travel fee. You pay ${rules.depositPercent}% as a deposit, and the rest after the visit.`,
    th: `ราคาพาไปโรงพยาบาลรวมค่าเดินทาง ${travelFee} แล้ว ชำระมัดจำ ${rules.depositPercent}% และชำระส่วนที่เหลือหลังจบงานค่ะ`,
  };
  return { text: joinLines([...priceLists, terms], '\n\n'), target: { screen: 'newBooking' } };
}
