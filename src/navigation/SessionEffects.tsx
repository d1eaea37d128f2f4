import type { ReactElement } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useReadExpiry } from '../hooks/useReadExpiry';
import { FamilyEmergencyCardsPrefetch } from '../screens/Emergency/EmergencyCardPrefetch';
import { useReminderSync } from '../screens/Medication/reminders/useReminderSync';
import { usePushNotifications } from '../screens/Notifications/usePushNotifications';

/** Runs the work that lasts as long as a user is signed in on the phone. */
export function SessionEffects(): ReactElement | null {
  const { role } = useCurrentUser();
  useLanguageSync();
  usePushNotifications();
  useReadExpiry();
  useReminderSync();
  return role === 'carer' ? null : <FamilyEmergencyCardsPrefetch />;
}
