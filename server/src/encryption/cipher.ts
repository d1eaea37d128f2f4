import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { z } from 'zod';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const KEY_PATTERN = /^([a-z0-9]{1,16}):([0-9a-f]{64})$/i;

interface EncryptionKey {
  id: string;
  secret: Buffer;
}

/** Parses `id:hex,id:hex`. The first key encrypts; every key decrypts. */
export const encryptionKeysSchema = z
  .string()
  .transform(text => text.split(',').map(entry => entry.trim()))
  .refine(entries => entries.every(entry => KEY_PATTERN.test(entry)), {
    error: 'expected comma-separated id:key pairs, each key 64 hexadecimal digits',
  })
  .transform(entries =>
    entries.map((entry): EncryptionKey => {
      const [id = '', hex = ''] = entry.split(':');
      return { id, secret: Buffer.from(hex, 'hex') };
    }),
  )
  .refine(keys => new Set(keys.map(key => key.id)).size === keys.length, {
    error: 'key IDs must be unique',
  });

declare const plaintextType: unique symbol;

/** `keyId:base64(nonce, tag, ciphertext)` of the JSON of a `Value`. */
export type Encrypted<Value> = string & { readonly [plaintextType]: Value };

interface EncryptedBytes {
  keyId: string;
  content: Buffer;
}

export class Cipher {
  private readonly activeKey: EncryptionKey;

  constructor(private readonly keys: EncryptionKey[]) {
    if (!keys[0]) throw new Error('keys must contain at least one encryption key');
    this.activeKey = keys[0];
  }

  get activeKeyId(): string {
    return this.activeKey.id;
  }

  encrypt<Value>(value: Value): Encrypted<Value> {
    const { keyId, content } = this.encryptBytes(Buffer.from(JSON.stringify(value)));
    return `${keyId}:${content.toString('base64')}` as Encrypted<Value>;
  }

  decrypt<Value>(encrypted: Encrypted<Value>): Value {
    const [keyId = '', base64 = ''] = encrypted.split(':');
    const plaintext = this.decryptBytes({ keyId, content: Buffer.from(base64, 'base64') });
    return JSON.parse(plaintext.toString());
  }

  encryptNullable<Value>(value: Value | null | undefined): Encrypted<Value> | null {
    return value === null || value === undefined ? null : this.encrypt(value);
  }

  decryptNullable<Value>(encrypted: Encrypted<Value> | null): Value | null {
    return encrypted === null ? null : this.decrypt(encrypted);
  }

  encryptBytes(plaintext: Buffer): EncryptedBytes {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, this.activeKey.secret, nonce);
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return {
      keyId: this.activeKey.id,
      content: Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]),
    };
  }

  decryptBytes({ keyId, content }: EncryptedBytes): Buffer {
    const key = this.keys.find(candidate => candidate.id === keyId);
    if (!key) throw new Error(`ENCRYPTION_KEYS has no key with ID "${keyId}"`);

    const ciphertextOffset = NONCE_LENGTH + TAG_LENGTH;
    const decipher = createDecipheriv(ALGORITHM, key.secret, content.subarray(0, NONCE_LENGTH));
    decipher.setAuthTag(content.subarray(NONCE_LENGTH, ciphertextOffset));
    return Buffer.concat([decipher.update(content.subarray(ciphertextOffset)), decipher.final()]);
  }

  /** Hashes a short-lived code with a key, because a plain hash of a short code is reversible. */
  hashCode(code: string): string {
    const hashKey = hkdfSync('sha256', this.activeKey.secret, '', 'code-hash', 32);
    return createHmac('sha256', Buffer.from(hashKey)).update(code).digest('hex');
  }
}
