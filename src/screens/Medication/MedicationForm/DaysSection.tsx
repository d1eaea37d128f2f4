import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, ChipGroup, DateField } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { ALL_WEEKDAYS, type MedicationFormValues } from './schema';

const FREQUENCIES = ['everyDay', 'chosenDays'] as const;

export function DaysSection({ control }: { control: Control<MedicationFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { weekdayNames } = useFormat();
  const weekdays = useController({ control, name: 'weekdays' });
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  const [frequency, setFrequency] = useState<(typeof FREQUENCIES)[number]>(
    weekdays.field.value.length === ALL_WEEKDAYS.length ? 'everyDay' : 'chosenDays',
  );

  return (
    <Card title={t('medication.form.daysSection')}>
      <ChipGroup
        isLabelHidden
        label={t('medication.form.daysSection')}
        options={FREQUENCIES.map(value => ({ value, label: t(`medication.schedule.${value}`) }))}
        value={frequency}
        onChange={value => {
          if (value !== frequency) {
            setFrequency(value);
            weekdays.field.onChange(value === 'everyDay' ? ALL_WEEKDAYS : []);
          }
        }}
      />
      {frequency === 'chosenDays' && (
        <ChipGroup
          isMultiple
          label={t('medication.form.weekdays')}
          options={weekdayNames.map((label, weekday) => ({ value: String(weekday), label }))}
          value={weekdays.field.value.map(String)}
          error={weekdays.fieldState.error?.message}
          onChange={values => weekdays.field.onChange(values.map(Number).sort())}
        />
      )}
      <DateField
        label={t('medication.form.startDate')}
        value={startDate.field.value}
        error={startDate.fieldState.error?.message}
        onChange={startDate.field.onChange}
      />
      <DateField
        label={t('medication.form.endDate')}
        isOptional
        placeholder={t('medication.form.noEndDate')}
        value={endDate.field.value}
        error={endDate.fieldState.error?.message}
        onChange={endDate.field.onChange}
      />
      {endDate.field.value !== null && (
        <Button
          label={t('medication.form.clearEndDate')}
          variant="text"
          size="compact"
          onPress={() => endDate.field.onChange(null)}
        />
      )}
    </Card>
  );
}
