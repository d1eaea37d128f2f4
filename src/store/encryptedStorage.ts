import type { Cipher, KeyValueStorage } from '../services';

/**
 * Wraps `storage` so that values are encrypted. Removing an item also destroys the key, which makes
 * any remnant in the database file unreadable.
 */
export function createEncryptedStorage(storage: KeyValueStorage, cipher: Cipher): KeyValueStorage {
  // Operations run in call order, or a slow encryption could write after a later removal.
  let lastOperation: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    getItem: key =>
      enqueue(async () => {
        const ciphertext = await storage.getItem(key);
        // An unreadable value is a cache miss.
        return ciphertext === null ? null : cipher.decrypt(ciphertext).catch(() => null);
      }),
    setItem: (key, value) => enqueue(async () => storage.setItem(key, await cipher.encrypt(value))),
    removeItem: key =>
      enqueue(async () => {
        await cipher.destroyKey();
        await storage.removeItem(key);
      }),
  };
}
