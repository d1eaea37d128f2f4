import { serverSettingsSchema } from '../config/config.js';
import { readSettings } from '../config/settings.js';
import { Cipher } from '../encryption/cipher.js';
import { rotateEncryptionKey } from '../encryption/key-rotation.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async database => {
  const settingsSchema = serverSettingsSchema.pick({ encryptionKeys: true });
  const cipher = new Cipher(readSettings(settingsSchema, process.env).encryptionKeys);
  const valueCount = await rotateEncryptionKey(database, cipher);
  console.log(`Re-encrypted ${valueCount} values with key "${cipher.activeKeyId}".`);
});
