import type {
  NotificationService,
  Permission,
  PermissionState,
  PhoneServices,
} from '../../src/services';
import { browserServices } from '../../src/services/browser';
import { createCipher } from '../../src/services/expo/cipher';
import { location } from '../../src/services/expo/location';
import { FakePhotoCamera } from './FakePhotoCamera';
import { FakeQrScanner } from './FakeQrScanner';
import { FakeTimePicker } from './FakeTimePicker';
import { fakePushToken } from './pushToken';

/** The state is the localStorage item `dev.permission.<name>`, and `granted` without one. */
function createFakePermission(name: string): Permission {
  const storageKey = `dev.permission.${name}`;
  const getPermission = async (): Promise<PermissionState> =>
    (localStorage.getItem(storageKey) ?? 'granted') as PermissionState;
  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') {
        localStorage.setItem(storageKey, 'granted');
      }
      return getPermission();
    },
  };
}

/**
 * Scheduled notifications are written to the localStorage item `dev.scheduledNotifications`. A tap
 * is a `dev.notificationTap` window event, or the item `dev.launchNotification` for a cold start.
 */
const fakeNotifications: NotificationService = {
  ...createFakePermission('notifications'),
  subscribeToTaps(listener) {
    const launchData = localStorage.getItem('dev.launchNotification');
    if (launchData) {
      localStorage.removeItem('dev.launchNotification');
      listener(JSON.parse(launchData));
    }
    const handleTap = (event: Event): void => listener((event as CustomEvent).detail);
    window.addEventListener('dev.notificationTap', handleTap);
    return () => window.removeEventListener('dev.notificationTap', handleTap);
  },
  replaceScheduled: async notifications =>
    localStorage.setItem('dev.scheduledNotifications', JSON.stringify(notifications)),
  clearAll: async () => localStorage.removeItem('dev.scheduledNotifications'),
};

/** The phone app's services in a browser: the browser's own, and a fake for each one it lacks. */
export function createBrowserPhoneServices(): PhoneServices {
  return {
    ...browserServices,
    cipher: createCipher(browserServices.secureStorage),
    device: { openSettings: async () => undefined, clearCachedFiles: async () => undefined },
    location,
    camera: createFakePermission('camera'),
    notifications: fakeNotifications,
    pushToken: fakePushToken,
    PhotoCamera: FakePhotoCamera,
    QrScanner: FakeQrScanner,
    TimePicker: FakeTimePicker,
  };
}
