import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import { decodeBase64 } from '../base64';
import type { Cipher, KeyValueStorage } from '../types';

const KEY_NAME = 'cache-key';

/** Creates an AES-256-GCM cipher whose key is generated on first use and kept in `keyStorage`. */
export function createCipher(keyStorage: KeyValueStorage): Cipher {
  async function getKey(): Promise<AESEncryptionKey> {
    const storedKey = await keyStorage.getItem(KEY_NAME);
    if (storedKey) {
      return AESEncryptionKey.import(storedKey, 'hex');
    }
    const key = await AESEncryptionKey.generate();
    await keyStorage.setItem(KEY_NAME, await key.encoded('hex'));
    return key;
  }

  return {
    async encrypt(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), await getKey());
      return sealedData.combined('base64');
    },
    async decrypt(ciphertext) {
      // On Android, fromCombined accepts only bytes, although its type allows a base64 string.
      const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
      return new TextDecoder().decode(await aesDecryptAsync(sealedData, await getKey()));
    },
    destroyKey: () => keyStorage.removeItem(KEY_NAME),
  };
}
