import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Text } from './Text';

interface KeyValueProps {
  label: string;
  value: string;
}

interface KeyValueRowProps extends KeyValueProps {
  isEmphasized?: boolean;
}

/** A label above its value, for a `Grid` or a `Stack`. */
export function KeyValue({ label, value }: KeyValueProps): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}

/** A label on the left and its value on the right, as on a receipt. Large text stacks them. */
export function KeyValueRow({
  label,
  value,
  isEmphasized = false,
}: KeyValueRowProps): ReactElement {
  const { isStacked } = useTheme();
  if (isStacked) {
    return <KeyValue label={label} value={value} />;
  }
  return (
    <View accessible style={styles.row}>
      <Text color={isEmphasized ? 'text' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      <Text weight={isEmphasized ? 'bold' : 'medium'} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
