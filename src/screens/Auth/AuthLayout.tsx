import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Screen, Stack, Text, type IconName } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { spacing, useTheme } from '../../theme';
import { LanguageToggle } from './LanguageToggle';

interface AuthLayoutProps {
  icon: IconName;
  title: string;
  description: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** A sign-in step: full-screen on a phone, and a centred card in the console. */
export function AuthLayout({
  icon,
  title,
  description,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const isConsole = useAppSelector(state => state.config.appName === 'console');
  const { isShort } = useTheme();
  const heading = (
    <Stack gap="xs">
      {!isShort && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone="solid" size={56} />
        </View>
      )}
      <Text role="heading" variant="title" color="primary">
        {title}
      </Text>
      <Text color="secondary">{description}</Text>
    </Stack>
  );

  return isConsole ? (
    <Screen hasWash action={<LanguageToggle />} contentStyle={styles.consoleContent}>
      <Card style={styles.consoleCard}>
        {heading}
        {children}
        {footer}
      </Card>
    </Screen>
  ) : (
    <Screen hasWash footer={footer}>
      {heading}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { marginVertical: spacing.sm },
  consoleContent: { alignItems: 'center', justifyContent: 'center' },
  consoleCard: { width: '100%', maxWidth: 460, gap: spacing.lg, padding: spacing.xxl },
});
