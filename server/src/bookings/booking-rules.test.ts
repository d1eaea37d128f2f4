import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bookingStatusSchema, slotSchema } from '../codes/booking.codes.js';
import { carerKindSchema } from '../codes/carer.codes.js';
import { rulesSchema } from '../config/rules.js';
import { formatShortName } from '../matching/short-name.js';
import { addDays, addHours, getInstant, getThaiDate, shiftDate } from '../time/thai-time.js';
import { BOOKING_TRANSITIONS } from './booking-status.service.js';
import { calculatePrice } from './pricing.js';
import { generateReference, normalizeReference } from './reference.js';
import { calculateSchedule, getLeadTimeViolation, isOverlapping } from './schedule.js';

const OPTIONS = { seed: 20_271_108 };
const rules = rulesSchema.parse({});
const dates = fc.integer({ min: 0, max: 3000 }).map(days => shiftDate('2027-01-01', days));
const slots = fc.constantFrom(...slotSchema.options);
const times = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));
const jobs = fc.record({
  service: fc.constantFrom('home_care', 'escort'),
  slot: slots,
  carerKind: fc.constantFrom(...carerKindSchema.options),
});

const getSlotSchedule = (date, slot) =>
  calculateSchedule(rules, { service: 'home_care', date, slot });

describe('price', () => {
  it.each([
    ['home_care', 'morning', 'carer', 600, 180],
    ['home_care', 'full_day', 'carer', 1500, 450],
    ['home_care', 'evening', 'nursing_assistant', 800, 240],
    ['home_care', 'full_day', 'nurse', 3000, 900],
    ['escort', null, 'carer', 1500, 450],
    ['escort', null, 'nurse', 2700, 810],
  ])('of %s %s by a %s is %i with a deposit of %i', (service, slot, carerKind, price, deposit) => {
    expect(calculatePrice(rules, { service, slot, carerKind })).toMatchObject({ price, deposit });
  });

  it('is rounded up to whole baht for any rate and block count', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 5000 }),
        fc.integer({ min: 1, max: 50 }),
        (rate, tenths) => {
          const customRules = { ...rules, carerRateBaht: rate, fullDayBlockCount: tenths / 10 };
          const job = { service: 'home_care', slot: 'full_day', carerKind: 'carer' };
          expect(calculatePrice(customRules, job).price).toBe(Math.ceil((rate * tenths) / 10));
        },
      ),
      OPTIONS,
    );
  });

  it('splits into the smallest sufficient whole deposit and the rest', () => {
    fc.assert(
      fc.property(
        jobs,
        fc.integer({ min: 1, max: 5000 }),
        fc.integer({ min: 1, max: 99 }),
        (job, rate, depositPercent) => {
          const customRules = { ...rules, carerRateBaht: rate, depositPercent };
          const { price, deposit, balance } = calculatePrice(customRules, job);
          expect(deposit * 100).toBeGreaterThanOrEqual(price * depositPercent);
          expect((deposit - 1) * 100).toBeLessThan(price * depositPercent);
          expect(deposit + balance).toBe(price);
        },
      ),
      OPTIONS,
    );
  });
});

describe('schedule', () => {
  it('keeps a slot within its Thai date', () => {
    fc.assert(
      fc.property(dates, slots, (date, slot) => {
        const { startsAt, endsAt } = getSlotSchedule(date, slot);
        expect([getThaiDate(startsAt), getThaiDate(endsAt)]).toEqual([date, date]);
      }),
      OPTIONS,
    );
  });

  it('overlaps two slots of a day only if they are equal or one is the full day', () => {
    fc.assert(
      fc.property(dates, slots, slots, (date, first, second) => {
        const expectedOverlap = first === second || [first, second].includes('full_day');
        expect(isOverlapping(getSlotSchedule(date, first), getSlotSchedule(date, second))).toBe(
          expectedOverlap,
        );
      }),
      OPTIONS,
    );
  });

  it('reserves an escort from 2 hours before the appointment to 6 hours after it', () => {
    fc.assert(
      fc.property(dates, times, (date, appointmentTime) => {
        const appointmentAt = getInstant(date, appointmentTime);
        expect(
          calculateSchedule(rules, { service: 'escort', date, appointmentTime }),
        ).toMatchObject({
          startsAt: addHours(appointmentAt, -2),
          endsAt: addHours(appointmentAt, 6),
        });
      }),
      OPTIONS,
    );
  });

  it('includes both lead-time limits and nothing beyond them', () => {
    fc.assert(
      fc.property(dates, times, fc.integer({ min: 1, max: 1e9 }), (date, time, excessMs) => {
        const now = getInstant(date, time);
        const [earliest, latest] = [addHours(now, 24).getTime(), addDays(now, 60).getTime()];
        const violations = [earliest - excessMs, earliest, latest, latest + excessMs].map(start =>
          getLeadTimeViolation(rules, new Date(start), now),
        );
        expect(violations).toEqual(['too_soon', null, null, 'too_far']);
      }),
      OPTIONS,
    );
  });
});

describe('transitions', () => {
  const paths = fc.array(fc.nat(), { maxLength: 30, size: 'max' }).map(choices => {
    const path = ['pending_match'];
    for (const choice of choices) {
      const nextStatuses = BOOKING_TRANSITIONS[path.at(-1)];
      if (nextStatuses.length > 0) path.push(nextStatuses[choice % nextStatuses.length]);
    }
    return path;
  });

  it('start a job only when confirmed, and then lead only to closing', () => {
    const expectedPath = ['confirmed', 'in_progress', 'completed', 'awaiting_balance', 'closed'];
    fc.assert(
      fc.property(
        paths.filter(path => path.includes('in_progress')),
        path => {
          const pathFromConfirmation = path.slice(path.indexOf('in_progress') - 1);
          expect(pathFromConfirmation).toEqual(expectedPath.slice(0, pathFromConfirmation.length));
        },
      ),
      OPTIONS,
    );
  });

  it('end only in closed or cancelled', () => {
    const finalStatuses = bookingStatusSchema.options.filter(
      status => BOOKING_TRANSITIONS[status].length === 0,
    );
    expect(finalStatuses).toEqual(['closed', 'cancelled']);
  });
});

describe('reference', () => {
  it('has two groups of three characters without look-alikes', () => {
    expect(generateReference()).toMatch(/^[2-9A-HJKMNP-Z]{3}-[2-9A-HJKMNP-Z]{3}$/);
  });

  it.each(['k7m4q2', ' K7M 4Q2 ', '#k7m–4q2'])('is read from %j', text => {
    expect(normalizeReference(text)).toBe('K7M-4Q2');
  });
});

describe('short name', () => {
  it.each([
    ['Kanya Srisuk', 'Kanya S.'],
    ['อรุณี แก้วมณี', 'อรุณี ก.'],
    ['นางสาวกัญญา  ศรีสุข', 'กัญญา ศ.'],
    ['Mrs. Anna van der berg', 'Anna B.'],
    ['พลอย', 'พลอย'],
  ])('of %s is %s', (fullName, expectedName) => {
    expect(formatShortName(fullName)).toBe(expectedName);
  });
});
