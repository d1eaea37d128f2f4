import { containsThai, foldPhrase, normalizeText, type FoldedText } from './normalization.js';

/**
 * Comma-separated phrases. `(a|b)` stands for either alternative, and `(a|)` for an
 * optional one: `(cant|cannot) (really |)move` is four phrases.
 */
export type PhraseList = string;

export interface PhraseMatch {
  phrase: string;
  start: number;
  end: number;
}

type PhraseMatcher = (text: FoldedText) => PhraseMatch[];

const PREFIX_LENGTH = 2;
// Shorter Thai phrases occur inside unrelated words, such as ยา in อยาก.
const MIN_THAI_SUBSTRING_LENGTH = 4;
const MIN_COMPOUND_SUBSTRING_LENGTH = 3;
const THAI_LEADING_VOWEL = /[เ-ไ]/;
const THAI_FOLLOWING_VOWEL = /[ะ-\u0e39]/;

/**
 * Expands the outermost group first. Starting with an inner group would repeat every sibling
 * of that group once for each of its alternatives, which is exponential.
 */
function expandAlternatives(pattern: string): string[] {
  const groupStart = pattern.indexOf('(');
  if (groupStart < 0) {
    return [pattern];
  }
  const alternatives: string[] = [];
  let alternativeStart = groupStart + 1;
  let depth = 0;
  for (let index = alternativeStart; index < pattern.length; index++) {
    const character = pattern[index];
    if (depth === 0 && (character === '|' || character === ')')) {
      alternatives.push(pattern.slice(alternativeStart, index));
      alternativeStart = index + 1;
    }
    if (character === '(') depth++;
    if (character === ')' && --depth < 0) {
      const [prefix, suffix] = [pattern.slice(0, groupStart), pattern.slice(index + 1)];
      return alternatives.flatMap(alternative => expandAlternatives(prefix + alternative + suffix));
    }
  }
  throw new Error(`The pattern "${pattern.trim()}" has an unclosed group`);
}

/** Returns every phrase of `list` in folded form. */
export function parsePhrases(list: PhraseList): string[] {
  return list
    .split(',')
    .flatMap(expandAlternatives)
    .map(phrase => foldPhrase(normalizeText(phrase)))
    .filter(phrase => phrase !== '');
}

/** Returns the word boundaries, and the seam of each Thai compound that two matches make up. */
function listEdges(text: FoldedText, matches: readonly PhraseMatch[]): Set<number> {
  const thaiMatches = matches.filter(({ phrase }) => containsThai(phrase));
  const prefixEnds = new Set(
    thaiMatches.filter(({ start }) => text.wordBoundaries.has(start)).map(({ end }) => end),
  );
  const seams = thaiMatches
    .filter(({ start, end }) => prefixEnds.has(start) && text.wordBoundaries.has(end))
    .map(({ start }) => start);
  return new Set([...text.wordBoundaries, ...seams]);
}

function isThaiSyllableSequence(text: FoldedText, { phrase, start, end }: PhraseMatch): boolean {
  return (
    /^[ก-ไ]/.test(phrase) &&
    !THAI_LEADING_VOWEL.test(text.value.charAt(start - 1)) &&
    !THAI_FOLLOWING_VOWEL.test(text.value.charAt(end))
  );
}

/** True for ไม่ in ไม่ทัน, but not for ยา in ยาย: one more letter only closes the syllable. */
function isCompoundPart({ wordBoundaries }: FoldedText, { start, end }: PhraseMatch): boolean {
  if (end - start >= MIN_COMPOUND_SUBSTRING_LENGTH) {
    return true;
  }
  return wordBoundaries.has(start)
    ? !wordBoundaries.has(end + 1)
    : wordBoundaries.has(end) && !wordBoundaries.has(start - 1);
}

function groupByPrefix(phrases: readonly string[]): Map<string, Set<string>> {
  const phrasesByPrefix = new Map<string, Set<string>>();
  for (const phrase of phrases) {
    const prefix = `${phrase} `.slice(0, PREFIX_LENGTH);
    phrasesByPrefix.set(prefix, (phrasesByPrefix.get(prefix) ?? new Set<string>()).add(phrase));
  }
  return phrasesByPrefix;
}

/**
 * The matcher returns all matches, ordered by start, in time linear in the text length.
 * English phrases match whole words. Long Thai phrases need only syllable edges, since
 * typos mislead the segmenter. Short ones match whole words or, with
 * `includeCompoundParts`, part of a compound too.
 */
export function createPhraseMatcher(
  list: PhraseList,
  { includeCompoundParts = false } = {},
): PhraseMatcher {
  const phrasesByPrefix = groupByPrefix(parsePhrases(list));
  return text => {
    const matches: PhraseMatch[] = [];
    const paddedValue = `${text.value} `;
    for (let start = 0; start < text.value.length; start++) {
      for (const phrase of phrasesByPrefix.get(paddedValue.slice(start, start + PREFIX_LENGTH)) ??
        []) {
        if (text.value.startsWith(phrase, start)) {
          matches.push({ phrase, start, end: start + phrase.length });
        }
      }
    }
    const edges = listEdges(text, matches);
    return matches.filter(
      match =>
        (edges.has(match.start) && edges.has(match.end)) ||
        (isThaiSyllableSequence(text, match) &&
          (match.phrase.length >= MIN_THAI_SUBSTRING_LENGTH ||
            (includeCompoundParts && isCompoundPart(text, match)))),
    );
  };
}

/** Keeps the leftmost longest matches that do not overlap. */
export function selectLongestMatches(matches: readonly PhraseMatch[]): PhraseMatch[] {
  const selectedMatches: PhraseMatch[] = [];
  for (const match of [...matches].sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (match.start >= (selectedMatches.at(-1)?.end ?? 0)) {
      selectedMatches.push(match);
    }
  }
  return selectedMatches;
}
