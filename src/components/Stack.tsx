import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { colors, spacing, useTheme } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

/** Lays its children out vertically. */
export function Stack({ gap = 'md', style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

/** Lays its children out horizontally, centred vertically. */
export function Row({
  gap = 'md',
  isWrapping = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, isWrapping && styles.wrapping, { gap: spacing[gap] }, style]}
      {...viewProps}
    />
  );
}

/** Lays its children out in two equal columns, or in one when the text is too large for two. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.cell, isStacked && styles.fullCell]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { flexBasis: '100%' },
  divider: { height: 1, backgroundColor: colors.divider },
});
