import { z } from 'zod';

import type { RefundSettlement } from '../../../api/generated';
import { normalizeDigits } from '../../../utils/text';
import { noteSchema } from '../Slips/noteSchema';

interface SettlementValues {
  amount: string;
  transferReference: string;
  note: string;
}

/** Accepts `1050`, `1,050`, `฿1,050.00` and Thai digits. A decimal comma or satang is refused. */
const amountSchema = z
  .string()
  .transform(text => normalizeDigits(text).replace(/[\s฿]/g, ''))
  .pipe(z.string().regex(/^([1-9]\d*|[1-9]\d{0,2}(,\d{3})+)(\.00?)?$/, 'refund_amount_invalid'))
  .transform(text => Number(text.replaceAll(',', '')));

export function createSettlementSchema(
  status: RefundSettlement['status'],
  maxAmount: number,
): z.ZodType<RefundSettlement, SettlementValues> {
  if (status === 'declined') {
    return z
      .object({ amount: z.string(), transferReference: z.string(), note: noteSchema.min(1) })
      .transform(({ note }) => ({ status, note }));
  }
  return z
    .object({
      amount: amountSchema.refine(amount => amount <= maxAmount, 'refund_amount_too_large'),
      transferReference: z.string().trim().min(1).max(60),
      note: noteSchema,
    })
    .transform(values => ({ status, ...values }));
}
