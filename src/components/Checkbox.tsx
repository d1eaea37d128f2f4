import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, useTheme } from '../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  error?: string;
}

export function Checkbox({ label, value, onChange, hint, error }: CheckboxProps): ReactElement {
  const { touchTarget } = useTheme();
  return (
    <Field hint={hint} error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={[styles.row, { minHeight: touchTarget }]}
      >
        <View style={[styles.box, value && styles.checked]}>
          {value && <Icon name="check" size={18} color={colors.inverse} />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: spacing.sm,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
});
