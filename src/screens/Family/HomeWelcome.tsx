import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WelcomeIllustration } from '../../assets/WelcomeIllustration';
import { Stack, Text } from '../../components';
import { spacing, useTheme } from '../../theme';

interface HomeWelcomeProps {
  title: string;
  message: string;
  /** The ways to get a first profile. */
  children: ReactNode;
}

/** The content of a home screen whose account has no elder yet. */
export function HomeWelcome({ title, message, children }: HomeWelcomeProps): ReactElement {
  const { height } = useWindowDimensions();
  const { isElder, isShort, isStacked } = useTheme();
  // The actions matter more than the illustration when both do not fit.
  const hasIllustration = !(isShort && isStacked);

  return (
    <Stack gap={isShort ? 'md' : 'xl'} style={styles.container}>
      <Stack gap="xs">
        {hasIllustration && (
          <View style={styles.illustration}>
            <WelcomeIllustration
              width={Math.min(height * (isElder || isShort ? 0.22 : 0.32), 280)}
            />
          </View>
        )}
        <Text variant="title" role="heading" color={isElder ? 'text' : 'primary'} align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  illustration: { alignItems: 'center' },
});
