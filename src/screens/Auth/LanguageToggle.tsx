import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { languageSelected } from '../../store/preferencesSlice';

export function LanguageToggle(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(state => state.preferences.language);

  return (
    <SegmentedControl
      label={t('auth.language.label')}
      options={[
        { value: 'th', label: t('auth.language.th') },
        { value: 'en', label: t('auth.language.en') },
      ]}
      value={language}
      onChange={value => dispatch(languageSelected(value))}
    />
  );
}
