import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findReadingIssues, READING_RANGES } from './reading-rules.js';

it.each([
  [{}, {}],
  [{ systolic: 128, diastolic: 82, pulse: 72, temperature: 36.6, glucose: 110 }, {}],
  [{ temperature: 366 }, { temperature: 'reading_impossible' }],
  [{ temperature: 98.6 }, { temperature: 'reading_impossible' }],
  [{ glucose: 6.1 }, { glucose: 'reading_impossible' }],
  [{ systolic: 82, diastolic: 118 }, { diastolic: 'reading_impossible' }],
  [{ systolic: 128 }, { diastolic: 'required' }],
  [{ diastolic: 82 }, { systolic: 'required' }],
  [{ pulse: 172 }, { pulse: 'reading_unusual' }],
])('finds in %o the issues %o', (readings, expectedIssues) => {
  expect(findReadingIssues(readings)).toEqual(expectedIssues);
});

it('never calls a value outside the possible range merely unusual', () => {
  const names = fc.constantFrom('pulse', 'temperature', 'glucose');
  fc.assert(
    fc.property(names, fc.double({ min: -2000, max: 2000, noNaN: true }), (name, value) => {
      const [minimum, maximum] = READING_RANGES[name].possible;
      const isImpossible = findReadingIssues({ [name]: value })[name] === 'reading_impossible';
      expect(isImpossible).toBe(value < minimum || value > maximum);
    }),
    { seed: 1 },
  );
});
