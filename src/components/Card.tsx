import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Makes the whole card one button, so it must not contain another. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const BORDER_WIDTH = 2;

export function Card({
  title,
  onPress,
  accessibilityLabel,
  isSelected = false,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [cardStyles.card, isSelected && cardStyles.selected, style];
  const content = (
    <>
      {title ? (
        <Text variant="section" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: spacing.md,
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
