import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, Grid, Stack, Text } from '../../../components';
import type { ReportFormValues } from '../../../store/reportDraftsSlice';
import { useTheme } from '../../../theme';
import { MEASURES } from '../../Report/measures';

export function ReadingFields({ control }: { control: Control<ReportFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  // Half of a narrow window clips a three-digit value beside its unit.
  const FieldLayout = isNarrow ? Stack : Grid;
  return (
    <Card title={t('report.readings')}>
      <Text variant="caption" color="secondary">
        {t('report.form.readingsHint')}
      </Text>
      <FieldLayout>
        {MEASURES.flatMap(measure =>
          measure.readingNames.map(name => (
            <FormTextField
              key={name}
              control={control}
              name={`readings.${name}`}
              label={t(`report.readingNames.${name}`)}
              accessibilityHint={t(`report.units.${measure.name}`)}
              inputMode={name === 'temperature' ? 'decimal' : 'numeric'}
              maxLength={6}
              trailing={
                <Text variant="caption" color="secondary">
                  {t(`report.units.${measure.name}`)}
                </Text>
              }
            />
          )),
        )}
      </FieldLayout>
    </Card>
  );
}
