import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { colors, radii, spacing } from '../theme';
import { Card } from './Card';
import { Row, Stack } from './Stack';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  cardCount?: number;
  /** Starts with a block of this height, in place of a hero card or a calendar. */
  heroHeight?: number;
}

/** Placeholder cards for a first load. */
export function Skeleton({ cardCount = 3, heroHeight }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isReducedMotion) {
      return undefined;
    }
    const steps = [0.5, 1].map(toValue =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {heroHeight ? <View style={[styles.hero, { height: heroHeight }]} /> : null}
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <Stack style={styles.lines}>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  hero: { borderRadius: radii.hero, backgroundColor: colors.divider },
  tile: { width: 52, height: 52, borderRadius: radii.field, backgroundColor: colors.divider },
  lines: { flex: 1 },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.divider },
  shortLine: { width: '55%' },
});
