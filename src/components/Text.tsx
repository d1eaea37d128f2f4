import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import { MAX_TEXT_SCALE, colors, spacing, useTheme } from '../theme';
import type { FontWeight, TextVariant } from '../theme';

export type TextColor =
  'text' | 'secondary' | 'primary' | 'inverse' | 'success' | 'danger' | 'warning';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Caps the text scale, for text in a cell of fixed size such as a calendar day or a badge. */
  maxScale?: number;
}

const DEFAULT_WEIGHTS: Record<TextVariant, FontWeight> = {
  micro: 'regular',
  caption: 'regular',
  body: 'regular',
  section: 'semibold',
  header: 'semibold',
  title: 'bold',
  display: 'bold',
};

/** Headings grow less than body text, so that a long word still fits on one line. */
const DEFAULT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  section: 1.85,
  header: 1.75,
  title: 1.6,
  display: 1.5,
};

export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'text',
  align,
  maxScale = DEFAULT_MAX_SCALES[variant] ?? MAX_TEXT_SCALE,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, (theme.maxFontSizeMultiplier * maxScale) / MAX_TEXT_SCALE)}
      style={[
        theme.getFontStyle(variant, weight, maxScale),
        {
          color: color === 'secondary' ? theme.secondaryTextColor : colors[color],
          textAlign: align,
        },
        nativeProps.numberOfLines !== undefined && styles.truncated,
        style,
      ]}
      {...nativeProps}
    />
  );
}

const styles = StyleSheet.create({
  // Truncation clips to the box, and a Thai tone mark above a vowel rises past the first line.
  truncated: { marginTop: -spacing.xs, paddingTop: spacing.xs },
});
