import { i18n } from '../i18n';
import { createDateFormatter } from './dateFormatter';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './thaiTime';

function createFormatter(language = 'en', isDeviceInThaiTime = true) {
  return createDateFormatter({
    t: i18n.getFixedT(language),
    language,
    today: '2027-01-10',
    isDeviceInThaiTime,
  });
}

describe('createDateFormatter', () => {
  it('shows the Buddhist year in Thai', () => {
    expect(createFormatter('th').formatDate('2023-05-15')).toBe('15 พ.ค. 2566');
  });

  it('shows the Gregorian year in English', () => {
    expect(createFormatter().formatDate('2023-05-15')).toBe('15 May 2023');
  });

  it('formats a month', () => {
    expect(createFormatter('th').formatMonth('2027-01')).toBe('มกราคม 2570');
  });

  it('uses the Thai date of an instant that is still the previous day in UTC', () => {
    expect(createFormatter().formatDateTime('2027-01-10T17:30:00Z')).toBe('Tomorrow 00:30');
  });

  it('adds the year only to a day outside the current year', () => {
    const days = ['2027-01-14', '2026-12-31'].map(createFormatter().formatDay);
    expect(days).toEqual(['Thu 14 Jan', 'Thu 31 Dec 2026']);
  });

  it('labels a time as Thai time on a device in another zone', () => {
    expect(createFormatter('en', false).formatTime('2027-01-10T01:00:00Z')).toBe('08:00 Thai time');
  });

  it('labels a time range once', () => {
    expect(createFormatter('th').formatTimeRange('08:00', '12:00')).toBe('08:00–12:00\u00a0น.');
  });

  it.each([
    [0, '0\u00a0s'],
    [90_000, '1\u00a0min 30\u00a0s'],
    [23 * HOUR_MS + 41 * MINUTE_MS + 5000, '23\u00a0h 41\u00a0min'],
    [DAY_MS + MINUTE_MS, '1\u00a0day'],
  ])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
    expect(createFormatter().formatDuration(durationMs)).toBe(expectedText);
  });

  it('formats elapsed time in its largest unit', () => {
    expect(createFormatter().formatElapsed(2 * HOUR_MS + 5 * MINUTE_MS)).toBe('2\u00a0h ago');
  });
});
