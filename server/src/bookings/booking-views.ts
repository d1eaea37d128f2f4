import type { Context } from '../context.js';
import { formatShortName } from '../matching/short-name.js';
import { calculateBalance, isOpen, isUnpaid } from '../payments/payment-rules.js';
import type { PaymentSummary } from '../payments/payment-summary.schemas.js';
import { summarizePayment, summarizeRefund } from '../payments/payment-summary.service.js';
import { SERVICE_STEPS } from '../steps/step-rules.js';
import type { BookingRecord } from './booking-record.js';
import { COMPLETED_STATUSES, RESERVING_STATUSES, UNSTARTED_STATUSES } from './bookings.codes.js';
import type {
  Booking,
  BookingCore,
  BookingSummary,
  Matching,
  TimelineStep,
} from './bookings.schemas.js';
import { getMatchDeadline, isLate } from './deadline-rules.js';

export function buildTimeline({ cipher }: Context, record: BookingRecord): TimelineStep[] {
  return SERVICE_STEPS[record.booking.service].map(step => {
    const event = record.recordedSteps?.find(recordedStep => recordedStep.step === step);
    if (!event) return { step, outcome: null, at: null, note: null };
    const note = cipher.decryptNullable(event.note);
    return { step, outcome: event.outcome, at: new Date(event.at), note };
  });
}

export function buildBookingCore({ config, clock }: Context, record: BookingRecord): BookingCore {
  const { booking, reschedule } = record;
  const steps = SERVICE_STEPS[booking.service];
  const recordedSteps = record.recordedSteps ?? [];
  const latestEvent = recordedSteps
    .filter(event => event.outcome === 'done')
    .sort((first, second) => steps.indexOf(first.step) - steps.indexOf(second.step))
    .at(-1);
  return {
    id: booking.id,
    reference: booking.reference,
    status: booking.status,
    service: booking.service,
    date: booking.date,
    slot: booking.slot,
    appointmentTime: booking.appointmentTime,
    startsAt: booking.startsAt,
    endsAt: booking.endsAt,
    hospital: record.hospital,
    department: booking.department,
    price: booking.price,
    currentStep: latestEvent?.step ?? null,
    currentStepAt: latestEvent ? new Date(latestEvent.at) : null,
    recordedStepCount: recordedSteps.length,
    stepCount: steps.length,
    isLate: isLate(config.rules, booking, clock.now()),
    hasReport: booking.reportedAt !== null,
    cancelReason: booking.cancelReason,
    reschedule: reschedule && {
      ...reschedule,
      status: reschedule.status === 'pending' ? 'pending' : 'declined',
    },
  };
}

function buildMatching({ config }: Context, record: BookingRecord): Matching {
  const { booking, openOfferCount, chosenCarerName } = record;
  const idleState = booking.chosenCarerId ? 'choice_needed' : 'searching';
  return {
    state: openOfferCount > 0 ? 'offered' : idleState,
    chosenCarer: booking.chosenCarerId
      ? { id: booking.chosenCarerId, name: formatShortName(chosenCarerName ?? '') }
      : null,
    openOfferCount,
    nextOfferAt: booking.nextOfferAt,
    isDelayed: booking.noMatchNoticedAt !== null,
    cancelsAt: getMatchDeadline(config.rules, booking),
    returnReason: booking.returnReason,
  };
}

function buildCarer({ booking, carer }: BookingRecord): BookingSummary['carer'] {
  if (!carer) return null;
  const phone = RESERVING_STATUSES.includes(booking.status) ? carer.phone : null;
  return { ...carer, name: formatShortName(carer.name), phone };
}

function summarizePayments({ clock }: Context, record: BookingRecord): PaymentSummary[] {
  return [record.deposit, record.balance]
    .filter(payment => payment !== null)
    .map(payment => summarizePayment(payment, record.booking, clock.now()));
}

export function buildBookingSummary(context: Context, record: BookingRecord): BookingSummary {
  const { booking } = record;
  const isUnmatched = booking.status === 'pending_match';
  const isUnstarted = UNSTARTED_STATUSES.includes(booking.status);
  const openPayment = summarizePayments(context, record).find(isOpen) ?? null;
  return {
    elder: { id: booking.elderId, name: record.elderName },
    carerKind: booking.carerKind,
    carer: buildCarer(record),
    matching: isUnmatched ? buildMatching(context, record) : null,
    openPayment,
    actions: {
      canCancel: isUnstarted,
      canRematch: isUnmatched,
      canReschedule: isUnstarted,
      canPay: !isUnmatched && openPayment !== null && isUnpaid(openPayment),
      canReview: COMPLETED_STATUSES.includes(booking.status) && record.review === null,
    },
    // On Node 20, an object with many properties after a spread is ten times slower to build.
    ...buildBookingCore(context, record),
  };
}

export function buildBooking(context: Context, record: BookingRecord): Booking {
  const { booking, deposit, refund, review } = record;
  const summary = buildBookingSummary(context, record);
  return {
    traits: booking.traits,
    languages: booking.languages,
    deposit: booking.deposit,
    adjustment: booking.adjustment,
    balance: calculateBalance(booking),
    endReason: context.cipher.decryptNullable(booking.endReason),
    steps: buildTimeline(context, record),
    payments: summarizePayments(context, record),
    refund: refund && summarizeRefund(context, refund),
    cancellationOpensRefund: summary.actions.canCancel && deposit !== null && !isUnpaid(deposit),
    review: review && { ...review, text: context.cipher.decryptNullable(review.text) },
    bookedByName: record.bookedByName,
    cancelledByName: record.cancelledByName,
    createdAt: booking.createdAt,
    ...summary,
  };
}
