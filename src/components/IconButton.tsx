import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, tones, useTheme } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

const VARIANT_COLORS = {
  card: { foreground: colors.primary, background: colors.card },
  primary: tones.solid,
  tinted: tones.primary,
  danger: tones.danger,
  plain: { foreground: colors.primary, background: colors.transparent },
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { touchTarget, isElder } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.badgeLabel', { label, badgeCount }) : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'card' && shadows.card,
        { width: touchTarget, height: touchTarget, backgroundColor: background },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={touchTarget / 2 - 2} color={foreground} />
      {badgeCount > 0 && (
        <View style={[styles.badge, isElder && styles.elderBadge]}>
          <Text variant="micro" weight="bold" color="inverse" maxScale={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
  elderBadge: { minWidth: 28 },
});
