import { and, eq, getTableColumns, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { selectFamilyUserIds } from '../access/access.service.js';
import { carers } from '../carers/carers.tables.js';
import type { Step } from '../codes/booking.codes.js';
import type { PaymentPart } from '../codes/payment.codes.js';
import type { Queryable } from '../database/connection.js';
import { selectJsonObject, selectJsonRow } from '../database/json-row.js';
import { elders } from '../elders/elders.tables.js';
import type { Encrypted } from '../encryption/cipher.js';
import { hospitals } from '../hospitals/hospitals.tables.js';
import { offers } from '../matching/offers.tables.js';
import { payments, refunds, type PaymentRow } from '../payments/payments.tables.js';
import { reschedules } from '../reschedules/reschedules.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import { users } from '../users/users.tables.js';
import type { StepOutcome } from './bookings.codes.js';
import { bookings, statusEvents } from './bookings.tables.js';

interface RecordedStep {
  step: Step;
  outcome: StepOutcome;
  note: Encrypted<string> | null;
  at: string;
}

function selectDisplayName<Name extends string | null>(userId: SQLWrapper): SQL<Name> {
  return sql`(SELECT named.display_name FROM users AS named WHERE named.id = ${userId})`;
}

function selectPayment(part: PaymentPart): SQL<PaymentRow | null> {
  const isCurrent = and(
    eq(payments.bookingId, bookings.id),
    eq(payments.part, part),
    ne(payments.status, 'cancelled'),
  );
  return selectJsonRow(getTableColumns(payments), sql`${payments} WHERE ${isCurrent}`);
}

const recordColumns = {
  booking: selectJsonObject(getTableColumns(bookings)),
  elderName: elders.name,
  familyUserIds: selectFamilyUserIds(bookings.elderId),
  bookedByName: selectDisplayName<string>(bookings.bookedBy),
  cancelledByName: selectDisplayName<string | null>(bookings.cancelledBy),
  chosenCarerName: selectDisplayName<string | null>(bookings.chosenCarerId),
  hospital: selectJsonRow(
    {
      id: hospitals.id,
      nameTh: hospitals.nameTh,
      nameEn: hospitals.nameEn,
      active: hospitals.active,
    },
    sql`${hospitals} WHERE ${hospitals.id} = ${bookings.hospitalId}`,
  ),
  carer: selectJsonRow(
    {
      id: carers.userId,
      name: users.displayName,
      phone: users.phone,
      kind: carers.kind,
      status: carers.status,
      photoFileId: carers.photoFileId,
      ratingAverage: carers.ratingAverage,
      ratingCount: carers.ratingCount,
    },
    sql`${carers} JOIN ${users} ON ${users.id} = ${carers.userId} WHERE ${carers.userId} = ${bookings.carerId}`,
  ),
  openOfferCount: sql<number>`(SELECT count(*)::int FROM ${offers} WHERE ${offers.bookingId} = ${bookings.id} AND ${offers.status} = 'open')`,
  recordedSteps: sql<
    RecordedStep[] | null
  >`(SELECT json_agg(${statusEvents}) FROM ${statusEvents} WHERE ${statusEvents.bookingId} = ${bookings.id})`,
  deposit: selectPayment('deposit'),
  balance: selectPayment('balance'),
  refund: selectJsonRow(
    getTableColumns(refunds),
    sql`${refunds} WHERE ${refunds.bookingId} = ${bookings.id}`,
  ),
  reschedule: selectJsonRow(
    getTableColumns(reschedules),
    sql`${reschedules} WHERE ${reschedules.bookingId} = ${bookings.id} AND ${reschedules.closedAt} IS NULL`,
  ),
  review: selectJsonRow(
    { stars: reviews.stars, text: reviews.text, tags: reviews.tags },
    sql`${reviews} WHERE ${reviews.bookingId} = ${bookings.id}`,
  ),
};

/** Starts the one query that every view of a booking is built from. */
export const selectBookingRecords = (database: Queryable) =>
  database.select(recordColumns).from(bookings).innerJoin(elders, eq(elders.id, bookings.elderId));

export type BookingRecord = Awaited<ReturnType<typeof selectBookingRecords>>[number];
