import type { Environment } from '../src/config/settings.js';

/** Settings for development and tests. A variable that is already set takes precedence. */
export const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/klaijai_dev',
  ENCRYPTION_KEYS: `dev:${'0'.repeat(64)}`,
  // No bank account is registered to this tax ID, so a scanned development QR cannot be paid.
  PROMPTPAY_PAYEE: '0000000000000',
  PROMPTPAY_PAYEE_NAME: 'Klaijai Co., Ltd.',
  SUPPORT_PHONE: '020000000',
  TRUSTED_PROXY_COUNT: '0',
  LOG_LEVEL: 'warn',
  SIGN_IN_CODES_PER_PHONE_HOURLY: '1000',
} satisfies Environment;

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEV_DEFAULTS.DATABASE_URL;
}
