import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  useGetNotificationSettingsQuery,
  useSetCategoryMutedMutation,
  type MutableNotificationCategory,
} from '../../../api/generated';
import {
  ListGroup,
  OfflineHint,
  QueryView,
  Screen,
  SwitchRow,
  Text,
  useToast,
} from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store/hooks';
import { CATEGORY_STYLES } from '../../Notifications/categoryStyles';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';

const FAMILY_CATEGORIES = ['bookings', 'job_status', 'payments', 'doses', 'family'] as const;
const CARER_CATEGORIES = ['bookings', 'doses'] as const;

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { haptics } = useServices();
  const { isOnline } = useConnection();
  const isCarer = useCurrentUser().role === 'carer';
  const query = useGetNotificationSettingsQuery();
  const [setCategoryMuted] = useSetCategoryMutedMutation();

  async function changeCategory(
    category: MutableNotificationCategory,
    isMuted: boolean,
  ): Promise<void> {
    haptics.notifySelection();
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getNotificationSettings', undefined, ({ mutedCategories }) => {
        const otherCategories = mutedCategories.filter(muted => muted !== category);
        return { mutedCategories: isMuted ? [...otherCategories, category] : otherCategories };
      }),
    );
    const { error } = await setCategoryMuted({ category, body: { isMuted } });
    if (error) {
      optimisticUpdate.undo();
      toast.showError(getErrorMessage(error));
    }
  }

  return (
    <Screen title={t('settings.notifications.title')} query={query}>
      <NotificationPermissionBanner />
      <QueryView query={query}>
        {({ mutedCategories }) => (
          <>
            <OfflineHint />
            <ListGroup>
              {(isCarer ? CARER_CATEGORIES : FAMILY_CATEGORIES).map(category => {
                const labelKey = isCarer && category === 'bookings' ? 'carerBookings' : category;
                return (
                  <SwitchRow
                    key={category}
                    {...CATEGORY_STYLES[category]}
                    title={t(`settings.notifications.${labelKey}`)}
                    subtitle={t(`settings.notifications.${labelKey}Description`)}
                    value={!mutedCategories.includes(category)}
                    isDisabled={!isOnline}
                    onChange={isEnabled => changeCategory(category, !isEnabled)}
                  />
                );
              })}
            </ListGroup>
            <Text variant="caption" color="secondary">
              {t('settings.notifications.urgentNote')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
