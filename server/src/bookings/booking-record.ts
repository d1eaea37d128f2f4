import { and, eq, isNull, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { carers } from '../carers/carers.tables.js';
import type { Step } from '../codes/booking.codes.js';
import type { PaymentPart } from '../codes/payment.codes.js';
import type { Queryable } from '../database/connection.js';
import { elders } from '../elders/elders.tables.js';
import type { Encrypted } from '../encryption/cipher.js';
import { hospitals } from '../hospitals/hospitals.tables.js';
import { offers } from '../matching/offers.tables.js';
import { payments, refunds } from '../payments/payments.tables.js';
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

const deposits = alias(payments, 'deposits');
const balances = alias(payments, 'balances');

function selectDisplayName<Name extends string | null>(userId: SQLWrapper): SQL<Name> {
  return sql`(SELECT named.display_name FROM users AS named WHERE named.id = ${userId})`;
}

function matchPayment(
  table: typeof deposits | typeof balances,
  part: PaymentPart,
): SQL | undefined {
  // With literals, the prepared plan can use the partial index on current payments.
  return and(
    eq(table.bookingId, bookings.id),
    eq(table.part, part),
    ne(table.status, 'cancelled'),
  )?.inlineParams();
}

/** Starts the one query that every view of a booking is built from. */
export const selectBookingRecords = (database: Queryable) =>
  database
    .select({
      booking: bookings,
      elderName: elders.name,
      bookedByName: selectDisplayName<string>(bookings.bookedBy),
      cancelledByName: selectDisplayName<string | null>(bookings.cancelledBy),
      chosenCarerName: selectDisplayName<string | null>(bookings.chosenCarerId),
      hospital: {
        id: hospitals.id,
        nameTh: hospitals.nameTh,
        nameEn: hospitals.nameEn,
        active: hospitals.active,
      },
      carer: {
        id: carers.userId,
        kind: carers.kind,
        status: carers.status,
        photoFileId: carers.photoFileId,
        ratingAverage: carers.ratingAverage,
        ratingCount: carers.ratingCount,
      },
      carerUser: { name: users.displayName, phone: users.phone },
      openOfferCount: sql<number>`(SELECT count(*)::int FROM ${offers} WHERE ${offers.bookingId} = ${bookings.id} AND ${offers.status} = 'open')`,
      recordedSteps: sql<
        RecordedStep[] | null
      >`(SELECT json_agg(${statusEvents}) FROM ${statusEvents} WHERE ${statusEvents.bookingId} = ${bookings.id})`,
      deposit: deposits,
      balance: balances,
      refund: refunds,
      reschedule: reschedules,
      review: { stars: reviews.stars, text: reviews.text, tags: reviews.tags },
    })
    .from(bookings)
    .innerJoin(elders, eq(elders.id, bookings.elderId))
    .leftJoin(hospitals, eq(hospitals.id, bookings.hospitalId))
    .leftJoin(carers, eq(carers.userId, bookings.carerId))
    .leftJoin(users, eq(users.id, bookings.carerId))
    .leftJoin(deposits, matchPayment(deposits, 'deposit'))
    .leftJoin(balances, matchPayment(balances, 'balance'))
    .leftJoin(refunds, eq(refunds.bookingId, bookings.id))
    .leftJoin(
      reschedules,
      and(eq(reschedules.bookingId, bookings.id), isNull(reschedules.closedAt)),
    )
    .leftJoin(reviews, eq(reviews.bookingId, bookings.id));

export type BookingRecord = Awaited<ReturnType<typeof selectBookingRecords>>[number];
