import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

interface SegmentedProgressProps {
  /** The number of filled segments. */
  current: number;
  total: number;
  isOnHero?: boolean;
}

export function SegmentedProgress({
  current,
  total,
  isOnHero = false,
}: SegmentedProgressProps): ReactElement {
  const { t } = useTranslation();
  const filledColor = isOnHero ? colors.inverse : colors.primary;
  const trackColor = isOnHero ? colors.heroTrack : colors.divider;

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.progress', { current, total })}
      style={styles.track}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < current ? filledColor : trackColor }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radii.round },
});
