import { act, screen, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';

import { fakeApi, renderComponent, services } from '../../dev/testing';
import { useHomeQuery } from '../hooks/useSelectedElder';
import { SessionEffects } from '../navigation/SessionEffects';
import { api } from './generated';
import { RealtimeProvider } from './RealtimeProvider';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const HOME = 'GET /home';
const BACKGROUND_READS = ['GET /me', 'GET /me/dose-reminders', 'GET /me/emergency-cards'];
const PUSH_TOKEN = 'PUT /me/push-token';
const ELDER_IDS = ['elder-1', 'elder-2', 'elder-3'];

function Home() {
  useHomeQuery(true);
  return null;
}

function createMockSocket() {
  const methods = { connect: jest.fn(), disconnect: jest.fn(), off: jest.fn() };
  return Object.assign(new EventEmitter(), { active: true, ...methods });
}

const getSocket = () => io.mock.results.at(-1).value;
const emitSocketEvent = (...args) => act(async () => void getSocket().emit(...args));

beforeEach(() => {
  io.mockClear().mockImplementation(createMockSocket);
  jest.mocked(AppState.addEventListener).mockClear();
  fakeApi.respond(HOME, { elders: ELDER_IDS.map(id => ({ id })) });
  fakeApi.respond('GET /me/emergency-cards', { items: ELDER_IDS.map(elderId => ({ elderId })) });
});

async function launchApp(options = {}) {
  const app = await renderComponent(
    <RealtimeProvider token="token">
      <Home />
      <SessionEffects />
    </RealtimeProvider>,
    options,
  );
  const listRunningRequests = () => [
    ...app.store.dispatch(api.util.getRunningQueriesThunk()),
    ...app.store.dispatch(api.util.getRunningMutationsThunk()),
  ];

  /** Waits until no request is running, and returns those made since the last call. */
  async function drainRequests() {
    await waitFor(() => expect(listRunningRequests()).toHaveLength(0));
    return fakeApi.drainRequests();
  }
  return { ...app, drainRequests, launchRequests: await drainRequests() };
}

async function launchConnectedApp() {
  const app = await launchApp();
  await emitSocketEvent('connect');
  await app.drainRequests();
  return app;
}

async function reconnectNetwork(app) {
  app.setOnline(false);
  app.setOnline(true);
  const requestsBeforeSocket = await app.drainRequests();
  await emitSocketEvent('connect');
  return [requestsBeforeSocket, await app.drainRequests()];
}

describe('at launch', () => {
  it('requests only home before the socket connects', async () => {
    expect((await launchApp()).launchRequests).toEqual([HOME]);
  });

  it('refetches home on connect, and makes each background request once', async () => {
    const { drainRequests } = await launchApp();

    await emitSocketEvent('connect');

    expect(await drainRequests()).toEqual([HOME, ...BACKGROUND_READS, PUSH_TOKEN]);
  });

  it('makes the background requests when the socket cannot connect', async () => {
    const { drainRequests } = await launchApp();

    await emitSocketEvent('connect_error');

    expect(await drainRequests()).toEqual([...BACKGROUND_READS, PUSH_TOKEN]);
  });

  it.each(ELDER_IDS)('caches the emergency card of %s', async elderId => {
    const { store } = await launchConnectedApp();

    const { data } = api.endpoints.getEmergencyCard.select({ elderId })(store.getState());

    expect(data).toEqual({ elderId });
  });

  it('deletes an emergency card that a later list omits', async () => {
    const { store, drainRequests } = await launchConnectedApp();
    fakeApi.respond('GET /me/emergency-cards', { items: [{ elderId: 'elder-1' }] });

    await emitSocketEvent('connect');
    await drainRequests();

    const { data } = api.endpoints.getEmergencyCard.select({ elderId: 'elder-2' })(
      store.getState(),
    );
    expect(data).toBeUndefined();
  });

  it('renews the reminders from the stored times while offline', async () => {
    const times = ['2027-01-11T05:00:00.000Z'];
    fakeApi.tables.doseReminders = [{ elderId: 'elder-1', elderName: 'Malee', times }];
    const { persistor } = await launchConnectedApp();
    screen.unmount();
    await persistor.flush();
    services.notifications.replaceScheduled.mockClear();

    await launchApp({ isOnline: false });

    expect(services.notifications.replaceScheduled).toHaveBeenLastCalledWith([
      expect.objectContaining({ id: `dose-${times[0]}` }),
    ]);
  });
});

describe('when the network returns', () => {
  it('requests home at once and on connect, and each background read once', async () => {
    const app = await launchConnectedApp();

    expect(await reconnectNetwork(app)).toEqual([[HOME], [HOME, ...BACKGROUND_READS]]);
  });

  it('replaces the socket without waiting for its ping timeout', async () => {
    const app = await launchConnectedApp();
    const previousSocket = getSocket();

    await reconnectNetwork(app);

    expect(previousSocket.disconnect).toHaveBeenCalled();
    expect(getSocket()).not.toBe(previousSocket);
  });

  it('registers the push token if that failed before', async () => {
    const restoreEndpoint = fakeApi.disconnect(PUSH_TOKEN);
    const app = await launchConnectedApp();
    restoreEndpoint();

    expect((await reconnectNetwork(app)).flat()).toContain(PUSH_TOKEN);
  });
});

it('requests each read once on foreground', async () => {
  const { drainRequests } = await launchConnectedApp();

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await drainRequests()).toEqual([HOME, ...BACKGROUND_READS]);
});

it('refetches home while a background read is still running', async () => {
  const { emitChange } = await launchConnectedApp();
  fakeApi.delay('GET /me');
  emitChange(['Me']);
  await waitFor(() => expect(fakeApi.drainRequests()).toContain('GET /me'));

  await emitSocketEvent('changed', { tags: ['Bookings'] });

  await waitFor(() => expect(fakeApi.listRequests(HOME)).toHaveLength(1));
});

it('reads only the user when the server refuses the socket', async () => {
  const { drainRequests } = await launchConnectedApp();
  getSocket().active = false;

  await emitSocketEvent('connect_error');

  expect(await drainRequests()).toEqual(['GET /me']);
});
