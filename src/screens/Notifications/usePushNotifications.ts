import { useEffect } from 'react';
import { z } from 'zod';

import {
  useMarkNotificationReadMutation,
  useRegisterPushTokenMutation,
  type ScreenName,
} from '../../api/generated';
import { useConnection } from '../../hooks/useConnection';
import { useOpenTarget } from '../../navigation/useOpenTarget';
import { usePhoneServices } from '../../services';

const tapDataSchema = z.object({
  screen: z.custom<ScreenName>(screen => typeof screen === 'string'),
  bookingId: z.string().optional(),
  elderId: z.string().optional(),
  /** Absent from a local reminder. */
  notificationId: z.string().optional(),
});

/** Registers this device for pushes, and opens the screen of each tapped notification. */
export function usePushNotifications(): void {
  const { notifications, pushToken } = usePhoneServices();
  const { isOnline } = useConnection();
  const openTarget = useOpenTarget();
  const [registerToken] = useRegisterPushTokenMutation();
  const [markRead] = useMarkNotificationReadMutation();

  useEffect(() => {
    if (isOnline) {
      void pushToken.getPushToken().then(token => {
        if (token) {
          void registerToken({ body: { token } });
        }
      });
    }
  }, [isOnline, pushToken, registerToken]);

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
