import fc from 'fast-check';
import { parse } from 'promptparse';
import { describe, expect, it } from 'vitest';
import { DEV_DEFAULTS } from '../../dev/dev-environment.js';
import { loadConfig } from '../config/config.js';
import { createPromptPayPayload } from './promptpay.js';

const loadPayee = payee => loadConfig({ ...DEV_DEFAULTS, PROMPTPAY_PAYEE: payee }).promptpayPayee;

describe('PromptPay payload', () => {
  it.each(['0812345678', '+66812345678', '+66 081-234-5678'])('pays 450.00 to %s', payee => {
    expect(createPromptPayPayload(loadPayee(payee), 450)).toBe(
      [
        '000201',
        '010212',
        '29370016A000000677010111' + '01130066812345678',
        '5303764',
        '5802TH',
        '5406450.00',
        '6304A49F',
      ].join(''),
    );
  });

  it('keeps a tax ID that starts with 0 unchanged', () => {
    const payload = createPromptPayPayload(loadPayee('0-1055-56123-45-6'), 450);

    expect(parse(payload, true).getTagValue('29', '02')).toBe('0105556123456');
  });

  it.each(['123-4-56789-0', '0123456789', '123456789012'])(
    'refuses to start with the bank account number %s, and names the setting',
    payee => {
      expect(() => loadPayee(payee)).toThrow(/^PROMPTPAY_PAYEE is invalid/);
    },
  );

  it.each([0, -450])('refuses the amount %d', amount => {
    expect(() => createPromptPayPayload('0812345678', amount)).toThrow(RangeError);
  });

  it('encodes any whole amount under a valid checksum', () => {
    const property = fc.property(fc.integer({ min: 1, max: 1_000_000 }), amount => {
      const payload = createPromptPayPayload('0812345678', amount);

      expect(parse(payload, true).getTagValue('54')).toBe(`${amount}.00`);
    });
    fc.assert(property, { seed: 1 });
  });
});
