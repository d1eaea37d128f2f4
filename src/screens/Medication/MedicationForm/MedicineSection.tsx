import { useEffect, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCheckMedicationMutation } from '../../../api/generated';
import { Card, Chip, FormTextField, Row, Text } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { NameWarnings } from './NameWarnings';
import type { MedicationFormValues } from './schema';

const COMMON_DOSE_KEYS = ['halfTablet', 'oneTablet', 'twoTablets'] as const;

interface MedicineSectionProps {
  control: Control<MedicationFormValues>;
  elderId: string;
  medicationId: string;
}

function CommonDoseChips({ control }: Pick<MedicineSectionProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { field: dose } = useController({ control, name: 'dose' });
  return (
    <Row isWrapping gap="sm">
      {COMMON_DOSE_KEYS.map(key => t(`medication.form.${key}`)).map(label => (
        <Chip
          key={label}
          label={label}
          isSelected={dose.value === label}
          onPress={() => dose.onChange(label)}
        />
      ))}
    </Row>
  );
}

export function MedicineSection({
  control,
  elderId,
  medicationId,
}: MedicineSectionProps): ReactElement {
  const { t } = useTranslation();
  const name = useDebouncedValue(useWatch({ control, name: 'name' }).trim());
  const [checkMedication, { data: warnings }] = useCheckMedicationMutation();

  useEffect(() => {
    if (name) {
      void checkMedication({ elderId, medicationDraft: { name, medicationId } });
    }
  }, [checkMedication, elderId, medicationId, name]);

  return (
    <Card title={t('medication.form.medicineSection')}>
      <FormTextField
        control={control}
        name="name"
        label={t('medication.form.name')}
        placeholder={t('medication.form.namePlaceholder')}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      {name && warnings ? <NameWarnings warnings={warnings} /> : null}
      <Text variant="caption" color="secondary">
        {t('medication.warnings.namesOnly')}
      </Text>
      <FormTextField
        control={control}
        name="dose"
        label={t('medication.form.dose')}
        placeholder={t('medication.form.dosePlaceholder')}
        returnKeyType="done"
      />
      <CommonDoseChips control={control} />
    </Card>
  );
}
