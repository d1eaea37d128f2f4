import { describe, expect, it } from 'vitest';
import { createFamily, createJpeg, HEALTH_PROFILE } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { elders } from '../elders/elders.tables.js';
import { storeFile } from '../files/files.service.js';
import { files } from '../files/files.tables.js';
import { Cipher, encryptionKeysSchema } from './cipher.js';
import { rotateEncryptionKey } from './key-rotation.js';

const OLD_KEY = `old:${'1'.repeat(64)}`;
const NEW_KEY = `new:${'2'.repeat(64)}`;

const createCipher = keys => new Cipher(encryptionKeysSchema.parse(keys));

describe('Cipher', () => {
  it('decrypts a value that an older key encrypted', () => {
    const encrypted = createCipher(OLD_KEY).encrypt({ allergy: 'เพนิซิลลิน' });

    expect(createCipher(`${NEW_KEY},${OLD_KEY}`).decrypt(encrypted)).toEqual({
      allergy: 'เพนิซิลลิน',
    });
  });

  it('encrypts equal values differently', () => {
    const cipher = createCipher(OLD_KEY);

    expect(cipher.encrypt('diabetes')).not.toBe(cipher.encrypt('diabetes'));
  });

  it('rejects modified ciphertext', () => {
    const cipher = createCipher(OLD_KEY);
    const encrypted = cipher.encryptBytes(Buffer.from('slip'));
    encrypted.content[encrypted.content.length - 1] ^= 1;

    expect(() => cipher.decryptBytes(encrypted)).toThrow('unable to authenticate');
  });

  it('names a missing key', () => {
    const encrypted = createCipher(OLD_KEY).encrypt('diabetes');

    expect(() => createCipher(NEW_KEY).decrypt(encrypted)).toThrow('no key with ID "old"');
  });
});

describe('key rotation', () => {
  const server = useTestServer({ ENCRYPTION_KEYS: OLD_KEY });
  const rotateKey = () =>
    rotateEncryptionKey(server.database, createCipher(`${NEW_KEY},${OLD_KEY}`));

  it('makes encrypted columns readable without the old key', async () => {
    await createFamily(server);

    await rotateKey();

    const [elder] = await server.database.select().from(elders);
    expect(createCipher(NEW_KEY).decrypt(elder.health)).toEqual(HEALTH_PROFILE);
  });

  it('makes files readable without the old key', async () => {
    const image = await createJpeg();
    await storeFile(server.context, { kind: 'carer_photo', elderId: null, image });

    await rotateKey();

    const [file] = await server.database.select().from(files);
    expect(createCipher(NEW_KEY).decryptBytes(file)).toEqual(image);
  });

  it('changes nothing on a second run', async () => {
    await createFamily(server);
    await rotateKey();

    expect(await rotateKey()).toBe(0);
  });
});
