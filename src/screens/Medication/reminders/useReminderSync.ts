import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import { useToast } from '../../../components';
import { useBackgroundRead } from '../../../hooks/useBackgroundRead';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useFormat } from '../../../hooks/useFormat';
import { usePhoneServices } from '../../../services';
import { useAppSelector } from '../../../store/hooks';
import { planReminders } from './planReminders';

/**
 * Makes the phone's scheduled reminders match the server's dose times: at launch, on foreground,
 * and when the times, the language or the clock change. Sign-out clears them with the other data.
 */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const toast = useToast();
  const { role } = useCurrentUser();
  const { notifications } = usePhoneServices();
  const clockOffsetMs = useAppSelector(state => state.serverClock.offsetMs);
  const { skip } = useBackgroundRead();
  const { listDoseReminders } = api.endpoints;
  listDoseReminders.useQuerySubscription(undefined, { skip: skip || role === 'carer' });
  // The stored times are read while the request is skipped too, so reminders are renewed offline.
  const { currentData } = listDoseReminders.useQueryState();

  function reconcileReminders(): void {
    if (!currentData) {
      return;
    }
    const reminders = planReminders(currentData.items, {
      now: new Date(Date.now() + clockOffsetMs),
      clockOffsetMs,
      isOwnAccount: role === 'elder',
      t,
      formatTime,
    });
    notifications.replaceScheduled(reminders).catch(async () => {
      // iOS can refuse to schedule without the permission, which a banner already asks for.
      if ((await notifications.getPermission()) === 'granted') {
        toast.showError(t('medication.reminders.scheduleFailed'));
      }
    });
  }

  const handleChange = useEffectEvent(reconcileReminders);
  useEffect(() => handleChange(), [currentData, clockOffsetMs, formatTime]);
  useForegroundEffect(reconcileReminders);
}
