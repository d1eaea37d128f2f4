import * as Notifications from 'expo-notifications';

import { createNotificationService, pushToken } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function createReminder(id: string, offsetMs = 60_000) {
  return { id, at: new Date(Date.now() + offsetMs), title: 'Medicine time', body: '', data: {} };
}

function trackScheduledIds() {
  const ids = new Set();
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => ids.clear());
  library.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
    ids.add(identifier),
  );
  return ids;
}

it.each([
  [
    'iOS before asking',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['Android 13 before asking', { status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  ['Android switched off', { status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('maps the permission of %s', async (_name, response, expectedState) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationService().getPermission()).toBe(expectedState);
});

it('keeps only the later of two concurrent schedules', async () => {
  const scheduledIds = trackScheduledIds();
  const service = createNotificationService();

  await Promise.all([
    service.replaceScheduled([createReminder('old-1'), createReminder('old-2')]),
    service.replaceScheduled([createReminder('new')]),
  ]);

  expect([...scheduledIds]).toEqual(['new']);
});

it.each([-1, 900])('omits a reminder that is due in %d ms', async offsetMs => {
  const scheduledIds = trackScheduledIds();

  await createNotificationService().replaceScheduled([
    createReminder('due', offsetMs),
    createReminder('next'),
  ]);

  expect([...scheduledIds]).toEqual(['next']);
});

it('delivers the launching notification only once', () => {
  const data = { screen: 'medication' };
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const service = createNotificationService();
  const listener = jest.fn();

  service.subscribeToTaps(listener);
  service.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});

it('has no push token in a build without push credentials', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await pushToken.getPushToken()).toBeNull();
});
