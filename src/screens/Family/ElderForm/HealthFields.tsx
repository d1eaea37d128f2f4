import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, Text } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { ConsentField } from '../ConsentField';
import { EntryList } from './EntryList';
import type { ElderFieldsProps } from './useElderForm';

interface HealthFieldsProps extends ElderFieldsProps {
  needsConsent: boolean;
}

interface SingleChoiceProps extends ElderFieldsProps {
  name: 'bloodGroup' | 'rhFactor' | 'selfCareLevel';
  isLabelHidden?: boolean;
}

interface PresetCardProps extends ElderFieldsProps {
  name: keyof typeof PRESET_FIELDS;
}

const PRESET_FIELDS = {
  conditions: { codeList: 'condition', otherName: 'otherConditions' },
  devices: { codeList: 'assistiveDevice', otherName: 'otherDevices' },
} as const;

function SingleChoice({ control, name, isLabelHidden }: SingleChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup<string>
      label={t(`family.fields.${name}`)}
      isLabelHidden={isLabelHidden}
      options={useCodeOptions(name)}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

function PresetCard({ control, name }: PresetCardProps): ReactElement {
  const { t } = useTranslation();
  const { codeList, otherName } = PRESET_FIELDS[name];
  const { field } = useController({ control, name });
  const label = t(`family.fields.${name}`);
  return (
    <Card title={label}>
      <ChipGroup<string>
        label={label}
        isLabelHidden
        isMultiple
        options={useCodeOptions(codeList)}
        value={field.value}
        onChange={field.onChange}
      />
      <EntryList control={control} name={otherName} />
    </Card>
  );
}

export function HealthFields({ control, needsConsent }: HealthFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('family.fields.drugAllergies')}>
        <Text variant="caption" color="secondary">
          {t('family.form.allergyHint')}
        </Text>
        <EntryList control={control} name="drugAllergies" />
      </Card>
      <PresetCard control={control} name="conditions" />
      <Card title={t('family.fields.bloodGroup')}>
        <SingleChoice control={control} name="bloodGroup" isLabelHidden />
        <SingleChoice control={control} name="rhFactor" />
      </Card>
      <PresetCard control={control} name="devices" />
      <Card title={t('family.fields.selfCareLevel')}>
        <SingleChoice control={control} name="selfCareLevel" isLabelHidden />
      </Card>
      {needsConsent && (
        <Card title={t('family.fields.consentBasis')}>
          <Controller
            control={control}
            name="consentBasis"
            render={({ field, fieldState }) => (
              <ConsentField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      )}
    </>
  );
}
