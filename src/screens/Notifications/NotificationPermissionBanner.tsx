import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { usePhoneServices } from '../../services';

interface NotificationPermissionBannerProps {
  onGranted?: () => void;
}

/** Asks for the notification permission with a reason, or leads to the system settings. */
export function NotificationPermissionBanner({
  onGranted,
}: NotificationPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { device, notifications } = usePhoneServices();
  const { state, requestPermission } = usePermission(notifications);

  async function allowNotifications(): Promise<void> {
    if ((await requestPermission()) === 'granted') {
      onGranted?.();
    }
  }

  if (state === undefined || state === 'granted') {
    return null;
  }
  // Android 13 reports `denied` before it has ever asked.
  return state !== 'blocked' ? (
    <Notice
      icon="bell"
      title={t('notifications.permission.askTitle')}
      message={t('notifications.permission.askMessage')}
      action={{ label: t('notifications.permission.allow'), onPress: allowNotifications }}
    />
  ) : (
    <Notice
      tone="warning"
      icon="bell-off"
      title={t('notifications.permission.blockedTitle')}
      message={t('notifications.permission.blockedMessage')}
      action={{ label: t('notifications.permission.openSettings'), onPress: device.openSettings }}
    />
  );
}
