import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchChange, SearchSuggestion } from '../../../api/generated';
import { EmptyState, OptionCard } from '../../../components';
import type { IconName } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

interface NoMatchesProps {
  suggestions: SearchSuggestion[];
  onApply: (change: SearchChange) => void;
}

const CHANGE_ICONS: Record<SearchChange['type'], IconName> = {
  remove_trait: 'minus-circle',
  add_language: 'globe',
  change_kind: 'user',
  change_date: 'calendar',
};

/** Offers each single change that would find carers. */
export function NoMatches({ suggestions, onApply }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();

  function describeSuggestion({ change, carerCount, isCountCapped }: SearchSuggestion): string {
    const carers = t(`booking.wizard.carers.${isCountCapped ? 'cappedCarerCount' : 'carerCount'}`, {
      count: carerCount,
    });
    switch (change.type) {
      case 'remove_trait':
        return t('booking.wizard.carers.suggestions.trait', {
          carers,
          value: t(`codes.trait.${change.trait}`),
        });
      case 'add_language':
        return t('booking.wizard.carers.suggestions.language', {
          carers,
          value: t(`codes.spokenLanguage.${change.language}`),
        });
      case 'change_kind':
        return t('booking.wizard.carers.suggestions.other', {
          carers,
          value: t(`codes.carerKind.${change.carerKind}`),
        });
      case 'change_date':
        return t('booking.wizard.carers.suggestions.other', {
          carers,
          value: formatDay(change.date),
        });
    }
  }

  return (
    <EmptyState
      illustration="search"
      title={t('booking.wizard.carers.emptyTitle')}
      message={t(
        `booking.wizard.carers.${suggestions.length > 0 ? 'emptyWithSuggestions' : 'emptyMessage'}`,
      )}
    >
      {suggestions.map(suggestion => (
        <OptionCard
          key={JSON.stringify(suggestion.change)}
          icon={CHANGE_ICONS[suggestion.change.type]}
          title={describeSuggestion(suggestion)}
          onPress={() => onApply(suggestion.change)}
        />
      ))}
    </EmptyState>
  );
}
