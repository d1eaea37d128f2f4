import { countCharacters, formatBaht, formatPhone, getInitial, normalizeDigits } from './text';

describe('text', () => {
  it.each([
    ['เพ็ญ', 'พ'],
    ['ไพโรจน์', 'พ'],
    ['มาลี', 'ม'],
    [' ploy', 'P'],
    ['', ''],
  ])('gives "%s" the initial "%s"', (name, expectedInitial) => {
    expect(getInitial(name)).toBe(expectedInitial);
  });

  it.each(['ผู้ป่วยที่นี่', 'น้ำใจดี', 'thanks 👍🏽', '👨‍👩‍👧 🇹🇭', 'a\r\nb', ''])(
    'counts "%s" as Intl.Segmenter does',
    text => {
      expect(countCharacters(text)).toBe([...new Intl.Segmenter().segment(text)].length);
    },
  );

  it.each([
    [450, '฿450'],
    [1500, '฿1,500'],
    [-1_250_000, '−฿1,250,000'],
  ])('formats %i baht as %s', (amount, expectedText) => {
    expect(formatBaht(amount)).toBe(expectedText);
  });

  it('formats an international number in national form', () => {
    expect(formatPhone('+66812345678')).toBe('081-234-5678');
  });

  it('converts Thai digits', () => {
    expect(normalizeDigits('๐๘๑-๒๓๔')).toBe('081-234');
  });
});
