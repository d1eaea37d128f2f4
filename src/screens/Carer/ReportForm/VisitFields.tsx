import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup } from '../../../components';
import type { ReportFormValues } from '../../../store/reportDraftsSlice';
import { listOptions } from '../../Report/listOptions';
import { MoodPicker } from './MoodPicker';

export function VisitFields({ control }: { control: Control<ReportFormValues> }): ReactElement {
  const { t } = useTranslation();
  const mood = useController({ control, name: 'mood' }).field;
  const meals = useController({ control, name: 'meals' }).field;
  const help = useController({ control, name: 'help' }).field;

  return (
    <>
      <Card title={t('report.form.mood')}>
        <MoodPicker value={mood.value} onChange={mood.onChange} />
      </Card>
      <Card title={t('report.form.help')}>
        <ChipGroup
          isMultiple
          isLabelHidden
          label={t('report.form.help')}
          options={listOptions(t('report.helpOptions', { returnObjects: true }))}
          value={help.value}
          onChange={help.onChange}
        />
      </Card>
      <Card title={t('report.form.meals')}>
        <ChipGroup
          isLabelHidden
          label={t('report.form.meals')}
          options={listOptions(t('report.mealOptions', { returnObjects: true }))}
          value={meals.value}
          onChange={value => meals.onChange(value === meals.value ? null : value)}
        />
      </Card>
    </>
  );
}
