import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../../../components';
import { spacing } from '../../../theme';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons on the right of the title. */
  action?: ReactNode;
}

export function PageHeader({ title, subtitle, action }: PageHeaderProps): ReactElement {
  return (
    <Row gap="sm">
      <View style={styles.titles}>
        <Text variant="title" role="heading" color="primary">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </Row>
  );
}

/** A page of one column. Content that can overflow must scroll itself. */
export function ConsolePage({
  children,
  ...headerProps
}: PageHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.page}>
      <PageHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.lg, paddingTop: spacing.screen, paddingHorizontal: spacing.xl },
  titles: { flex: 1 },
});
