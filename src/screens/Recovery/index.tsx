import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Screen, StatusDisc } from '../../components';

interface RecoveryScreenProps {
  onRestart: () => void;
}

export function RecoveryScreen({ onRestart }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      hasWash
      contentStyle={styles.content}
      footer={
        <Button label={t('navigation.recovery.restart')} icon="refresh-cw" onPress={onRestart} />
      }
    >
      <StatusDisc
        icon="alert-triangle"
        tone="warning"
        title={t('navigation.recovery.title')}
        message={t('navigation.recovery.message')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
