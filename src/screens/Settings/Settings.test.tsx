import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi, renderComponent, renderScreen } from '../../../dev/testing';
import { SessionEffects } from '../../navigation/SessionEffects';
import { languageSelected } from '../../store/preferencesSlice';

function pressLastButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

async function submitName(name: string) {
  await renderScreen('Settings');
  pressLastButton('Change your name');
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  pressLastButton('Save');
}

describe('name', () => {
  it('shows the saved name', async () => {
    await submitName('Fon');

    expect(await screen.findByText('Fon')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    fakeApi.disconnect('PATCH /me');

    await submitName('Fon');

    await screen.findByText(/We can’t reach Klaijai/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Fon');
  });

  it('is read-only for a carer', async () => {
    await renderScreen('Settings', { role: 'carer' });

    expect(screen.getByText(/Contact our staff to change it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change your name' })).toBeNull();
  });
});

describe('display', () => {
  it('switches the interface to Thai', async () => {
    await renderScreen('Settings');
    pressLastButton(/^Language/);

    fireEvent.press(screen.getByRole('radio', { name: 'ไทย' }));

    expect(await screen.findByText('การแสดงผล', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('sends a language chosen offline to the server after reconnecting', async () => {
    const app = await renderComponent(<SessionEffects />, { isOnline: false });
    await act(async () => app.store.dispatch(languageSelected('th')));

    await app.setOnline(true);

    await waitFor(() => expect(fakeApi.tables.user.language).toBe('th'));
  });

  it('doubles the text at the largest size', async () => {
    await renderScreen('Settings');
    pressLastButton(/^Text size/);

    fireEvent.press(screen.getByRole('radio', { name: 'Largest' }));

    expect(screen.getByText('Done')).toHaveStyle({ fontSize: 32 });
  });

  it('uses the elder text scale for an elder', async () => {
    await renderScreen('Settings', { role: 'elder' });

    expect(screen.getByText('Language')).toHaveStyle({ fontSize: 20 });
  });
});

describe('notification toggles', () => {
  it('mutes a category on the server', async () => {
    await renderScreen('NotificationSettings');

    fireEvent.press(await screen.findByRole('switch', { name: 'Payments' }));

    await waitFor(() =>
      expect(fakeApi.tables.notificationSettings.mutedCategories).toEqual(['payments']),
    );
  });

  it('switches back when saving fails', async () => {
    fakeApi.disconnect('PUT /me/notification-settings/:category');
    await renderScreen('NotificationSettings');

    fireEvent.press(await screen.findByRole('switch', { name: 'Payments' }));

    await screen.findByText(/We can’t reach Klaijai/);
    expect(screen.getByRole('switch', { name: 'Payments' })).toBeChecked();
  });

  it('is disabled, with the reason, while offline', async () => {
    await renderScreen('NotificationSettings', { isOnline: false });

    expect(await screen.findByRole('switch', { name: 'Payments' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to do this')).toBeOnTheScreen();
  });
});

describe('sign out', () => {
  async function confirmSignOut() {
    const app = await renderScreen('Settings');
    pressLastButton('Sign out');
    pressLastButton('Sign out');
    return app;
  }

  it('ends the session after confirmation', async () => {
    const { store } = await confirmSignOut();

    await waitFor(() => expect(store.getState().session.token).toBeNull());
    expect(fakeApi.listRequests('POST /auth/signout')).toHaveLength(1);
  });

  it('stays signed in when the server could not stop the pushes', async () => {
    fakeApi.disconnect('POST /auth/signout');

    const { store } = await confirmSignOut();

    await screen.findByText(/We can’t reach Klaijai/);
    expect(store.getState().session.token).toBe('token');
  });
});
