import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useConnection } from '../hooks/useConnection';
import { colors, radii, spacing, tones, useTheme } from '../theme';
import type { ColorPair } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: tones.solid,
  secondary: { foreground: colors.primary, background: colors.card },
  tinted: tones.primary,
  neutral: tones.neutral,
  success: { foreground: colors.inverse, background: colors.success },
  successTinted: tones.success,
  danger: { foreground: colors.inverse, background: colors.danger },
  dangerTinted: tones.danger,
  text: { foreground: colors.primary, background: colors.transparent },
  dangerText: { foreground: colors.danger, background: colors.transparent },
} as const satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `compact` is for a button inside a card or a row. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Rendered after the label, such as an arrow or a keyboard shortcut. */
  trailing?: ReactNode;
  /** Replaces `label` as the accessible name when `label` is ambiguous without its context. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is displayed below it. */
  disabledReason?: string;
  /** Marks a write: the button is disabled, with a notice, while offline. */
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailing,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  requiresConnection = false,
  style,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const { touchTarget, hasSideColumn } = useTheme();
  const { isOnline } = useConnection();

  const reason = requiresConnection && !isOnline ? t('common.needsConnection') : disabledReason;
  const isUnavailable = isDisabled || Boolean(reason);
  const variantColors = VARIANT_COLORS[variant];
  const hasFill = variantColors.background !== colors.transparent;
  const foreground = isUnavailable ? colors.textSecondary : variantColors.foreground;
  const background = isUnavailable && hasFill ? colors.divider : variantColors.background;
  const isCompact = size === 'compact';

  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        accessibilityHint={reason}
        disabled={isUnavailable || isLoading}
        onPress={onPress}
        style={[
          styles.button,
          isCompact && styles.compact,
          variant === 'secondary' && styles.outlined,
          {
            backgroundColor: background,
            minHeight: isCompact || !hasFill ? touchTarget : touchTarget + 6,
          },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
        {!isLoading && hasSideColumn && icon && <Icon name={icon} color={foreground} />}
        <Text weight="semibold" align="center" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
        {trailing}
      </Touchable>
      {reason ? (
        <Text variant="caption" color="secondary" align="center" maxScale={1.5}>
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  outlined: { borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
});
