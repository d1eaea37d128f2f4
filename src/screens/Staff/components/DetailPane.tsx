import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, KeyValue, Row, SectionHeader, Stack, Text } from '../../../components';
import { colors, spacing } from '../../../theme';

export type Fact = [label: string, value: string | null | undefined];

interface DetailHeaderProps {
  title: string;
  subtitle: string;
  status?: ReactNode;
  leading: ReactNode;
  action?: ReactNode;
}

/** The scrolling content of a `QueuePage`'s detail card. */
export function DetailPane({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.pane}>
      {children}
    </ScrollView>
  );
}

/** Asks staff to select a record. */
export function DetailPlaceholder(
  props: Pick<ComponentProps<typeof EmptyState>, 'illustration' | 'title'>,
): ReactElement {
  const { t } = useTranslation();
  return <EmptyState message={t('staff.keyboardHint')} {...props} />;
}

export function DetailHeader({
  title,
  subtitle,
  status,
  leading,
  action,
}: DetailHeaderProps): ReactElement {
  return (
    <Row gap="lg">
      {leading}
      <View style={styles.fill}>
        <Row gap="sm" isWrapping>
          <Text variant="title" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {status}
        </Row>
        <Text color="secondary">{subtitle}</Text>
      </View>
      {action}
    </Row>
  );
}

export function DetailSection({
  children,
  ...headerProps
}: ComponentProps<typeof SectionHeader> & { children: ReactNode }): ReactElement {
  return (
    <Stack style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}

/** Labelled values in columns. An entry without a value is omitted. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) =>
        value ? (
          <View key={label} style={styles.fact}>
            <KeyValue label={label} value={value} />
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: spacing.screen, padding: spacing.xl },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  section: { paddingTop: spacing.lg, borderTopWidth: 1, borderColor: colors.divider },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  fact: { width: '33.3%', minWidth: 180, paddingRight: spacing.lg },
});
