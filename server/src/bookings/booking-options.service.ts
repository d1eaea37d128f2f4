import { slotSchema } from '../codes/booking.codes.js';
import { carerKindSchema } from '../codes/carer.codes.js';
import type { Rules } from '../config/rules.js';
import type { Context } from '../context.js';
import { addHours, getThaiDate } from '../time/thai-time.js';
import type {
  BookingOptions,
  OptionsQuery,
  Quote,
  QuoteQuery,
  SlotOption,
} from './booking-options.schemas.js';
import { calculatePrice } from './pricing.js';
import {
  calculateSchedule,
  getLeadTimeViolation,
  getStartLimits,
  isOverlapping,
  SLOT_TIMES,
} from './schedule.js';
import { assertElderFree, assertLeadTime, listOverlappingBookings } from './schedule.service.js';

function listPrices(rules: Rules): BookingOptions['prices'] {
  const services = [
    ...slotSchema.options.map(slot => ({ service: 'home_care' as const, slot })),
    { service: 'escort' as const, slot: null },
  ];
  return services.flatMap(service =>
    carerKindSchema.options.map(carerKind => {
      const { price, deposit } = calculatePrice(rules, { ...service, carerKind });
      return { ...service, carerKind, price, deposit };
    }),
  );
}

async function listSlots(
  context: Context,
  { elderId, date, bookingId }: OptionsQuery,
): Promise<SlotOption[]> {
  const slots = slotSchema.options.map(slot => ({
    slot,
    ...SLOT_TIMES[slot],
    unavailableReason: null,
  }));
  if (!date) return slots;

  const { rules } = context.config;
  const fullDay = calculateSchedule(rules, { service: 'home_care', date, slot: 'full_day' });
  const dayBookings = elderId
    ? await listOverlappingBookings(context, elderId, fullDay, bookingId)
    : [];
  return slots.map(option => {
    const schedule = calculateSchedule(rules, { service: 'home_care', date, slot: option.slot });
    const violation = getLeadTimeViolation(rules, schedule.startsAt, context.clock.now());
    const isBooked = dayBookings.some(booking => isOverlapping(booking, schedule));
    return { ...option, unavailableReason: violation ?? (isBooked ? 'overlap' : null) };
  });
}

export async function getBookingOptions(
  context: Context,
  query: OptionsQuery,
): Promise<BookingOptions> {
  const { rules } = context.config;
  const { earliestAt, latestAt } = getStartLimits(rules, context.clock.now());
  return {
    minDate: getThaiDate(earliestAt),
    maxDate: getThaiDate(latestAt),
    earliestAppointmentAt: addHours(earliestAt, rules.escortLeadHours),
    latestAppointmentAt: addHours(latestAt, rules.escortLeadHours),
    slots: await listSlots(context, query),
    prices: listPrices(rules),
    minLeadHours: rules.minLeadHours,
    maxLeadDays: rules.maxLeadDays,
    escortLeadHours: rules.escortLeadHours,
    escortDurationHours: rules.escortDurationHours,
    depositPercent: rules.depositPercent,
    depositDueHours: rules.depositDueHours,
    reviewMaxCharacters: rules.reviewMaxCharacters,
  };
}

/** Throws if the elder cannot be booked at that time. */
export async function getQuote(context: Context, query: QuoteQuery): Promise<Quote> {
  const schedule = calculateSchedule(context.config.rules, query);
  assertLeadTime(context, schedule);
  await assertElderFree(context, query.elderId, schedule);
  return { ...schedule, ...calculatePrice(context.config.rules, query) };
}
