import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createNotification } from '../../../dev/fake-api/handlers/notifications';
import { fakeApi, renderComponent, renderScreen, services } from '../../../dev/testing';
import { RoleNavigator } from '../../navigation/RoleNavigator';
import { SessionEffects } from '../../navigation/SessionEffects';
import { NotificationBell } from './NotificationBell';

function setNotifications(...titles: string[]) {
  fakeApi.tables.notifications = titles.map(title => createNotification({ title }));
}

async function loadNextPage(expectedTitle: string) {
  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached');
  await screen.findByText(expectedTitle);
}

describe('list', () => {
  it('says what will appear when it is empty', async () => {
    await renderScreen('Notifications');

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  it('groups notifications by Thai date', async () => {
    fakeApi.tables.notifications = [
      createNotification({ title: 'After midnight', createdAt: '2027-01-10T17:30:00.000Z' }),
      createNotification({ title: 'Before midnight', createdAt: '2027-01-10T16:30:00.000Z' }),
    ];

    await renderScreen('Notifications');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it("opens an item's screen and marks it as read", async () => {
    setNotifications('Arrived');
    const app = await renderScreen('Notifications');

    fireEvent.press(await screen.findByRole('button', { name: /^Unread, Arrived/ }));

    expect(app.getCurrentRoute().name).toBe('Settings');
    await waitFor(() => expect(fakeApi.tables.notifications[0].isRead).toBe(true));
  });

  it('empties the unread filter after marking all as read', async () => {
    setNotifications('First', 'Second');
    await renderScreen('Notifications');
    fireEvent.press(screen.getByRole('radio', { name: 'Unread' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('loses no item between pages when a new one arrives', async () => {
    setNotifications('C', 'B', 'A');
    const app = await renderScreen('Notifications');
    await screen.findByText('C');
    await loadNextPage('A');

    setNotifications('D', 'C', 'B', 'A');
    await app.emitChange(['Notifications']);

    await waitFor(() =>
      expect(screen.getAllByText(/^[A-D]$/).map(text => text.props.children)).toEqual([...'DCBA']),
    );
  });

  it('recovers from an unreachable server on retry', async () => {
    setNotifications('Arrived');
    const reconnect = fakeApi.disconnect('GET /notifications');
    await renderScreen('Notifications');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    reconnect();

    fireEvent.press(retryButton);

    expect(await screen.findByText('Arrived')).toBeOnTheScreen();
  });
});

describe('bell', () => {
  it('announces the unread count', async () => {
    setNotifications('First', 'Second');

    await renderComponent(<NotificationBell />);

    expect(await screen.findByRole('button', { name: 'Notifications, 2 new' })).toBeOnTheScreen();
  });
});

describe('permission banner', () => {
  it('disappears once the permission is granted', async () => {
    services.notifications.getPermission.mockResolvedValue('denied');
    await renderScreen('Notifications');

    fireEvent.press(await screen.findByText('Allow notifications'));

    await waitFor(() => expect(screen.queryByText('Allow notifications')).toBeNull());
  });

  it('leads to the system settings after a refusal', async () => {
    services.notifications.getPermission.mockResolvedValue('blocked');
    await renderScreen('Notifications');

    fireEvent.press(await screen.findByText('Open phone settings'));

    expect(services.device.openSettings).toHaveBeenCalled();
  });
});

describe('pushes', () => {
  function renderSession() {
    return renderComponent(
      <>
        <RoleNavigator role="relative" />
        <SessionEffects />
      </>,
    );
  }

  async function tapNotification(data: unknown) {
    await act(async () => services.notifications.subscribeToTaps.mock.lastCall[0](data));
  }

  it('registers the device token', async () => {
    await renderSession();

    await waitFor(() =>
      expect(fakeApi.listRequests('PUT /me/push-token')[0].body).toEqual({ token: 'push-token' }),
    );
  });

  it('opens the screen of the push that launched the app', async () => {
    services.notifications.subscribeToTaps.mockImplementationOnce(listener => {
      listener({ screen: 'settings' });
      return () => undefined;
    });

    const app = await renderSession();

    expect(app.getCurrentRoute().name).toBe('Settings');
  });

  it('selects the elder whom a tapped push concerns', async () => {
    const app = await renderSession();

    await tapNotification({ screen: 'settings', elderId: 'elder-2' });

    expect(app.store.getState().preferences.selectedElderId).toBe('elder-2');
  });

  it('opens the list for a push without a target', async () => {
    const app = await renderSession();

    await tapNotification(null);

    expect(app.getCurrentRoute().name).toBe('Notifications');
  });
});
