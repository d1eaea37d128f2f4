import MiniSearch from 'minisearch';
import { normalizeText } from '../text/normalization.js';
import { createSpellingCorrector } from '../text/spelling.js';
import { extractTerms, isCoreTerm, isDomainTerm, UNRELATED_TERM, VOCABULARY } from './terms.js';

export interface SearchEntry<Value> {
  value: Value;
  /** Questions that the entry answers, in either language. */
  examples: readonly string[];
}

interface SearchResult<Value> {
  value: Value;
  /** False when much of the question is absent from the entry's closest example. */
  isCloseMatch: boolean;
}

const CLOSE_MATCH_SIMILARITY = 0.55;
const CANDIDATE_COUNT = 12;
/** How much the BM25 score, scaled to 0..1, adds to the similarity of the closest example. */
const BM25_WEIGHT = 0.35;
/**
 * What a question needs to count as on topic, by its most specific term. `knownTermShare`
 * is the share of its terms that occur in some example.
 */
const THRESHOLDS = {
  core: { similarity: 0.2, knownTermShare: 0.3 },
  domain: { similarity: 0.45, knownTermShare: 0.6 },
  general: { similarity: 0.72, knownTermShare: 0.75 },
};
const UNKNOWN_TERM_WEIGHT = 2;
const DOMAIN_TERM_BOOST = 1.4;

/** Two domain terms, or one and a mention of a parent, are as telling as a core term. */
function selectThresholds(terms: readonly string[]): typeof THRESHOLDS.core {
  const domainTermCount = terms.filter(isDomainTerm).length;
  const supportingTermCount = terms.includes('parent') ? 1 : 0;
  if (terms.some(isCoreTerm) || domainTermCount + supportingTermCount >= 2) {
    return THRESHOLDS.core;
  }
  return domainTermCount > 0 ? THRESHOLDS.domain : THRESHOLDS.general;
}

/**
 * Returns a function that finds the entry that answers a question, or null if the
 * question is off topic. MiniSearch shortlists entries by BM25, and the similarity of
 * each entry's closest example reorders the shortlist.
 */
export function createEntrySearch<Value>(
  entries: readonly SearchEntry<Value>[],
): (question: string) => SearchResult<Value> | null {
  const exampleTermsByEntry = entries.map(({ examples }) => examples.map(extractTerms));
  const index = new MiniSearch({ fields: ['terms'], tokenize: text => text.split(' ') });
  index.addAll(
    exampleTermsByEntry.map((exampleTerms, id) => ({ id, terms: exampleTerms.flat().join(' ') })),
  );

  const entryCountByTerm = new Map<string, number>();
  for (const term of exampleTermsByEntry.flatMap(exampleTerms => [
    ...new Set(exampleTerms.flat()),
  ])) {
    entryCountByTerm.set(term, (entryCountByTerm.get(term) ?? 0) + 1);
  }
  const correctSpelling = createSpellingCorrector(
    VOCABULARY,
    entries.flatMap(({ examples }) => normalizeText(examples.join(' ')).split(' ')),
  );

  const getBoost = (term: string): number => (isDomainTerm(term) ? DOMAIN_TERM_BOOST : 1);

  /** Sums inverse document frequencies. */
  function sumWeights(terms: readonly string[]): number {
    return terms.reduce((sum, term) => {
      const entryCount = entryCountByTerm.get(term);
      return (
        sum +
        (entryCount
          ? Math.log(1 + entries.length / entryCount) * getBoost(term)
          : UNKNOWN_TERM_WEIGHT)
      );
    }, 0);
  }

  /** Returns the weighted Dice coefficient. */
  function calculateSimilarity(terms: readonly string[], exampleTerms: readonly string[]): number {
    const sharedTerms = terms.filter(term => exampleTerms.includes(term));
    return (2 * sumWeights(sharedTerms)) / (sumWeights(terms) + sumWeights(exampleTerms));
  }

  function isOnTopic(terms: readonly string[], similarity: number): boolean {
    const contentTerms = terms.filter(term => term !== 'howto');
    const knownTermShare =
      contentTerms.filter(term => entryCountByTerm.has(term)).length / contentTerms.length;
    const thresholds = selectThresholds(terms);
    return similarity >= thresholds.similarity && knownTermShare >= thresholds.knownTermShare;
  }

  return question => {
    const terms = extractTerms(correctSpelling(normalizeText(question)));
    if (terms.length === 0 || terms.includes(UNRELATED_TERM)) {
      return null;
    }
    const results = index
      .search(terms.join(' '), { boostTerm: getBoost })
      .slice(0, CANDIDATE_COUNT);
    const topScore = results[0]?.score ?? 1;
    const [bestCandidate] = results
      .map(({ id, score }) => {
        const entryIndex = Number(id);
        const exampleTerms = exampleTermsByEntry[entryIndex] ?? [];
        const similarity = Math.max(
          ...exampleTerms.map(example => calculateSimilarity(terms, example)),
        );
        return {
          entry: entries[entryIndex],
          similarity,
          rank: similarity + (BM25_WEIGHT * score) / topScore,
        };
      })
      .sort((a, b) => b.rank - a.rank);
    return bestCandidate?.entry && isOnTopic(terms, bestCandidate.similarity)
      ? {
          value: bestCandidate.entry.value,
          isCloseMatch: bestCandidate.similarity >= CLOSE_MATCH_SIMILARITY,
        }
      : null;
  };
}
