import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeApi, renderComponent, services } from '../../../../dev/testing';
import { languageSelected } from '../../../store/preferencesSlice';
import { useReminderSync } from './useReminderSync';

const NOON = '2027-01-11T05:00:00.000Z';
const EVENING = '2027-01-11T11:00:00.000Z';

function ReminderSync() {
  useReminderSync();
  return null;
}

function setTimes(times: string[]) {
  fakeApi.tables.doseReminders = [
    { elderId: 'elder-1', elderName: 'Malee', isEnabled: true, times },
  ];
}

function waitForScheduled(expected: object[]) {
  return waitFor(() =>
    expect(services.notifications.replaceScheduled.mock.lastCall?.[0]).toMatchObject(expected),
  );
}

async function renderScheduled() {
  setTimes([NOON]);
  const app = await renderComponent(<ReminderSync />);
  await waitForScheduled([{ id: `dose-${NOON}` }]);
  return app;
}

describe('useReminderSync', () => {
  it('replaces the reminders after a change on another phone', async () => {
    const { emitChange } = await renderScheduled();

    setTimes([EVENING]);
    emitChange(['Doses']);

    await waitForScheduled([{ id: `dose-${EVENING}` }]);
  });

  it('rewrites the reminders in a new language', async () => {
    const { store } = await renderScheduled();

    act(() => void store.dispatch(languageSelected('th')));

    await waitForScheduled([{ title: expect.stringContaining('ถึงเวลากินยา') }]);
  });

  it('schedules again on foreground', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await renderScheduled();
    services.notifications.replaceScheduled.mockClear();

    act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    await waitForScheduled([{ id: `dose-${NOON}` }]);
  });

  it('leaves the scheduled reminders alone while it has no list', async () => {
    fakeApi.disconnect('GET /me/dose-reminders');

    await renderComponent(<ReminderSync />);
    await waitFor(() => expect(fakeApi.listRequests('GET /me/dose-reminders')).not.toEqual([]));

    expect(services.notifications.replaceScheduled).not.toHaveBeenCalled();
  });

  it('says so when the phone refuses the reminders', async () => {
    services.notifications.replaceScheduled.mockRejectedValue(new Error('Scheduling failed'));

    await renderComponent(<ReminderSync />);

    expect(await screen.findByText(/We couldn’t set your dose reminders/)).toBeOnTheScreen();
  });
});
