import type { FoldedText } from '../text/normalization.js';
import { createPhraseMatcher, type PhraseList, type PhraseMatch } from '../text/phrases.js';

export interface SignDefinition {
  /** Phrases that indicate the sign on their own. */
  phrases: PhraseList;
  /** Pairs of lists that indicate the sign when they occur near each other, in either order. */
  pairs: readonly (readonly [PhraseList, PhraseList])[];
  /** Harmless phrases. A match that lies inside one is ignored. */
  exclusions?: PhraseList;
}

/** The most words allowed between the two parts of a pair. */
const MAX_GAP_WORD_COUNT = 6;

/** Maps each offset of `text` to the index of the word that contains it. */
function listWordIndexes(text: FoldedText): number[] {
  let wordIndex = 0;
  return Array.from(`${text.value} `, (character, offset) =>
    character !== ' ' && text.wordBoundaries.has(offset) ? ++wordIndex : wordIndex,
  );
}

function hasNearbyPair(text: FoldedText, leading: PhraseMatch[], trailing: PhraseMatch[]): boolean {
  if (leading.length === 0 || trailing.length === 0) {
    return false;
  }
  const wordIndexes = listWordIndexes(text);
  const leadingEnds = new Set(leading.map(({ end }) => end));
  const trailingStarts = new Set(trailing.map(({ start }) => start));
  let lastLeadingWordIndex = -Infinity;
  return wordIndexes.some((wordIndex, offset) => {
    if (leadingEnds.has(offset)) {
      lastLeadingWordIndex = wordIndexes[offset - 1] ?? 0;
    }
    return trailingStarts.has(offset) && wordIndex - lastLeadingWordIndex - 1 <= MAX_GAP_WORD_COUNT;
  });
}

export function createSignDetector(definition: SignDefinition): (text: FoldedText) => boolean {
  const matchPhrases = createPhraseMatcher(definition.phrases);
  const matchExclusions = createPhraseMatcher(definition.exclusions ?? '');
  const pairMatchers = definition.pairs.map(pair =>
    pair.map(list => createPhraseMatcher(list, { includeCompoundParts: true })),
  );

  return text => {
    const exclusionEndByOffset = new Map<number, number>();
    for (const { start, end } of matchExclusions(text)) {
      for (let offset = start; offset < end; offset++) {
        exclusionEndByOffset.set(offset, Math.max(end, exclusionEndByOffset.get(offset) ?? 0));
      }
    }
    const isIncluded = ({ start, end }: PhraseMatch): boolean =>
      end > (exclusionEndByOffset.get(start) ?? 0);

    return (
      matchPhrases(text).some(isIncluded) ||
      pairMatchers.some(matchers => {
        const [first = [], second = []] = matchers.map(matchPart =>
          matchPart(text).filter(isIncluded),
        );
        return hasNearbyPair(text, first, second) || hasNearbyPair(text, second, first);
      })
    );
  };
}
