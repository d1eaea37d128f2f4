import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextColor } from '../../../components';
import { colors, spacing } from '../../../theme';

interface KeyHintProps {
  label: string;
  color?: Exclude<TextColor, 'secondary'>;
}

/** A key cap, for the `trailing` of a button that has a shortcut. */
export function KeyHint({ label, color = 'text' }: KeyHintProps): ReactElement {
  return (
    <View aria-hidden style={[styles.key, { borderColor: colors[color] }]}>
      <Text variant="micro" weight="semibold" color={color} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { minWidth: spacing.xl, paddingHorizontal: spacing.xs, borderWidth: 1, borderRadius: 6 },
});
