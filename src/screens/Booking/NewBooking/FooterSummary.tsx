import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../../components';
import { useTheme } from '../../../theme';

interface FooterSummaryProps {
  label: string;
  price: string;
}

/** The choice so far and its price. Large text or a short window leaves the footer no room for it. */
export function FooterSummary({ label, price }: FooterSummaryProps): ReactElement | null {
  const { isStacked, isShort } = useTheme();
  return isStacked || isShort ? null : (
    <Row>
      <Text variant="caption" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text weight="semibold">{price}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
