import { describe, expect, it } from 'vitest';
import { detectLanguage, foldText, normalizeText } from './normalization.js';

describe('normalizeText', () => {
  it.each([
    ['upper case and punctuation', 'HELP, Mum!', 'help mum'],
    ['a curly apostrophe', 'won’t', 'wont'],
    ['Thai digits', 'โทร๑๖๖๙', 'โทร 1669'],
    ['repeated English letters', 'helppp bleeeeding', 'help bleeding'],
    ['repeated Thai letters', 'ช่วยด้วยยยย', 'ช่วยด้วย'],
    ['a zero-width space', 'หมด\u200bสติ', 'หมดสติ'],
    ['a tone mark typed before its vowel', 'ต\u0e48\u0e37น', 'ตื่น'],
    ['sara e typed twice', 'เเม่', 'แม่'],
    ['sara am typed as two characters', 'น\u0e4d\u0e49า', 'น้ำ'],
  ])('normalises %s', (_, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

describe('foldText', () => {
  it('ignores tone marks and spaces in Thai', () => {
    expect(foldText('เรียก ไม่ ตื่น').value).toBe(foldText('เรียกไมตืน').value);
  });

  it('keeps grandmother apart from medicine', () => {
    expect(foldText('ย่า').value).not.toBe(foldText('ยา').value);
  });
});

describe('detectLanguage', () => {
  it.each([
    ['How do I pay?', 'th', 'en'],
    ['จ่ายยังไง', 'en', 'th'],
    ['scan QR ไม่ได้', 'en', 'th'],
    ['when is the next visit for มาลี', 'th', 'en'],
    ['1669?', 'th', 'th'],
  ])('reads "%s" with the default %s as %s', (text, defaultLanguage, expectedLanguage) => {
    expect(detectLanguage(text, defaultLanguage)).toBe(expectedLanguage);
  });
});
