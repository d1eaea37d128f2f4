import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BirthDateFields, Card, ChipGroup, FormTextField } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import type { ElderFieldsProps } from './useElderForm';

export function AboutFields({ control }: ElderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const sexOptions = useCodeOptions('sex');

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('family.fields.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <BirthDateFields
            label={t('family.fields.birthDate')}
            hint={t('family.form.birthDateHint')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <ChipGroup
            label={t('family.fields.sex')}
            options={sexOptions}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}
