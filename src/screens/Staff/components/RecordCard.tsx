import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';

export interface RecordSummary {
  title: string;
  subtitle: string;
  /** On the right of the title, such as an amount. */
  value?: string;
  /** On the right of the subtitle: a `Pill` or a short text. */
  status?: ReactNode;
  leading?: ReactNode;
}

interface RecordCardProps extends RecordSummary {
  isSelected: boolean;
  isTabStop: boolean;
  onPress: () => void;
  ref: Ref<View>;
}

export function RecordCard({
  title,
  subtitle,
  value,
  status,
  leading,
  isSelected,
  isTabStop,
  onPress,
  ref,
}: RecordCardProps): ReactElement {
  return (
    <Touchable
      ref={ref}
      aria-current={isSelected}
      tabIndex={isTabStop ? 0 : -1}
      onPress={onPress}
      style={[cardStyles.card, styles.card, isSelected && cardStyles.selected]}
    >
      {leading}
      <View style={styles.fill}>
        <Row gap="sm">
          <Text weight="semibold" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {value ? <Text weight="semibold">{value}</Text> : null}
        </Row>
        <Row gap="sm">
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.fill}>
            {subtitle}
          </Text>
          {typeof status === 'string' ? (
            <Text variant="caption" weight="medium" color="secondary">
              {status}
            </Text>
          ) : (
            status
          )}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', height: 76, paddingVertical: spacing.xs },
  fill: { flex: 1 },
});
