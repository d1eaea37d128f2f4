import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUnreadCountQuery } from '../../api/generated';
import { IconButton } from '../../components';

interface NotificationBellProps {
  /** Pass it when the screen's own read carries the count, which saves a request. */
  unreadCount?: number;
}

export function NotificationBell({ unreadCount }: NotificationBellProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData } = useGetUnreadCountQuery(undefined, { skip: unreadCount !== undefined });

  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badgeCount={unreadCount ?? currentData?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
