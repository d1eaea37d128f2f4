import { useLanguageSync } from '../hooks/useLanguageSync';
import { useReadExpiry } from '../hooks/useReadExpiry';
import { useReminderSync } from '../screens/Medication/reminders/useReminderSync';
import { usePushNotifications } from '../screens/Notifications/usePushNotifications';

/** Runs the work that lasts as long as a user is signed in on the phone. */
export function SessionEffects(): null {
  useLanguageSync();
  usePushNotifications();
  useReadExpiry();
  useReminderSync();
  return null;
}
