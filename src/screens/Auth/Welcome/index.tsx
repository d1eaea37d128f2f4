import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { WelcomeIllustration } from '../../../assets/WelcomeIllustration';
import { Button, Icon, Screen, Text } from '../../../components';
import type { AuthScreenProps } from '../../../navigation/types';
import { colors, spacing, useTheme } from '../../../theme';
import { LanguageToggle } from '../LanguageToggle';
import { SessionExpiredNotice } from '../SessionExpiredNotice';

/** The height of everything but the illustration, at the standard text size. */
const TEXT_AND_CONTROLS_HEIGHT = 400;
const MIN_ILLUSTRATION_WIDTH = 160;

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { isStacked, isNarrow } = useTheme();
  const availableSize = Math.min(width - 2 * spacing.screen, height - TEXT_AND_CONTROLS_HEIGHT);
  const illustrationWidth = Math.max(isStacked ? 0 : availableSize, MIN_ILLUSTRATION_WIDTH);

  return (
    <Screen
      hasWash
      header={
        <View style={styles.language}>
          <LanguageToggle />
        </View>
      }
      footer={
        <>
          <Button
            label={t('auth.welcome.start')}
            trailing={!isNarrow && <Icon name="arrow-right" color={colors.inverse} />}
            onPress={() => navigation.navigate('PhoneEntry')}
          />
          <Text variant="caption" color="secondary" align="center">
            {t('auth.welcome.noPassword')}
          </Text>
        </>
      }
    >
      <SessionExpiredNotice />
      <View style={styles.hero}>
        <WelcomeIllustration width={illustrationWidth} />
        <Text role="heading" variant="display" color="primary" align="center">
          {t('common.appName')}
        </Text>
        <Text variant="section" weight="medium" align="center" maxScale={1.6}>
          {t('auth.welcome.tagline')}
        </Text>
        <Text color="secondary" align="center" style={styles.description}>
          {t('auth.welcome.description')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  description: { marginTop: spacing.xs, maxWidth: 320 },
});
