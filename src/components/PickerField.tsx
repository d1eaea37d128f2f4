import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { colors, spacing, useTheme } from '../theme';
import { Field, controlStyles } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** The formatted value. Without it, `placeholder` is shown. */
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. Its accessible name is "label: value". */
export function PickerField({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { touchTarget } = useTheme();
  const text = valueLabel ?? placeholder ?? t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={openPicker}
        style={[
          controlStyles.box,
          { minHeight: touchTarget + spacing.xs },
          Boolean(fieldProps.error) && controlStyles.invalid,
        ]}
      >
        <Text color={valueLabel ? 'text' : 'secondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name={icon} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
