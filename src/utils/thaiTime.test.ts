import { addDays, addMonths, calculateAge, toThaiDate } from './thaiTime';

describe('thaiTime', () => {
  it('gives 10 November at 01:30 on 11 November in Sydney', () => {
    expect(toThaiDate('2026-11-11T01:30:00+11:00')).toBe('2026-11-10');
  });

  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('subtracts months across a year', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });

  it('increases an age on the birthday', () => {
    const ages = ['2027-05-14', '2027-05-15'].map(today => calculateAge('1948-05-15', today));
    expect(ages).toEqual([78, 79]);
  });
});
