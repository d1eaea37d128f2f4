import { z } from 'zod';
import { encryptionKeysSchema } from '../encryption/cipher.js';
import { payeeSchema } from '../payments/payee.js';
import { rulesSchema, type Rules } from './rules.js';
import { readSettings, type Environment } from './settings.js';

export const databaseSettingsSchema = z.object({
  databaseUrl: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  databasePoolSize: z.coerce.number().int().min(4).default(10),
  databaseTimeoutSeconds: z.coerce.number().int().positive().default(15),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  port: z.coerce.number().int().min(0).max(65_535).default(4000),
  encryptionKeys: encryptionKeysSchema,
  promptpayPayee: payeeSchema,
  promptpayPayeeName: z.string(),
  supportPhone: z.string().regex(/^\+?[\d -]{4,20}$/, 'expected a phone number'),
  trustedProxyCount: z.coerce.number().int().min(0),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type DatabaseSettings = z.output<typeof databaseSettingsSchema>;
export type Config = z.output<typeof serverSettingsSchema> & { rules: Rules };

export function loadConfig(environment: Environment): Config {
  return {
    ...readSettings(serverSettingsSchema, environment),
    rules: readSettings(rulesSchema, environment),
  };
}
