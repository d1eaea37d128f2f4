import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { spacing, useTheme } from '../theme';
import type { BirthDateParts } from '../utils/birthDate';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

interface BirthDateFieldsProps extends FieldProps {
  value: BirthDateParts;
  onChange: (value: BirthDateParts) => void;
}

/** Separate day, month and year fields, since Android's date picker cannot show Buddhist years. */
export function BirthDateFields({
  value,
  onChange,
  ...fieldProps
}: BirthDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow, hasSideColumn } = useTheme();
  const { monthNames } = useFormat();

  return (
    <Field {...fieldProps}>
      <View
        role="group"
        aria-label={fieldProps.label}
        style={[styles.fields, hasSideColumn && styles.row]}
      >
        <View style={hasSideColumn && styles.day}>
          <TextField
            label={t('common.calendar.day')}
            isLabelHidden
            placeholder={t('common.calendar.day')}
            value={value.day}
            inputMode="numeric"
            maxLength={2}
            onChangeText={day => onChange({ ...value, day })}
          />
        </View>
        <View style={hasSideColumn && styles.month}>
          <SelectField
            label={t('common.calendar.month')}
            isLabelHidden
            placeholder={t('common.calendar.month')}
            options={monthNames.map((label, index) => ({ value: String(index + 1), label }))}
            value={value.month}
            onChange={month => onChange({ ...value, month })}
          />
        </View>
        <View style={hasSideColumn && (isNarrow ? styles.wrappedYear : styles.year)}>
          <TextField
            label={t('common.calendar.year')}
            isLabelHidden
            placeholder={t('common.calendar.year')}
            value={value.year}
            inputMode="numeric"
            maxLength={4}
            onChangeText={year => onChange({ ...value, year })}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { flex: 4 },
  month: { flex: 9 },
  year: { flex: 5 },
  wrappedYear: { width: '100%' },
});
