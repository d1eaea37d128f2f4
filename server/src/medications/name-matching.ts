const MIN_KEYWORD_LENGTH = 3;

/** Strengths, dosage forms and the words that people add around a drug's name. */
const FILLER_WORDS = new Set([
  ...['mg', 'mcg', 'g', 'ml', 'iu', 'tab', 'tablet', 'tablets', 'cap', 'capsule', 'capsules'],
  ...['syrup', 'drug', 'drugs', 'allergy', 'allergic', 'and', 'the'],
  ...['มก', 'มล', 'มิลลิกรัม', 'กรัม', 'เม็ด', 'แคปซูล', 'และ'],
]);
const THAI_FILLER_PREFIX = /^(แพ้)?(ยา)?(กลุ่ม)?/;

function listWords(text: string): string[] {
  const words =
    text
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  return words
    .map(word => word.replace(THAI_FILLER_PREFIX, ''))
    .filter(word => word !== '' && !FILLER_WORDS.has(word));
}

function containsKeyword(text: string, keyword: string): boolean {
  return keyword.length >= MIN_KEYWORD_LENGTH && text.includes(keyword);
}

/** One shared word is enough, since an allergy is often written with its symptoms. */
export function matchesAllergy(name: string, allergy: string): boolean {
  const nameWords = listWords(name);
  const allergyWords = listWords(allergy);
  return (
    allergyWords.some(word => containsKeyword(nameWords.join(''), word)) ||
    nameWords.some(word => containsKeyword(allergyWords.join(''), word))
  );
}

/** One name must contain the other, so that `Vitamin B` and `Vitamin D` do not match. */
export function matchesMedication(name: string, otherName: string): boolean {
  const text = listWords(name).join('');
  const otherText = listWords(otherName).join('');
  return name === otherName || containsKeyword(text, otherText) || containsKeyword(otherText, text);
}
