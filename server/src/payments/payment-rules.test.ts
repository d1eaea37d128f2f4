import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { rulesSchema } from '../config/rules.js';
import { addHours, addMinutes } from '../time/thai-time.js';
import {
  calculateDeadlineAfterRejection,
  calculateDepositDeadline,
  calculateNextReminder,
} from './payment-rules.js';

const rules = rulesSchema.parse({});
const NOW = new Date('2027-11-08T09:00:00+07:00');
const futureInstant = fc.integer({ min: 1, max: 100 * 60 }).map(count => addMinutes(NOW, count));

describe('deposit deadline', () => {
  it.each([
    { hoursToStart: 72, expectedHours: 24 },
    { hoursToStart: 14, expectedHours: 12 },
    { hoursToStart: 4, expectedHours: 2 },
    { hoursToStart: 3.5, expectedHours: 3.5 },
  ])(
    'is $expectedHours hours after an acceptance $hoursToStart hours before the start',
    ({ hoursToStart, expectedHours }) => {
      const dueAt = calculateDepositDeadline(rules, NOW, addHours(NOW, hoursToStart));

      expect(dueAt).toEqual(addHours(NOW, expectedHours));
    },
  );

  it('always falls after the acceptance and no later than the start', () => {
    const property = fc.property(futureInstant, startsAt => {
      const dueAt = calculateDepositDeadline(rules, NOW, startsAt);

      expect(dueAt > NOW && dueAt <= startsAt).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });

  it('never moves earlier or past the start after a rejection', () => {
    const property = fc.property(futureInstant, futureInstant, (startsAt, rejectedAt) => {
      const dueAt = calculateDepositDeadline(rules, NOW, startsAt);
      const movedDueAt = calculateDeadlineAfterRejection(rules, { dueAt, rejectedAt, startsAt });

      expect(movedDueAt >= dueAt && movedDueAt <= startsAt).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('next reminder', () => {
  it('is always in the future', () => {
    const part = fc.constantFrom('deposit', 'balance');
    const property = fc.property(part, futureInstant, futureInstant, (part, dueAt, now) => {
      const remindAt = calculateNextReminder(rules, { part, dueAt }, now);

      expect(remindAt === null || remindAt > now).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});
