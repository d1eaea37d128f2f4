import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { colors, radii, spacing } from '../../../theme';
import { ReplyBubble } from './Bubble';

const CYCLE_MS = 1100;
/** The point of the cycle at which each dot is darkest. */
const DOT_PEAKS = [0.25, 0.5, 0.75];

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: CYCLE_MS, useNativeDriver: true }),
    );
    if (!isMotionReduced) {
      animation.start();
    }
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return (
    <ReplyBubble>
      <View accessible role="progressbar" aria-label={t('assistant.typing')} style={styles.dots}>
        {DOT_PEAKS.map(peak => {
          const opacity = progress.interpolate({
            inputRange: [0, peak, 1],
            outputRange: [0.35, 1, 0.35],
          });
          return <Animated.View key={peak} style={[styles.dot, { opacity }]} />;
        })}
      </View>
    </ReplyBubble>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radii.round, backgroundColor: colors.primary },
});
