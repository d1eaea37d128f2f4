import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import type { Tone } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or tag that cannot be pressed. */
export function Pill({ label, tone = 'primary', icon }: PillProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="caption" weight="medium" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill at its content's width inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
