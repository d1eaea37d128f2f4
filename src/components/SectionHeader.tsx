import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** A short summary on the right, such as "1 of 2 taken". */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  const { touchTarget } = useTheme();
  return (
    <Row gap="xs" isWrapping style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, { minHeight: touchTarget, minWidth: touchTarget }]}
        >
          <Text weight="semibold" color="primary" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  title: { flexShrink: 1, marginRight: spacing.md },
  action: { justifyContent: 'center', marginVertical: -spacing.sm },
});
