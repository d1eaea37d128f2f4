import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gradients, radii, shadows, spacing, tones, useTheme } from '../theme';
import { cardStyles } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  /** Makes the card a radio button. Without it, the card is a button with a chevron. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `compact` fits a `Grid` cell. */
  size?: 'regular' | 'compact';
  children?: ReactNode;
}

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: keyof typeof TILE_COLORS;
}

const TILE_COLORS = {
  card: { foreground: colors.primary, background: colors.card },
  primary: tones.solid,
  danger: tones.danger,
};

export function OptionCard({
  title,
  description,
  icon,
  onPress,
  isSelected,
  isDisabled = false,
  size = 'regular',
  children,
}: OptionCardProps): ReactElement {
  const { hasSideColumn, isNarrow, isStacked } = useTheme();
  const isRadio = isSelected !== undefined;
  const isCompact = size === 'compact';
  // A narrow `Grid` cell has no room for an icon beside the description.
  const isIconInTitle = isCompact && isNarrow && !isStacked;
  const compactIcon = (
    <Icon
      name={isSelected ? 'check-circle' : icon}
      size={isIconInTitle ? 18 : 22}
      color={isDisabled ? colors.textDisabled : colors.primary}
    />
  );
  const radioIcon = isSelected ? 'check-circle' : 'circle';

  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.option,
        isCompact && styles.compact,
        isSelected && cardStyles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {isCompact && !isIconInTitle && compactIcon}
      {!isCompact && hasSideColumn && (
        <IconTile icon={icon} size={48} tone={isSelected ? 'solid' : 'primary'} />
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          {isIconInTitle && compactIcon}
          <Text weight="semibold" color={isDisabled ? 'secondary' : 'text'} style={styles.text}>
            {title}
          </Text>
        </View>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      {!isCompact && (
        <Icon
          name={isRadio ? radioIcon : 'chevron-right'}
          size={22}
          color={isSelected ? colors.primary : colors.controlBorder}
        />
      )}
    </Touchable>
  );
}

/** A large shortcut for a `Grid`. */
export function ActionTile({
  label,
  icon,
  onPress,
  variant = 'card',
}: ActionTileProps): ReactElement {
  const { isStacked } = useTheme();
  const { foreground, background } = TILE_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isStacked && styles.wideTile, { backgroundColor: background }]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.elderHero}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.tileGradient}
        />
      )}
      <Icon name={icon} size={30} color={foreground} />
      <Text weight="semibold" style={[styles.tileLabel, { color: foreground }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  compact: { gap: 10, paddingHorizontal: 10, paddingVertical: 6 },
  disabled: { backgroundColor: colors.muted, boxShadow: 'none' },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tile: {
    ...shadows.card,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: 112,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.tile,
  },
  wideTile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    minHeight: 72,
    paddingTop: spacing.md,
  },
  tileLabel: { flexShrink: 1 },
  tileGradient: { position: 'absolute', inset: 0, borderRadius: radii.tile },
});
