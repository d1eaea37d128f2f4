import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { lockBooking } from '../../src/bookings/booking-status.service.js';
import type { Transaction } from '../../src/database/transaction.js';
import { updatePayment } from '../../src/payments/payment-lifecycle.service.js';
import { insertSlip } from '../../src/payments/payments.service.js';
import { slips, type PaymentRow } from '../../src/payments/payments.tables.js';
import type { SlipReference } from '../../src/payments/slip-qr.js';
import { createSampleReference, drawSampleSlip } from './sample-slip.js';
import { TEST_LOGINS } from './test-logins.js';

interface SeedSlip {
  payment: PaymentRow;
  uploadedBy: string;
  outcome: 'pending' | 'approved' | 'rejected';
  /** The result of an earlier `seedSlip`, to seed a reused slip. */
  reference?: SlipReference;
}

/** Gives `payment` a drawn slip at the transaction's clock time. The booking is unchanged. */
export async function seedSlip(
  transaction: Transaction,
  { payment, uploadedBy, outcome, reference: reusedReference }: SeedSlip,
): Promise<SlipReference> {
  const id = randomUUID();
  const now = transaction.clock.now();
  const isRejected = outcome === 'rejected';
  const reference = reusedReference ?? createSampleReference(now);
  const amount = isRejected ? payment.amount - 50 : payment.amount;
  const image = await drawSampleSlip({ amount, transferredAt: now, reference });
  const booking = await lockBooking(transaction, payment.bookingId);
  await insertSlip(transaction, { booking, payment }, { id, uploadedBy, image, reference });
  if (outcome === 'pending') return reference;

  await transaction.database
    .update(slips)
    .set({
      status: outcome,
      rejectReason: isRejected ? 'wrong_amount' : null,
      decidedBy: TEST_LOGINS.staff.id,
      decidedAt: now,
    })
    .where(eq(slips.id, id));
  await updatePayment(transaction, payment, {
    status: outcome,
    approvedAt: isRejected ? null : now,
  });
  return reference;
}
