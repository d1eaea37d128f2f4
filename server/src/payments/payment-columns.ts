import { getTableColumns } from 'drizzle-orm';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { elders } from '../elders/elders.tables.js';
import { users } from '../users/users.tables.js';
import type { Slip } from './payments.schemas.js';
import { slips, type SlipRow } from './payments.tables.js';

/** Selects a `PaymentBooking` from `bookings` joined with `elders`. */
export const PAYMENT_BOOKING_COLUMNS = {
  id: bookings.id,
  reference: bookings.reference,
  status: bookings.status,
  cancelReason: bookings.cancelReason,
  service: bookings.service,
  slot: bookings.slot,
  startsAt: bookings.startsAt,
  elderId: bookings.elderId,
  elderName: elders.name,
  price: bookings.price,
  deposit: bookings.deposit,
  adjustment: bookings.adjustment,
};

/** Selects the argument of `decryptSlip` from `slips` joined with the uploader in `users`. */
export const SLIP_COLUMNS = { ...getTableColumns(slips), uploaderName: users.displayName };

export function decryptSlip(context: Context, slip: SlipRow & { uploaderName: string }): Slip {
  return { ...slip, rejectNote: context.cipher.decryptNullable(slip.rejectNote) };
}
