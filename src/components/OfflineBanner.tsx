import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormat } from '../hooks/useFormat';
import { useServerNow } from '../hooks/useServerNow';
import { useAppSelector } from '../store/hooks';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** When the screen's data was fetched, in epoch milliseconds on the device's clock. */
  updatedAt?: number;
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatElapsed } = useFormat();
  const deviceNow = useServerNow().getTime() - useAppSelector(state => state.serverClock.offsetMs);
  useAnnouncement(t('common.offline'));

  return (
    <View role="status" style={styles.banner}>
      <Icon name="wifi-off" size={16} color={colors.warning} />
      <Text variant="caption" weight="medium" color="warning" maxScale={1.4} style={styles.message}>
        {updatedAt
          ? t('common.offlineSince', { age: formatElapsed(deviceNow - updatedAt) })
          : t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.screen,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
});
