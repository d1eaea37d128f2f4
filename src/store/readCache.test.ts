import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createUser } from '../../dev/fake-api/handlers/account';
import { fakeApi, openStore, services } from '../../dev/testing';
import { api } from '../api/generated';
import { MAX_STORED_BYTES, selectReadsToStore } from './readCache';
import { dropElderReads, dropExpiredReads } from './readCacheThunks';
import { READ_CACHE_KEY, READ_CACHE_VERSION } from './rootReducer';
import { signedIn, signedOut } from './sessionSlice';

const PROFILE = { name: 'Malee', offlineExpiresAt: '2027-01-11T07:00:00.000Z' };

async function fetchProfile(store, elderId = 'elder-1') {
  const request = store.dispatch(api.endpoints.getElder.initiate({ elderId }));
  await request;
  request.unsubscribe();
}

function selectProfile(store, elderId = 'elder-1') {
  return api.endpoints.getElder.select({ elderId })(store.getState()).data;
}

async function openStoreWithProfile() {
  fakeApi.respond('GET /elders/:elderId', PROFILE);
  const persistedStore = await openStore();
  persistedStore.store.dispatch(signedIn({ token: 'token', user: createUser() }));
  await fetchProfile(persistedStore.store);
  return persistedStore;
}

async function restartApp({ persistor }) {
  await persistor.flush();
  return (await openStore()).store;
}

describe('after a restart', () => {
  it('has the session and the last read', async () => {
    const store = await restartApp(await openStoreWithProfile());

    expect(store.getState().session.user).toEqual(createUser());
    expect(selectProfile(store)).toEqual(PROFILE);
  });

  it('has a read that was invalidated while unused', async () => {
    const app = await openStoreWithProfile();

    app.store.dispatch(api.util.invalidateTags(['Elders']));

    expect(selectProfile(await restartApp(app))).toEqual(PROFILE);
  });

  it('has a read whose refetch failed', async () => {
    const app = await openStoreWithProfile();
    fakeApi.disconnect('GET /elders/:elderId');

    await fetchProfile(app.store);

    expect(selectProfile(await restartApp(app))).toEqual(PROFILE);
  });

  it('lacks a read that the server refused', async () => {
    const app = await openStoreWithProfile();
    fakeApi.fail('GET /elders/:elderId', 403, { code: 'forbidden' });

    await fetchProfile(app.store);

    expect(selectProfile(await restartApp(app))).toBeUndefined();
  });

  it('lacks the reads of another cache version', async () => {
    const app = await openStoreWithProfile();
    await app.persistor.flush();
    const stored = JSON.parse(
      await services.cipher.decrypt(await AsyncStorage.getItem(READ_CACHE_KEY)),
    );
    stored._persist = JSON.stringify({ version: READ_CACHE_VERSION - 1 });

    await AsyncStorage.setItem(
      READ_CACHE_KEY,
      await services.cipher.encrypt(JSON.stringify(stored)),
    );

    expect(selectProfile(await restartApp(app))).toBeUndefined();
  });

  it('has a read that version 1.0.0 stored', async () => {
    const read = {
      status: 'fulfilled',
      endpointName: 'getElder',
      requestId: 'request-1',
      originalArgs: { elderId: 'elder-1' },
      startedTimeStamp: 1,
      fulfilledTimeStamp: 2,
      data: PROFILE,
    };
    const stored = {
      queries: JSON.stringify({ 'getElder({"elderId":"elder-1"})': read }),
      _persist: '{"version":1,"rehydrated":true}',
    };

    await AsyncStorage.setItem(
      'phone.reads',
      await services.cipher.encrypt(JSON.stringify(stored)),
    );

    expect(selectProfile((await openStore()).store)).toEqual(PROFILE);
  });

  it('stays signed in when the reads cannot be decrypted', async () => {
    const app = await openStoreWithProfile();
    services.cipher.decrypt = () => Promise.reject(new Error('Wrong key'));

    const store = await restartApp(app);

    expect(store.getState().session.token).toBe('token');
  });
});

describe('stored values', () => {
  it('hold no token and no read in plain text', async () => {
    await (await openStoreWithProfile()).persistor.flush();

    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(items)).not.toMatch(/Malee|token/);
  });

  it('keep the newest reads within the size limit', () => {
    const data = 'ก'.repeat(MAX_STORED_BYTES / 3 / 2.5);
    const reads = Object.fromEntries(
      [1, 3, 2].map(fulfilledTimeStamp => [
        `read${fulfilledTimeStamp}`,
        { data, fulfilledTimeStamp },
      ]),
    );

    expect(Object.keys(selectReadsToStore(reads))).toEqual(['read3', 'read2']);
  });
});

describe('dropping reads', () => {
  it("deletes one elder's reads and keeps another's", async () => {
    const { store } = await openStoreWithProfile();
    await fetchProfile(store, 'elder-2');

    store.dispatch(dropElderReads('elder-1'));

    expect([selectProfile(store), selectProfile(store, 'elder-2')]).toEqual([undefined, PROFILE]);
  });

  it.each([
    ['2027-01-11T06:59:59.000Z', PROFILE],
    ['2027-01-11T07:00:00.000Z', undefined],
  ])('applies offlineExpiresAt at %s', async (now, expectedProfile) => {
    const { store } = await openStoreWithProfile();

    store.dispatch(dropExpiredReads(new Date(now)));

    expect(selectProfile(store)).toEqual(expectedProfile);
  });
});

describe('end of a session', () => {
  it('leaves no session and no read for the next launch', async () => {
    const app = await openStoreWithProfile();
    await app.persistor.flush();

    app.store.dispatch(signedOut());

    const store = await restartApp(app);
    expect(store.getState().session.token).toBeNull();
    expect(selectProfile(store)).toBeUndefined();
  });

  it('destroys the key, the reminders and the cached files', async () => {
    const { store } = await openStoreWithProfile();
    jest.clearAllMocks();

    store.dispatch(signedOut());

    await waitFor(() => expect(services.cipher.destroyKey).toHaveBeenCalled());
    expect(services.notifications.clearAll).toHaveBeenCalled();
    expect(services.device.clearCachedFiles).toHaveBeenCalled();
  });

  it('follows a 401', async () => {
    const { store } = await openStoreWithProfile();
    fakeApi.fail('GET /elders/:elderId', 401, { code: 'unauthenticated' });

    await fetchProfile(store);

    expect(store.getState().session).toMatchObject({ token: null, hasExpired: true });
  });
});

describe('after home is refetched', () => {
  async function fetchHome(store, elderIds) {
    fakeApi.respond('GET /home', { elders: elderIds.map(id => ({ id })) });
    await store.dispatch(
      api.endpoints.getHome.initiate({}, { forceRefetch: true, subscribe: false }),
    );
  }

  it('lacks the reads of an elder that it no longer lists', async () => {
    const { store } = await openStoreWithProfile();
    await fetchHome(store, ['elder-1', 'elder-2']);

    await fetchHome(store, ['elder-2']);

    expect(selectProfile(store)).toBeUndefined();
  });

  it('has the reads of an elder that it still lists', async () => {
    const { store } = await openStoreWithProfile();
    await fetchHome(store, ['elder-1', 'elder-2']);

    await fetchHome(store, ['elder-1']);

    expect(selectProfile(store)).toEqual(PROFILE);
  });
});
