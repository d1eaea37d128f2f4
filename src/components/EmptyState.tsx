import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpotIllustration } from '../assets/SpotIllustration';
import type { SpotName } from '../assets/SpotIllustration';
import { spacing, useTheme } from '../theme';
import { Text } from './Text';

/** Leaves the message and its button in view in a short window. */
const SHORT_ILLUSTRATION_WIDTH = 112;

interface EmptyStateProps {
  illustration: SpotName;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useTheme();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <SpotIllustration
        name={illustration}
        width={isShort ? SHORT_ILLUSTRATION_WIDTH : undefined}
      />
      <Text variant="header" role="heading" color="primary" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
  shortContainer: { paddingVertical: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
});
