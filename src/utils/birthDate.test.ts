import { parseBirthDate, toBirthDateParts } from './birthDate';

describe('parseBirthDate', () => {
  it.each(['2491', '๒๔๙๑', '1948', ' 2491 '])('stores 29 February %s as 1948-02-29', year => {
    expect(parseBirthDate({ day: '29', month: '2', year })).toBe('1948-02-29');
  });

  it.each([
    { day: '29', month: '2', year: '2492' },
    { day: '31', month: '4', year: '1950' },
    { day: '1', month: '1', year: '48' },
    { day: '', month: '1', year: '1950' },
    { day: '1', month: '', year: '1950' },
    { day: 'x', month: '1', year: '1950' },
  ])('rejects %j', parts => {
    expect(parseBirthDate(parts)).toBeNull();
  });
});

describe('toBirthDateParts', () => {
  it('gives the Buddhist year in Thai', () => {
    expect(toBirthDateParts('1948-02-29', 'th')).toEqual({ day: '29', month: '2', year: '2491' });
  });
});
