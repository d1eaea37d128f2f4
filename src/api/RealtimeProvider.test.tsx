import { act, waitFor } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { fakeApi, renderComponent } from '../../dev/testing';
import { useHomeQuery } from '../hooks/useSelectedElder';
import { SessionEffects } from '../navigation/SessionEffects';
import { api } from './generated';
import { RealtimeProvider } from './RealtimeProvider';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const BACKGROUND_READS = ['GET /me', 'GET /me/dose-reminders'];

function Home() {
  useHomeQuery(true);
  return null;
}

const countRequests = route => fakeApi.listRequests(route).length;

async function launchApp() {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
    off: jest.fn(),
  });
  io.mockReturnValue(socket);
  const { store } = await renderComponent(
    <RealtimeProvider token="token">
      <Home />
      <SessionEffects />
    </RealtimeProvider>,
  );
  const waitForReads = () =>
    waitFor(() => expect(store.dispatch(api.util.getRunningQueriesThunk())).toHaveLength(0));
  await waitForReads();

  return {
    async emitSocketEvent(name) {
      await act(async () => void socket.emit(name));
      await waitForReads();
    },
  };
}

it('requests only home before the socket connects', async () => {
  await launchApp();

  expect(['GET /home', ...BACKGROUND_READS].map(countRequests)).toEqual([1, 0, 0]);
});

it('refetches home when the socket connects, for the events that it missed', async () => {
  const { emitSocketEvent } = await launchApp();

  await emitSocketEvent('connect');

  expect(countRequests('GET /home')).toBe(2);
});

it.each(['connect', 'connect_error'])('requests each background read once after %s', async name => {
  const { emitSocketEvent } = await launchApp();

  await emitSocketEvent(name);

  expect(BACKGROUND_READS.map(countRequests)).toEqual([1, 1]);
});
