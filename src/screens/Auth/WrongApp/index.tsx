import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useSignOut } from '../../../hooks/useSignOut';
import { useAppSelector } from '../../../store/hooks';
import { AuthLayout } from '../AuthLayout';

/** Shown to staff in the phone app, and to everyone else in the console. */
export function WrongAppScreen(): ReactElement {
  const { t } = useTranslation();
  const appName = useAppSelector(state => state.config.appName);
  const { signOut, isSigningOut } = useSignOut();

  return (
    <AuthLayout
      icon="lock"
      title={t(`auth.wrongApp.${appName}Title`)}
      description={t(`auth.wrongApp.${appName}Message`)}
      footer={
        <Button
          label={t('auth.useAnotherNumber')}
          isLoading={isSigningOut}
          requiresConnection
          onPress={signOut}
        />
      }
    />
  );
}
