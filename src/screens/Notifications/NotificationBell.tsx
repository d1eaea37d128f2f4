import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUnreadCountQuery } from '../../api/generated';
import { IconButton } from '../../components';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData } = useGetUnreadCountQuery();

  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badgeCount={currentData?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
