import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addMinutes, getInstant, getThaiDate, getThaiTime, getWeekday } from '../time/thai-time.js';
import { findNextDoseTime, getDatePeriod, getMonthPeriod, listDoseTimes } from './dose-schedule.js';

const PROPERTY_OPTIONS = { seed: 20271108, numRuns: 100 };
const NOVEMBER = { from: getInstant('2027-11-01'), until: getInstant('2027-12-01') };
const DAILY_SCHEDULE = {
  times: ['00:00', '23:59'],
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startDate: '2027-01-01',
  endDate: null,
  effectiveFrom: getInstant('2027-01-01'),
  effectiveUntil: null,
};

const instantArbitrary = fc.nat(30 * 48 - 1).map(index => addMinutes(NOVEMBER.from, 30 * index));
const scheduleArbitrary = fc.record({
  times: fc.subarray(['00:00', '06:30', '07:00', '12:00', '23:30'], { minLength: 1 }),
  weekdays: fc.subarray(DAILY_SCHEDULE.weekdays, { minLength: 1 }),
  startDate: instantArbitrary.map(getThaiDate),
  endDate: fc.option(instantArbitrary.map(getThaiDate)),
  effectiveFrom: fc.constant(NOVEMBER.from),
  effectiveUntil: fc.constant(null),
});

// New York, one of the zones of `npm run test:dates`, leaves daylight saving time on 7 November.
it('puts the first and last minute of a Thai day in that day', () => {
  expect(listDoseTimes(DAILY_SCHEDULE, getDatePeriod('2027-11-07'))).toEqual([
    new Date('2027-11-06T17:00:00Z'),
    new Date('2027-11-07T16:59:00Z'),
  ]);
});

it.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2027-11', 30],
  ['2027-12', 31],
])('gives %s %i days', (month, dayCount) => {
  expect(listDoseTimes(DAILY_SCHEDULE, getMonthPeriod(month))).toHaveLength(2 * dayCount);
});

it('includes the start date and the end date', () => {
  const schedule = { ...DAILY_SCHEDULE, startDate: '2027-11-08', endDate: '2027-11-09' };

  expect(listDoseTimes(schedule, NOVEMBER)).toHaveLength(4);
});

it('schedules only the chosen times, weekdays and dates', () => {
  const property = fc.property(scheduleArbitrary, schedule =>
    listDoseTimes(schedule, NOVEMBER).every(doseTime => {
      const date = getThaiDate(doseTime);
      return (
        schedule.times.includes(getThaiTime(doseTime)) &&
        schedule.weekdays.includes(getWeekday(date)) &&
        date >= schedule.startDate &&
        date <= (schedule.endDate ?? date)
      );
    }),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

it('neither loses nor repeats a dose when a new version keeps the schedule', () => {
  const property = fc.property(scheduleArbitrary, instantArbitrary, (schedule, editedAt) => {
    expect([
      ...listDoseTimes({ ...schedule, effectiveUntil: editedAt }, NOVEMBER),
      ...listDoseTimes({ ...schedule, effectiveFrom: editedAt }, NOVEMBER),
    ]).toEqual(listDoseTimes(schedule, NOVEMBER));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('finds the same next dose as the full list', () => {
  const property = fc.property(scheduleArbitrary, instantArbitrary, (schedule, from) => {
    const [expected = null] = listDoseTimes(schedule, { from, until: getInstant('2028-01-01') });
    expect(findNextDoseTime([schedule], from)).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
