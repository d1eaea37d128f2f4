import { calculateSchedule, getLeadTimeViolation } from '../bookings/schedule.js';
import { carerKindSchema, type SpokenLanguage } from '../codes/carer.codes.js';
import type { Context } from '../context.js';
import { shiftDate } from '../time/thai-time.js';
import { listCandidates, type Criteria } from './candidates.service.js';
import type { CarerSearch, SearchChange, SearchSuggestion } from './carer-search.schemas.js';

const SUGGESTED_LANGUAGES: SpokenLanguage[] = ['thai', 'english'];

interface Alternative {
  change: SearchChange;
  criteria: Partial<Criteria>;
}

function listFilterAlternatives({ traits, languages }: CarerSearch): Alternative[] {
  return [
    ...traits.map<Alternative>(trait => ({
      change: { type: 'remove_trait', trait },
      criteria: { traits: traits.filter(otherTrait => otherTrait !== trait) },
    })),
    ...SUGGESTED_LANGUAGES.filter(language => !languages.includes(language)).map<Alternative>(
      language => ({
        change: { type: 'add_language', language },
        criteria: { languages: [...languages, language] },
      }),
    ),
  ];
}

function listJobAlternatives({ config, clock }: Context, search: CarerSearch): Alternative[] {
  const otherKinds = carerKindSchema.options.filter(carerKind => carerKind !== search.carerKind);
  const nextDay = calculateSchedule(config.rules, { ...search, date: shiftDate(search.date, 1) });
  const alternatives = otherKinds.map<Alternative>(carerKind => ({
    change: { type: 'change_kind', carerKind },
    criteria: { carerKind },
  }));
  if (getLeadTimeViolation(config.rules, nextDay.startsAt, clock.now())) return alternatives;
  return [
    ...alternatives,
    { change: { type: 'change_date', date: nextDay.date }, criteria: nextDay },
  ];
}

/** A submitted booking keeps its price and time, so only its filters can change. */
export async function listSuggestions(
  context: Context,
  search: CarerSearch,
  criteria: Criteria,
  excludedIds: string[],
): Promise<SearchSuggestion[]> {
  const { carerCountLimit } = context.config.rules;
  const alternatives = [
    ...listFilterAlternatives(search),
    ...(search.bookingId ? [] : listJobAlternatives(context, search)),
  ];
  const suggestions = await Promise.all(
    alternatives.map(async alternative => {
      const options = { limit: carerCountLimit + 1, excludedIds };
      const { length } = await listCandidates(
        context,
        { ...criteria, ...alternative.criteria },
        options,
      );
      const carerCount = Math.min(length, carerCountLimit);
      return { change: alternative.change, carerCount, isCountCapped: length > carerCount };
    }),
  );
  return suggestions
    .filter(suggestion => suggestion.carerCount > 0)
    .sort((first, second) => second.carerCount - first.carerCount);
}
