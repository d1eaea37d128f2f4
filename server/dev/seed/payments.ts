import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { lockBooking } from '../../src/bookings/booking-status.service.js';
import type { Transaction } from '../../src/database/transaction.js';
import { updatePayment } from '../../src/payments/payment-lifecycle.service.js';
import { insertSlip } from '../../src/payments/payments.service.js';
import { slips, type PaymentRow } from '../../src/payments/payments.tables.js';
import type { SlipReference } from '../../src/payments/slip-qr.js';
import { getThaiDate } from '../../src/time/thai-time.js';
import { drawSampleSlip } from './sample-slip.js';
import { TEST_LOGINS } from './test-logins.js';

interface SeedSlip {
  payment: PaymentRow;
  uploadedBy: string;
  outcome: 'pending' | 'approved' | 'rejected';
  /** The result of an earlier `seedSlip`, to seed a reused slip. */
  reference?: SlipReference;
}

const BANK_CODES = ['002', '004', '014'];

function createReference(payment: PaymentRow, transferredAt: Date): SlipReference {
  const serial = payment.id.slice(-10).toUpperCase();
  return {
    bankCode: BANK_CODES[Number.parseInt(serial, 16) % BANK_CODES.length] ?? '014',
    transactionReference: `${getThaiDate(transferredAt).replaceAll('-', '')}${serial}`,
  };
}

/** Gives `payment` a drawn slip at the transaction's clock time. The booking is unchanged. */
export async function seedSlip(
  transaction: Transaction,
  { payment, uploadedBy, outcome, reference: reusedReference }: SeedSlip,
): Promise<SlipReference> {
  const id = randomUUID();
  const now = transaction.clock.now();
  const isRejected = outcome === 'rejected';
  const reference = reusedReference ?? createReference(payment, now);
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
