import { EventEmitter } from 'node:events';

import type { ConsoleServices, PermissionState, PhoneServices } from '../../src/services';
import { FakeQrScanner } from '../fakes/FakeQrScanner';
import { FakeTimePicker } from '../fakes/FakeTimePicker';
import { createMockPhotoCamera } from './photoCamera';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createNetwork() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    refresh: jest.fn(),
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener());
    },
  };
}

function createKeyboard() {
  const emitter = new EventEmitter();
  return {
    subscribe(code: string, listener: () => void) {
      emitter.on(code, listener);
      return () => void emitter.off(code, listener);
    },
    enableSpaceOnChoices: () => () => undefined,
    pressKey: (code: string) => void emitter.emit(code),
  };
}

function createPermission() {
  return {
    getPermission: jest.fn(async (): Promise<PermissionState> => 'granted'),
    requestPermission: jest.fn(async (): Promise<PermissionState> => 'granted'),
  };
}

/** Every function is a Jest mock that succeeds. */
export function createMockServices() {
  const createAsyncMock = (result?: unknown) => jest.fn().mockResolvedValue(result);
  return {
    secureStorage: createMemoryStorage(),
    network: createNetwork(),
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    clipboard: { copyText: createAsyncMock() },
    share: { shareText: createAsyncMock(), shareFile: createAsyncMock() },
    linking: { openUrl: createAsyncMock(), dialPhone: createAsyncMock() },
    images: {
      pickImage: createAsyncMock({
        status: 'picked',
        image: { uri: 'file:///picked.jpg', width: 900, height: 1600 },
      }),
      compressImage: createAsyncMock({
        status: 'picked',
        image: { uri: 'file:///compressed.jpg', width: 1500, height: 2000 },
      }),
    },
    uploads: { uploadFile: createAsyncMock({ status: 200, body: '{}' }) },
    cipher: {
      encrypt: async (plaintext: string) => Buffer.from(plaintext).toString('hex'),
      decrypt: async (ciphertext: string) => Buffer.from(ciphertext, 'hex').toString(),
      destroyKey: createAsyncMock(),
    },
    device: { openSettings: createAsyncMock(), clearCachedFiles: createAsyncMock() },
    location: {
      getCurrentPosition: createAsyncMock({ status: 'located', lat: 13.7246, lng: 100.5293 }),
    },
    camera: createPermission(),
    notifications: {
      ...createPermission(),
      subscribeToTaps: jest.fn().mockReturnValue(() => undefined),
      replaceScheduled: createAsyncMock(),
      clearAll: createAsyncMock(),
    },
    pushToken: { getPushToken: createAsyncMock('push-token') },
    PhotoCamera: createMockPhotoCamera(),
    QrScanner: FakeQrScanner,
    TimePicker: FakeTimePicker,
    keyboard: createKeyboard(),
    documents: {
      pickCsvFile: createAsyncMock({ uri: 'blob:picked', name: 'hospitals.csv', byteCount: 900 }),
    },
  } satisfies PhoneServices & ConsoleServices;
}
