import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  api,
  useListDoseRemindersQuery,
  useSetDoseRemindersMutation,
  type ElderReminders,
} from '../../../api/generated';
import {
  ListGroup,
  Notice,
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
import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useServerNow';
import { usePhoneServices } from '../../../services';
import { useAppDispatch } from '../../../store/hooks';
import { NoElderState } from '../../Family/ElderGate';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';

/** From Android 12, exact alarms are a setting that expo-notifications cannot read or request. */
const EXACT_ALARM_API_LEVEL = 31;

export function DoseRemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const { formatDateTime } = useFormat();
  const now = useServerNow();
  const { device, haptics } = usePhoneServices();
  const { isOnline } = useConnection();
  const isElder = useCurrentUser().role === 'elder';
  const query = useListDoseRemindersQuery();
  const [setReminders] = useSetDoseRemindersMutation();
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;

  async function changeReminders(elderId: string, isEnabled: boolean): Promise<void> {
    haptics.notifySelection();
    const switchUpdate = dispatch(
      api.util.updateQueryData('listDoseReminders', undefined, ({ items }) => ({
        items: items.map(item => (item.elderId === elderId ? { ...item, isEnabled } : item)),
      })),
    );
    const { error } = await setReminders({ elderId, body: { isEnabled } });
    if (error) {
      switchUpdate.undo();
      toast.showError(getErrorMessage(error));
    }
  }

  function describeReminders({ isEnabled, times }: ElderReminders): string {
    const nextTime = times.find(time => new Date(time) > now);
    return isEnabled && nextTime
      ? t('medication.reminders.next', { time: formatDateTime(nextTime) })
      : t(isEnabled ? 'medication.reminders.on' : 'medication.reminders.off');
  }

  return (
    <Screen title={t('medication.reminders.title')} query={query}>
      <QueryView query={query} isEmpty={({ items }) => items.length === 0} empty={<NoElderState />}>
        {({ items }) => (
          <>
            <Text color="secondary">{t('medication.reminders.intro')}</Text>
            <NotificationPermissionBanner />
            <ListGroup>
              {items.map(item => (
                <SwitchRow
                  key={item.elderId}
                  icon={item.isEnabled ? 'bell' : 'bell-off'}
                  tone={item.isEnabled ? 'primary' : 'neutral'}
                  title={isElder ? t('medication.reminders.ownMedicines') : item.elderName}
                  subtitle={describeReminders(item)}
                  value={item.isEnabled}
                  isDisabled={!isOnline}
                  onChange={isEnabled => changeReminders(item.elderId, isEnabled)}
                />
              ))}
            </ListGroup>
            <OfflineHint />
            {hasExactAlarmSetting && items.some(item => item.isEnabled) && (
              <Notice
                icon="clock"
                title={t('medication.reminders.exactAlarmTitle')}
                message={t('medication.reminders.exactAlarmMessage')}
                action={{
                  label: t('medication.reminders.openSettings'),
                  onPress: device.openSettings,
                }}
              />
            )}
            <Notice tone="neutral" icon="lock" message={t('medication.reminders.privacy')} />
            {!isElder && (
              <Notice
                tone="neutral"
                icon="users"
                message={t('medication.reminders.missedAlerts')}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
