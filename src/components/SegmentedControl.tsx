import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, useTheme } from '../theme';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { touchTarget } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minHeight: touchTarget - spacing.xs },
              isSelected && styles.selected,
            ]}
          >
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'inverse' : 'secondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    ...shadows.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs - 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.hero + spacing.xs,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
  },
  selected: { backgroundColor: colors.primary },
});
