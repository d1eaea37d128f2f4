import { generate } from 'promptparse';

const TAX_ID_LENGTH = 13;

/** Builds the EMVCo payload of a PromptPay QR code. `payee` is the output of `payeeSchema`. */
export function createPromptPayPayload(payee: string, amount: number): string {
  // promptparse treats 0 as "any amount" and encodes a negative amount as it is.
  if (!(amount > 0)) throw new RangeError(`amount must be positive, received ${amount}`);
  const type = payee.length === TAX_ID_LENGTH ? 'NATID' : 'MSISDN';
  return generate.anyId({ type, target: payee, amount });
}
