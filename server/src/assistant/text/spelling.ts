const MIN_KEYWORD_LENGTH = 6;

function listDeletionVariants(word: string): string[] {
  const deletions = Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));
  return [word, ...deletions];
}

/**
 * Returns a function that replaces each English word of a normalised text with the
 * keyword that has the same initial and is one insertion, deletion, substitution or
 * transposition away. Words in `correctWords` stay as they are.
 */
export function createSpellingCorrector(
  keywords: readonly string[],
  correctWords: readonly string[],
): (normalizedText: string) => string {
  const knownWords = new Set([...keywords, ...correctWords]);
  const keywordByVariant = new Map(
    keywords
      .filter(keyword => keyword.length >= MIN_KEYWORD_LENGTH)
      .reverse()
      .flatMap(keyword =>
        listDeletionVariants(keyword).map(variant => [variant, keyword] as const),
      ),
  );
  const correctWord = (word: string): string =>
    listDeletionVariants(word)
      .map(variant => keywordByVariant.get(variant))
      .find(keyword => keyword?.[0] === word[0]) ?? word;
  return normalizedText =>
    normalizedText.replace(/\b[a-z]{5,20}\b/g, word =>
      knownWords.has(word) ? word : correctWord(word),
    );
}
