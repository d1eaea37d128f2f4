import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

interface StatusDiscProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  message?: string;
}

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

/** The large centred disc of a result screen, with an optional heading and explanation. */
export function StatusDisc({ icon, tone, title, message }: StatusDiscProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.status}>
      <View style={[styles.outerDisc, { backgroundColor: background }]}>
        <View style={[styles.innerDisc, { backgroundColor: foreground }]}>
          <Icon name={icon} size={30} color={background} />
        </View>
      </View>
      {title ? (
        <Text variant="header" role="heading" align="center">
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  status: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  outerDisc: { padding: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.round },
  innerDisc: { padding: spacing.lg, borderRadius: radii.round },
});
