import { convertThaiDigits } from '../../auth/phone.js';
import type { Language } from '../../codes/people.codes.js';

const THAI_LETTER = /[ก-ฮ]/;
// Group 1 holds words that folding would turn into other common words, such as ย่า
// (grandmother) into ยา (medicine). The rest are the characters that typists omit or confuse.
const FOLDABLE_THAI = /((?<!อ)ย่า|ย้าย|เข้า|แก้|ใหม่|ตั๋ว)|[\u0e47-\u0e4cใ]/g;

const wordSegmenter = new Intl.Segmenter('th', { granularity: 'word' });

export function containsThai(text: string): boolean {
  return THAI_LETTER.test(text);
}

/**
 * Returns the language to reply in. Thai sentences often contain English terms, and
 * English sentences Thai names, so Thai wins unless it has under a third of the words.
 */
export function detectLanguage(text: string, defaultLanguage: Language): Language {
  const words = splitWords(normalizeText(text)).filter(word => /[a-zก-ฮ]/.test(word));
  if (words.length === 0) {
    return defaultLanguage;
  }
  return words.filter(containsThai).length * 3 >= words.length ? 'th' : 'en';
}

/** Returns `text` in lower case, with canonical Thai spelling and no punctuation. */
export function normalizeText(text: string): string {
  return convertThaiDigits(text)
    .replace(/[\p{Cf}'‘’ʼ`´]/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/([\u0e30-\u0e3a\u0e47-\u0e4d])\1+/g, '$1')
    .replace(/\u0e4d([\u0e48-\u0e4b]?)า/g, '$1ำ')
    .replace(/([\u0e48-\u0e4b])([\u0e31\u0e34-\u0e39])/g, '$2$1')
    .replace(/([าำ])([\u0e48-\u0e4b])/g, '$2$1')
    .replace(/เเ/g, 'แ')
    .replace(/เปน/g, 'เป็น')
    .replace(/([eo])\1{2,}/g, '$1$1')
    .replace(/([a-zก-ฮ])\1{2,}/g, '$1')
    .replace(/([^a-z0-9\p{Script=Thai}]|[ๆฯ])+/gu, ' ')
    .replace(/([a-z])(?=[0-9ก-ไ])|([0-9])(?=[a-zก-ไ])|([ก-\u0e4c])(?=[a-z0-9])/g, '$& ')
    .trim();
}

function splitWords(normalizedText: string): string[] {
  return normalizedText
    .split(' ')
    .filter(run => run !== '')
    .flatMap(run =>
      containsThai(run) ? Array.from(wordSegmenter.segment(run), ({ segment }) => segment) : run,
    );
}

/** Text in the form that phrases are matched against. */
export interface FoldedText {
  /** Has no tone marks and no spaces between Thai words, and ไ in place of ใ. */
  value: string;
  /** Ascending offsets in `value` at which a word starts or ends. */
  wordBoundaries: ReadonlySet<number>;
}

/** Returns the `value` of `foldText(normalizedText)` without the cost of segmentation. */
export function foldPhrase(normalizedText: string): string {
  return normalizedText
    .replace(
      FOLDABLE_THAI,
      (character, keptWord?: string) => keptWord ?? (character === 'ใ' ? 'ไ' : ''),
    )
    .replace(/(?<![a-z0-9]) (?![a-z0-9])/g, '');
}

/** Segments `normalizedText` before it drops tone marks, which the segmenter needs. */
export function foldText(normalizedText: string): FoldedText {
  const wordBoundaries = new Set([0]);
  let value = '';
  let isPreviousWordThai = false;
  for (const word of splitWords(normalizedText)) {
    const isThai = !/^[a-z0-9]/.test(word);
    if (value !== '' && !(isThai && isPreviousWordThai)) {
      value += ' ';
      wordBoundaries.add(value.length);
    }
    value += foldPhrase(word);
    wordBoundaries.add(value.length);
    isPreviousWordThai = isThai;
  }
  return { value, wordBoundaries };
}
