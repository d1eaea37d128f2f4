import { useEffect, useRef } from 'react';
import { z } from 'zod';

import {
  useMarkNotificationReadMutation,
  useRegisterPushTokenMutation,
  type ScreenName,
} from '../../api/generated';
import { useBackgroundRead } from '../../hooks/useBackgroundRead';
import { useOpenTarget } from '../../navigation/useOpenTarget';
import { usePhoneServices } from '../../services';

const tapDataSchema = z.object({
  screen: z.custom<ScreenName>(screen => typeof screen === 'string'),
  bookingId: z.string().optional(),
  elderId: z.string().optional(),
  /** Absent from a local reminder. */
  notificationId: z.string().optional(),
});

/** Sends the device's token at launch, and after a reconnect if the server lacks it. */
function usePushTokenRegistration(): void {
  const { pushToken } = usePhoneServices();
  const { skip } = useBackgroundRead();
  const [registerToken] = useRegisterPushTokenMutation();
  const registeredToken = useRef<string>(null);

  useEffect(() => {
    async function registerNewToken(): Promise<void> {
      const token = await pushToken.getPushToken();
      if (token && token !== registeredToken.current) {
        const { error } = await registerToken({ body: { token } });
        registeredToken.current = error ? null : token;
      }
    }
    if (!skip) {
      void registerNewToken();
    }
  }, [pushToken, registerToken, skip]);
}

/** Registers this device for pushes, and opens the screen of each tapped notification. */
export function usePushNotifications(): void {
  const { notifications } = usePhoneServices();
  const openTarget = useOpenTarget();
  const [markRead] = useMarkNotificationReadMutation();
  usePushTokenRegistration();

  useEffect(
    () =>
      notifications.subscribeToTaps(data => {
        const { notificationId, ...target } = tapDataSchema.safeParse(data).data ?? {
          screen: 'notifications',
        };
        openTarget(target);
        if (notificationId) {
          void markRead({ notificationId });
        }
      }),
    [markRead, notifications, openTarget],
  );
}
