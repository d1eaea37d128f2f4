import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListGroup, ListRow, Screen, Text } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSignOut } from '../../../hooks/useSignOut';
import { AccountCard } from './AccountCard';
import { DisplayGroup } from './DisplayGroup';

export function SettingsMenuScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const { signOut, isSigningOut } = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  async function confirmSignOut(): Promise<void> {
    await signOut();
    setIsConfirmingSignOut(false);
  }

  return (
    <Screen title={t('settings.title')}>
      <AccountCard />
      <DisplayGroup />
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="bell"
          tone="orange"
          title={t('settings.notifications.title')}
          subtitle={t('settings.notifications.summary')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        {role !== 'carer' && (
          <ListRow
            icon="users"
            tone="teal"
            title={t('settings.linkedAccounts')}
            onPress={() => navigation.navigate('LinkedAccounts')}
          />
        )}
        <ListRow
          icon="shield"
          tone="success"
          title={t('settings.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t('settings.signOut.label')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          icon="trash-2"
          isDestructive
          title={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <Text variant="caption" color="secondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        icon="log-out"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.label')}
        isLoading={isSigningOut}
        requiresConnection
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
