import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpokenLanguage, Trait } from '../../api/generated';
import { ChipGroup } from '../../components';
import { useCodeOptions } from '../../hooks/useCodeOptions';

export interface Requirements {
  traits: Trait[];
  languages: SpokenLanguage[];
}

interface RequirementFieldsProps {
  value: Requirements;
  onChange: (change: Partial<Requirements>) => void;
}

export function RequirementFields({ value, onChange }: RequirementFieldsProps): ReactElement {
  const { t } = useTranslation();
  const traitOptions = useCodeOptions('trait');
  const languageOptions = useCodeOptions('spokenLanguage');

  return (
    <>
      <ChipGroup
        isMultiple
        isOptional
        label={t('booking.wizard.requirements.traits')}
        options={traitOptions}
        value={value.traits}
        onChange={traits => onChange({ traits })}
      />
      <ChipGroup
        isMultiple
        label={t('booking.wizard.requirements.languages')}
        options={languageOptions}
        value={value.languages}
        onChange={languages => onChange({ languages })}
      />
    </>
  );
}
