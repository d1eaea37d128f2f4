import { z } from 'zod';

/** A PromptPay payee, normalised to a national mobile number (`08…`) or a 13-digit tax ID. */
export const payeeSchema = z
  .string()
  .transform(text => text.replace(/[\s-]/g, '').replace(/^\+660?/, '0'))
  .refine(digits => /^(0[689]\d{8}|\d{13})$/.test(digits), {
    error: 'expected a Thai mobile number or a 13-digit tax ID, not a bank account number',
  });
