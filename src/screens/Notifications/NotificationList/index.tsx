import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  type Notification,
} from '../../../api/generated';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SectionHeader,
  SegmentedControl,
  Stack,
  useToast,
} from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useOpenTarget } from '../../../navigation/useOpenTarget';
import { useAppSelector } from '../../../store/hooks';
import { toThaiDate } from '../../../utils/thaiTime';
import { NotificationPermissionBanner } from '../NotificationPermissionBanner';
import { NotificationCard } from './NotificationCard';

const FILTERS = ['all', 'unread'] as const;

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormat();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const openTarget = useOpenTarget();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const language = useAppSelector(state => state.preferences.language);
  const query = usePagedQuery(api.endpoints.listNotifications, { filter, language });
  const hasUnread = Boolean(useGetUnreadCountQuery().currentData?.unreadCount);
  const [markRead] = useMarkNotificationReadMutation();
  const [markAllRead, { isLoading: isMarkingAll }] = useMarkAllNotificationsReadMutation();

  const openNotification = useCallback(
    ({ id, isRead, target }: Notification): void => {
      if (!isRead) {
        void markRead({ notificationId: id });
      }
      if (target.screen !== 'notifications') {
        openTarget(target);
      }
    },
    [markRead, openTarget],
  );

  async function markAllAsRead(): Promise<void> {
    const { error } = await markAllRead();
    if (error) {
      toast.showError(getErrorMessage(error));
    } else {
      toast.showSuccess(t('notifications.markedAllRead'));
    }
  }

  function renderNotification(notification: Notification, index: number): ReactElement {
    const date = toThaiDate(notification.createdAt);
    const previousNotification = query.items[index - 1];
    const isFirstOfDay =
      !previousNotification || toThaiDate(previousNotification.createdAt) !== date;
    return (
      <Stack gap="sm">
        {isFirstOfDay && <SectionHeader title={formatRelativeDay(date)} />}
        <NotificationCard
          notification={notification}
          time={formatTime(notification.createdAt)}
          onPress={openNotification}
        />
      </Stack>
    );
  }

  return (
    <Screen title={t('notifications.title')} query={query} isScrollable={false}>
      <PagedList
        query={query}
        getKey={notification => notification.id}
        renderItem={renderNotification}
        header={
          <>
            <NotificationPermissionBanner />
            <SegmentedControl
              label={t('notifications.filterLabel')}
              options={FILTERS.map(value => ({ value, label: t(`notifications.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
            {hasUnread && query.items.length > 0 && (
              <Button
                label={t('notifications.markAllRead')}
                icon="check"
                variant="text"
                size="compact"
                isLoading={isMarkingAll}
                requiresConnection
                onPress={markAllAsRead}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration={filter === 'all' ? 'bell' : 'done'}
            title={t(`notifications.empty.${filter}Title`)}
            message={t(`notifications.empty.${filter}Message`)}
          />
        }
      />
    </Screen>
  );
}
