import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, useTheme } from '../theme';
import { Text } from './Text';

interface HeroPillProps {
  label: string;
  isLive?: boolean;
}

/** The gradient card for a screen's most important fact. Its text uses `color="inverse"`. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  const { heroGradient } = useTheme();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View style={styles.circle} />
        {children}
      </LinearGradient>
    </View>
  );
}

export function HeroPill({ label, isLive = false }: HeroPillProps): ReactElement {
  return (
    <View style={styles.pill}>
      {isLive && <View style={styles.liveDot} />}
      <Text variant="caption" weight="medium" color="inverse" style={styles.pillLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { ...shadows.hero, borderRadius: radii.hero },
  card: { gap: spacing.sm, padding: spacing.screen, borderRadius: radii.hero, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -90,
    right: -60,
    width: 200,
    height: 200,
    borderRadius: radii.round,
    backgroundColor: colors.heroHighlight,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.heroShade,
  },
  pillLabel: { flexShrink: 1 },
  liveDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.live },
});
