import { foldText, normalizeText } from '../text/normalization.js';
import {
  createPhraseMatcher,
  parsePhrases,
  selectLongestMatches,
  type PhraseList,
} from '../text/phrases.js';
import {
  CORE_SYNONYMS,
  DOMAIN_SYNONYMS,
  GENERAL_SYNONYMS,
  STOP_WORDS,
  UNRELATED_SUBJECTS,
} from './synonyms.js';

/** The term that stands for every phrase in `UNRELATED_SUBJECTS`. */
export const UNRELATED_TERM = 'unrelated_subject';

const termEntries: [string, PhraseList][] = [
  ['', STOP_WORDS],
  [UNRELATED_TERM, UNRELATED_SUBJECTS],
  ...Object.entries(GENERAL_SYNONYMS),
  ...Object.entries(DOMAIN_SYNONYMS),
  ...Object.entries(CORE_SYNONYMS),
];
const termsByPhrase = new Map(
  termEntries.flatMap(([terms, list]) =>
    parsePhrases(list).map(
      phrase => [phrase, terms.split(' ').filter(term => term !== '')] as const,
    ),
  ),
);
const matchKnownPhrases = createPhraseMatcher(termEntries.map(([, list]) => list).join(','));

/** The English words of the synonym and stop word lists, domain words first. */
export const VOCABULARY: readonly string[] = [...termsByPhrase.keys()]
  .reverse()
  .flatMap(phrase => phrase.match(/[a-z]+/g) ?? []);

export function isCoreTerm(term: string): boolean {
  return Object.hasOwn(CORE_SYNONYMS, term);
}

export function isDomainTerm(term: string): boolean {
  return isCoreTerm(term) || Object.hasOwn(DOMAIN_SYNONYMS, term);
}

function stemWord(word: string): string {
  return word.replace(/(?<=[a-z]{3})(ing|ed|es|e|s)$/, '');
}

/** Returns the distinct index terms of `text`: synonyms first, then the remaining words. */
export function extractTerms(text: string): string[] {
  const foldedText = foldText(normalizeText(text));
  const matches = selectLongestMatches(matchKnownPhrases(foldedText));
  const boundaries = [...foldedText.wordBoundaries];
  const remainingWords = boundaries.flatMap((start, index) => {
    const end = boundaries[index + 1] ?? start;
    const word = foldedText.value.slice(start, end);
    const isMatched = matches.some(match => match.start < end && start < match.end);
    return isMatched || word.length < 2 || /^\d+$/.test(word) ? [] : [stemWord(word)];
  });
  return [
    ...new Set([
      ...matches.flatMap(({ phrase }) => termsByPhrase.get(phrase) ?? []),
      ...remainingWords,
    ]),
  ];
}
