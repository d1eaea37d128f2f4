import { describe, expect, it } from 'vitest';
import { DEV_DEFAULTS } from '../../dev/dev-environment.js';
import { loadConfig } from './config.js';
import { productionSettingsSchema } from './production-settings.js';
import { readSettings } from './settings.js';

describe('loadConfig', () => {
  it.each([
    'DATABASE_URL',
    'ENCRYPTION_KEYS',
    'PROMPTPAY_PAYEE',
    'PROMPTPAY_PAYEE_NAME',
    'SUPPORT_PHONE',
    'TRUSTED_PROXY_COUNT',
  ])('names %s when it is missing', name => {
    expect(() => loadConfig({ ...DEV_DEFAULTS, [name]: '' })).toThrow(`${name} is required`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/klaijai'],
    ['ENCRYPTION_KEYS', 'short'],
    ['PORT', 'eighty'],
    ['DEPOSIT_PERCENT', '130'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => loadConfig({ ...DEV_DEFAULTS, [name]: value })).toThrow(`${name} is invalid`);
  });

  it('reads a rule from its variable', () => {
    expect(loadConfig({ ...DEV_DEFAULTS, NURSE_RATE_BAHT: '1350' }).rules.nurseRateBaht).toBe(1350);
  });
});

describe('production settings', () => {
  const environment = {
    SMS_GATEWAY_URL: 'https://gateway.example/sms',
    PUSH_GATEWAY_URL: 'https://gateway.example/push',
    GATEWAY_SECRET: 's'.repeat(32),
  };

  it.each(Object.keys(environment))('names %s when it is missing', name => {
    expect(() =>
      readSettings(productionSettingsSchema, { ...environment, [name]: undefined }),
    ).toThrow(`${name} is required`);
  });

  it.each(['http://gateway.example/sms', 'gateway'])('refuses the gateway URL %s', url => {
    expect(() =>
      readSettings(productionSettingsSchema, { ...environment, SMS_GATEWAY_URL: url }),
    ).toThrow('SMS_GATEWAY_URL is invalid');
  });
});
