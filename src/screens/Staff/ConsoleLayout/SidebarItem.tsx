import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../../../components';
import { colors, radii, spacing } from '../../../theme';

const MAX_SHOWN_COUNT = 999;

interface SidebarItemProps {
  icon: IconName;
  label: string;
  count?: number;
  isCurrent?: boolean;
  onPress: () => void;
}

export function SidebarItem({
  icon,
  label,
  count = 0,
  isCurrent = false,
  onPress,
}: SidebarItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={count > 0 ? t('staff.sidebar.countLabel', { label, total: count }) : label}
      aria-current={isCurrent}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.currentItem]}
    >
      <Icon name={icon} color={colors.inverse} />
      <Text
        color="inverse"
        weight={isCurrent ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {count > 0 && (
        <View style={[styles.badge, isCurrent && styles.currentBadge]}>
          <Text
            variant="caption"
            weight="semibold"
            align="center"
            color={isCurrent ? 'primary' : 'inverse'}
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  currentItem: { backgroundColor: colors.sidebarHighlight },
  label: { flex: 1 },
  badge: {
    minWidth: 28,
    marginLeft: -spacing.sm,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.sidebarHighlight,
  },
  currentBadge: { backgroundColor: colors.primaryTint },
});
