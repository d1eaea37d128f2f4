import { useContext, type ReactElement } from 'react';

import { SocketSettledContext } from '../api/RealtimeProvider';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useReadExpiry } from '../hooks/useReadExpiry';
import { FamilyEmergencyCardsPrefetch } from '../screens/Emergency/EmergencyCardPrefetch';
import { useReminderSync } from '../screens/Medication/reminders/useReminderSync';
import { usePushNotifications } from '../screens/Notifications/usePushNotifications';

function BackgroundReads(): ReactElement | null {
  const { role } = useCurrentUser();
  useReminderSync();
  return role === 'carer' ? null : <FamilyEmergencyCardsPrefetch />;
}

/** Runs the work that lasts as long as a user is signed in on the phone. */
export function SessionEffects(): ReactElement | null {
  useLanguageSync();
  usePushNotifications();
  useReadExpiry();
  return useContext(SocketSettledContext) ? <BackgroundReads /> : null;
}
