import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryStorage } from '../../../dev/testing/services';
import { createCipher } from './cipher';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
  };
});

// AES-GCM from Node, with the Android module's restriction that fromCombined takes only bytes.
jest.mock('expo-crypto', () => {
  const { randomBytes, createCipheriv, createDecipheriv } = jest.requireActual('node:crypto');
  const toKey = bytes => ({ bytes, encoded: async encoding => bytes.toString(encoding) });
  return {
    AESEncryptionKey: {
      generate: async () => toKey(randomBytes(32)),
      import: async (text, encoding) => toKey(Buffer.from(text, encoding)),
    },
    AESSealedData: { fromCombined: bytes => Buffer.from(bytes.buffer) },
    async aesEncryptAsync(plaintext, key) {
      const iv = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
      const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return { combined: async encoding => Buffer.concat(parts).toString(encoding) };
    },
    async aesDecryptAsync(sealed, key) {
      const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, 12));
      decipher.setAuthTag(sealed.subarray(-16));
      return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]);
    },
  };
});

describe('secureStorage', () => {
  it('returns a stored value', async () => {
    await secureStorage.setItem('session', 'token');

    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('ignores a keychain value that survived an uninstall', async () => {
    await secureStorage.setItem('session', 'token');

    await AsyncStorage.clear();

    expect(await secureStorage.getItem('session')).toBeNull();
  });
});

describe('cipher', () => {
  it('decrypts Thai text after a restart', async () => {
    const keyStorage = createMemoryStorage();
    const ciphertext = await createCipher(keyStorage).encrypt('แพ้ยาเพนิซิลลิน');

    expect(await createCipher(keyStorage).decrypt(ciphertext)).toBe('แพ้ยาเพนิซิลลิน');
  });

  it('cannot decrypt after the key is destroyed', async () => {
    const cipher = createCipher(createMemoryStorage());
    const ciphertext = await cipher.encrypt('Penicillin');

    await cipher.destroyKey();

    await expect(cipher.decrypt(ciphertext)).rejects.toThrow();
  });
});
