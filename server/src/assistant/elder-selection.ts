import type { Sex } from '../codes/people.codes.js';
import { foldText, normalizeText, type FoldedText } from './text/normalization.js';
import {
  createPhraseMatcher,
  parsePhrases,
  selectLongestMatches,
  type PhraseList,
} from './text/phrases.js';

export interface ElderCandidate {
  id: string;
  name: string;
  sex: Sex;
}

type ElderSelection<Elder> =
  | { kind: 'selected'; elder: Elder }
  /** The question refers to someone, and that fits several of the elders or none. */
  | { kind: 'ambiguous'; candidates: Elder[] }
  /** The question refers to nobody, and there is not exactly one elder. */
  | { kind: 'unspecified' };

/** Words for the same relation, so that "mum" finds an elder saved as "คุณแม่สมศรี". */
const RELATIONS: readonly { sex: Sex; words: PhraseList }[] = [
  { sex: 'female', words: `(mum|mom|mummy|mommy|mama|mother)(s|), (คุณ|)แม่, หม่าม้า` },
  { sex: 'male', words: `(dad|daddy|papa|father)(s|), (คุณ|)พ่อ, เตี่ย` },
  { sex: 'female', words: `(grandma|granny|gran|nan|nana|grandmother)(s|), (คุณ|)(ยาย|ย่า), อาม่า` },
  { sex: 'male', words: `(grandpa|grandad|granddad|grandfather)(s|), (คุณ|)(ตา|ปู่), อากง` },
  { sex: 'female', words: `(aunt|auntie|aunty)(s|), (คุณ|)ป้า` },
  { sex: 'male', words: `uncle(s|), (คุณ|)ลุง` },
  { sex: 'female', words: `wife(s|), ภรรยา, เมีย` },
  { sex: 'male', words: `husband(s|), สามี` },
];

// A shorter name counts only with its title, since มา in ยายมา is also the verb "come".
const MIN_BARE_NAME_LENGTH = 3;

const relations = RELATIONS.map(({ sex, words }) => ({
  sex,
  matchWords: createPhraseMatcher(words),
}));
const TITLES = `mr, mrs, ms, miss, khun, dr, คุณ, นาย, นาง, นางสาว, ${RELATIONS.map(({ words }) => words).join(',')}`;
const titles = new Set(parsePhrases(TITLES));
const matchTitles = createPhraseMatcher(TITLES);

function toFoldedText(text: string): FoldedText {
  return foldText(normalizeText(text));
}

/** Returns how many characters of `name`, without its titles, occur in `question`. */
function measureNameMatch(question: FoldedText, name: string): number {
  const nameParts = normalizeText(name)
    .split(' ')
    .map(part => {
      const foldedPart = toFoldedText(part);
      const titleEnd = selectLongestMatches(matchTitles(foldedPart)).reduce(
        (end, title) => (title.start === end ? title.end : end),
        0,
      );
      const givenName = foldedPart.value.slice(titleEnd);
      return givenName.length >= MIN_BARE_NAME_LENGTH ? givenName : foldedPart.value;
    })
    .filter(part => part.length > 1 && !titles.has(part));
  const matchNameParts = createPhraseMatcher(nameParts.map(part => `${part}(s|)`).join(','));
  return selectLongestMatches(matchNameParts(question)).reduce(
    (length, { phrase }) => length + phrase.length,
    0,
  );
}

function filterByName<Elder extends ElderCandidate>(
  question: FoldedText,
  elders: readonly Elder[],
): Elder[] {
  const matchLengths = elders.map(({ name }) => measureNameMatch(question, name));
  const longestLength = Math.max(1, ...matchLengths);
  return elders.filter((_, index) => matchLengths[index] === longestLength);
}

function filterByRelation<Elder extends ElderCandidate>(
  { sex, matchWords }: (typeof relations)[number],
  elders: readonly Elder[],
): Elder[] {
  const titledElders = elders.filter(({ name }) => matchWords(toFoldedText(name)).length > 0);
  return titledElders.length > 0 ? titledElders : elders.filter(elder => elder.sex === sex);
}

/** Picks the elder that `question` is about: by name first, then by a kinship word. */
export function selectElder<Elder extends ElderCandidate>(
  question: string,
  elders: readonly Elder[],
): ElderSelection<Elder> {
  const text = toFoldedText(question);
  const namedElders = filterByName(text, elders);
  const mentionedRelations = relations.filter(({ matchWords }) => matchWords(text).length > 0);
  if (namedElders.length === 0 && mentionedRelations.length === 0) {
    const [onlyElder] = elders;
    return onlyElder && elders.length === 1
      ? { kind: 'selected', elder: onlyElder }
      : { kind: 'unspecified' };
  }

  const candidates =
    namedElders.length > 0
      ? namedElders
      : [...new Set(mentionedRelations.flatMap(relation => filterByRelation(relation, elders)))];
  const [elder] = candidates;
  if (elder && candidates.length === 1) {
    return { kind: 'selected', elder };
  }
  return { kind: 'ambiguous', candidates: elder ? candidates : [...elders] };
}
