import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, useTheme } from '../theme';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
}

type ChipGroupProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
} & (
    | { isMultiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
    | { isMultiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  );

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { touchTarget } = useTheme();
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, { minHeight: touchTarget }, isSelected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} />}
      <Text weight="medium" color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A labelled choice of one option or, with `isMultiple`, of any number. */
export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  const { label, isLabelHidden, isOptional, hint, error, options } = props;

  function selectOption(value: Value): void {
    if (!props.isMultiple) {
      props.onChange(value);
    } else if (props.value.includes(value)) {
      props.onChange(props.value.filter(selectedValue => selectedValue !== value));
    } else {
      props.onChange([...props.value, value]);
    }
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View
        role={props.isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.group}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role={props.isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={
              props.isMultiple ? props.value.includes(option.value) : props.value === option.value
            }
            onPress={() => selectOption(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.hero,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
});
