import { fakeApi, openStore } from '../../dev/testing';
import { getErrorCode } from './errors';
import { api } from './generated';

afterEach(() => jest.restoreAllMocks());

it("measures the server clock's offset from a response", async () => {
  fakeApi.now = new Date(Date.now() + 3_600_000);
  const { store } = await openStore();

  await store.dispatch(api.endpoints.getUnreadCount.initiate());

  expect(store.getState().serverClock.offsetMs / 3_600_000).toBeCloseTo(1);
});

it("reports a timeout although Expo's fetch rejects with a generic error", async () => {
  const { store } = await openStore();
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15_000);
    throw new Error('fetch failed: canceled');
  });

  const { error } = await store.dispatch(api.endpoints.getUnreadCount.initiate());

  expect(getErrorCode(error)).toBe('timeout');
});

it("reports a proxy's error page as an unknown error", async () => {
  const { store } = await openStore();
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('<h1>Bad gateway</h1>', { status: 502 }));

  const { error } = await store.dispatch(api.endpoints.getUnreadCount.initiate());

  expect(getErrorCode(error)).toBe('unknown');
});
