import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { assertFamilyAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { lockBooking, publishBookingChange } from '../bookings/booking-status.service.js';
import { bookings, type BookingRow } from '../bookings/bookings.tables.js';
import { cancelExpiredBooking } from '../bookings/cancellation.service.js';
import type { Context } from '../context.js';
import { getOnlyRow } from '../database/rows.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { storeFile } from '../files/files.service.js';
import { normalizeImage } from '../files/image.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { dequeuePendingSlip, insertPayment, updatePayment } from './payment-lifecycle.service.js';
import { getBookingPayments } from './payment-reads.service.js';
import { canCancelPayment, isUnpaid } from './payment-rules.js';
import { buildSlipSentMessage } from './payments.notifications.js';
import type { BookingPayments } from './payments.schemas.js';
import { payments, slips, type PaymentRow } from './payments.tables.js';
import { readSlipReference, type SlipReference } from './slip-qr.js';

export interface LockedPayment {
  booking: BookingRow;
  payment: PaymentRow;
}

interface NewSlip {
  id: string;
  uploadedBy: string;
  /** The result of `normalizeImage`. */
  image: Buffer;
  reference: SlipReference | null;
}

/** Applies an expired deposit deadline, then runs `callback` under the booking's row lock. */
export async function runWithLockedPayment(
  context: Context,
  { id, bookingId }: Pick<PaymentRow, 'id' | 'bookingId'>,
  callback: (transaction: Transaction, lockedPayment: LockedPayment) => Promise<void>,
): Promise<void> {
  await cancelExpiredBooking(context, bookingId);
  await runTransaction(context, async transaction => {
    const booking = await lockBooking(transaction, bookingId);
    const payment = getOnlyRow(
      await transaction.database.select().from(payments).where(eq(payments.id, id)),
    );
    await callback(transaction, { booking, payment });
  });
}

async function getFamilyPayment(
  context: Context,
  user: CurrentUser,
  paymentId: string,
): Promise<Pick<PaymentRow, 'id' | 'bookingId'>> {
  const [payment] = await context.database
    .select({ id: payments.id, bookingId: payments.bookingId, elderId: bookings.elderId })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .where(eq(payments.id, paymentId));
  if (!payment) throw new ApiError('not_found', `Payment ${paymentId} does not exist`);
  await assertFamilyAccess(context, user, payment.elderId);
  return payment;
}

function assertNotApproved(payment: PaymentRow): void {
  if (payment.status === 'approved') {
    throw new ApiError('payment_already_approved', `Payment ${payment.id} is already approved`);
  }
}

export async function uploadSlip(
  context: Context,
  user: CurrentUser,
  { id, paymentId, file }: { id: string; paymentId: string; file: Buffer },
): Promise<BookingPayments> {
  const familyPayment = await getFamilyPayment(context, user, paymentId);
  const image = await normalizeImage(file);
  const reference = await readSlipReference(context.logger, image);

  await runWithLockedPayment(context, familyPayment, async (transaction, { booking, payment }) => {
    const [earlierAttempt] = await transaction.database
      .select({ paymentId: slips.paymentId })
      .from(slips)
      .where(eq(slips.id, id));
    if (earlierAttempt?.paymentId === paymentId) return;

    assertNotApproved(payment);
    if (payment.status === 'cancelled') {
      const code =
        booking.cancelReason === 'deposit_unpaid' ? 'payment_deadline_passed' : 'payment_closed';
      throw new ApiError(code, `Payment ${paymentId} is cancelled and takes no slip`);
    }
    await insertSlip(
      transaction,
      { booking, payment },
      { id, uploadedBy: user.id, image, reference },
    );
    if (isUnpaid(payment)) {
      const message = buildSlipSentMessage(booking, payment, user.displayName);
      await notifyFamily(transaction, booking.elderId, message, user.id);
    }
    await publishBookingChange(transaction, booking);
  });
  return getBookingPayments(context, user, familyPayment.bookingId);
}

/** Stores a slip as the payment's pending one, in place of any earlier pending slip. */
export async function insertSlip(
  transaction: Transaction,
  { booking, payment }: LockedPayment,
  { id, uploadedBy, image, reference }: NewSlip,
): Promise<void> {
  await dequeuePendingSlip(transaction, payment.id, 'replaced');
  await transaction.database.insert(slips).values({
    id,
    paymentId: payment.id,
    isBalance: payment.part === 'balance',
    jobStartsAt: booking.startsAt,
    fileId: await storeFile(transaction, { kind: 'slip', elderId: booking.elderId, image }),
    fileHash: createHash('sha256').update(image).digest('hex'),
    ...reference,
    status: 'pending',
    uploadedBy,
    uploadedAt: transaction.clock.now(),
  });
  await updatePayment(transaction, payment, { status: 'slip_uploaded' });
}

/** Cancels a payment and opens another with the same amount and deadline. A retry does nothing. */
export async function cancelPayment(
  context: Context,
  user: CurrentUser,
  paymentId: string,
): Promise<BookingPayments> {
  const familyPayment = await getFamilyPayment(context, user, paymentId);
  await runWithLockedPayment(context, familyPayment, async (transaction, { booking, payment }) => {
    if (payment.status === 'cancelled') return;

    assertNotApproved(payment);
    if (!canCancelPayment(payment, booking, transaction.clock.now())) {
      throw new ApiError('payment_deadline_passed', `Payment ${paymentId} is past its dueAt`);
    }
    await dequeuePendingSlip(transaction, paymentId, 'cancelled');
    await updatePayment(transaction, payment, { status: 'cancelled', cancelledBy: user.id });
    const { bookingId, part, amount, dueAt } = payment;
    await insertPayment(transaction, { bookingId, part, amount, dueAt });
    await publishBookingChange(transaction, booking);
  });
  return getBookingPayments(context, user, familyPayment.bookingId);
}
