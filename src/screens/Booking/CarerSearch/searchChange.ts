import type { CarerKind, SearchChange } from '../../../api/generated';
import type { Requirements } from '../RequirementFields';

/** Returns the fields of a search that a suggested change replaces. */
export function getChangedFields(
  { traits, languages }: Requirements,
  change: SearchChange,
): Partial<Requirements & { carerKind: CarerKind; date: string }> {
  switch (change.type) {
    case 'remove_trait':
      return { traits: traits.filter(trait => trait !== change.trait) };
    case 'add_language':
      return { languages: [...languages, change.language] };
    case 'change_kind':
      return { carerKind: change.carerKind };
    case 'change_date':
      return { date: change.date };
  }
}
