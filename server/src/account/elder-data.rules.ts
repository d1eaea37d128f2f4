import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { assistantMessages } from '../assistant/assistant.tables.js';
import { auditLog } from '../audit/audit.tables.js';
import { bookingHistory, bookings, statusEvents } from '../bookings/bookings.tables.js';
import { doseAlertCursors, doseLogs } from '../doses/doses.tables.js';
import { consents, elders } from '../elders/elders.tables.js';
import { files } from '../files/files.tables.js';
import { incidents } from '../incidents/incidents.tables.js';
import { linkCodes } from '../links/links.tables.js';
import { offers } from '../matching/offers.tables.js';
import { medications, medicationVersions } from '../medications/medications.tables.js';
import { notifications } from '../notifications/notifications.tables.js';
import { payments, refunds, slips } from '../payments/payments.tables.js';
import { appointmentCards, visitReports } from '../reports/reports.tables.js';
import { reschedules } from '../reschedules/reschedules.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import { defineDataRule, matchColumn } from './data-rule.js';

function matchElderBookings(bookingId: Column): (elderId: string) => SQL {
  return elderId => sql`${bookingId} IN (SELECT id FROM bookings WHERE elder_id = ${elderId})`;
}

function matchElderSlips(elderId: string): SQL {
  const isElderPayment = matchElderBookings(payments.bookingId)(elderId);
  return sql`${slips.paymentId} IN (SELECT id FROM payments WHERE ${isElderPayment})`;
}

/** Every table that holds data about an elder. */
export const ELDER_DATA_RULES = [
  // The missed-dose task locks the cursor, then writes notifications that refer to the elder.
  // Deleting the cursor first waits for that task, so neither deadlocks and no alert remains.
  defineDataRule({
    table: doseAlertCursors,
    getCondition: matchColumn(doseAlertCursors.elderId),
    exportedColumns: [],
    erasure: 'delete',
  }),
  defineDataRule({
    table: elders,
    getCondition: matchColumn(elders.id),
    exportedColumns: [
      'name',
      'birthDate',
      'sex',
      'address',
      'province',
      'lat',
      'lng',
      'health',
      'createdAt',
      'updatedAt',
    ],
    // `eraseElder` blanks `address`, which cannot be null.
    erasure: {
      name: '',
      birthDate: '1900-01-01',
      sex: 'other',
      lat: null,
      lng: null,
      health: null,
      ownerUserId: null,
      elderUserId: null,
    },
  }),
  defineDataRule({
    table: consents,
    getCondition: matchColumn(consents.elderId),
    exportedColumns: [
      'basis',
      'wordingVersion',
      'givenBy',
      'givenAt',
      'withdrawnBy',
      'withdrawnAt',
    ],
    erasure: 'keep',
  }),
  defineDataRule({
    table: auditLog,
    getCondition: elderId =>
      sql`${eq(auditLog.elderId, elderId)} AND ${eq(auditLog.action, 'health_profile_viewed')}`,
    exportedColumns: ['action', 'actorId', 'at'],
    erasure: 'keep',
  }),
  defineDataRule({
    table: linkCodes,
    getCondition: matchColumn(linkCodes.elderId),
    exportedColumns: [],
    erasure: 'delete',
  }),
  defineDataRule({
    table: notifications,
    getCondition: matchColumn(notifications.elderId),
    exportedColumns: [],
    erasure: 'delete',
  }),
  defineDataRule({
    table: doseLogs,
    getCondition: matchColumn(doseLogs.elderId),
    exportedColumns: [
      'medicationId',
      'version',
      'scheduledAt',
      'outcome',
      'isLate',
      'note',
      'confirmedBy',
      'confirmedAt',
    ],
    erasure: 'delete',
  }),
  defineDataRule({
    table: medicationVersions,
    getCondition: matchColumn(medicationVersions.elderId),
    exportedColumns: [
      'medicationId',
      'version',
      'details',
      'times',
      'weekdays',
      'startDate',
      'endDate',
      'effectiveFrom',
      'effectiveUntil',
    ],
    erasure: 'delete',
  }),
  defineDataRule({
    table: medications,
    getCondition: matchColumn(medications.elderId),
    exportedColumns: [],
    erasure: 'delete',
  }),
  defineDataRule({
    table: visitReports,
    getCondition: matchColumn(visitReports.elderId),
    exportedColumns: ['bookingId', 'content', 'remindAt', 'submittedAt'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: appointmentCards,
    getCondition: matchElderBookings(appointmentCards.bookingId),
    exportedColumns: ['bookingId', 'fileId'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: incidents,
    getCondition: matchElderBookings(incidents.bookingId),
    exportedColumns: ['bookingId', 'details', 'reportedAt', 'resolvedAt', 'resolution'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: bookings,
    getCondition: matchColumn(bookings.elderId),
    exportedColumns: [
      'id',
      'reference',
      'status',
      'service',
      'startsAt',
      'endsAt',
      'hospitalId',
      'department',
      'carerKind',
      'price',
      'deposit',
      'adjustment',
      'endReason',
      'cancelReason',
      'bookedBy',
      'createdAt',
    ],
    erasure: { department: null, endReason: null },
  }),
  defineDataRule({
    table: bookingHistory,
    getCondition: matchElderBookings(bookingHistory.bookingId),
    exportedColumns: ['bookingId', 'status', 'at'],
    erasure: { note: null },
  }),
  defineDataRule({
    table: statusEvents,
    getCondition: matchElderBookings(statusEvents.bookingId),
    exportedColumns: ['bookingId', 'step', 'outcome', 'note', 'at'],
    erasure: { note: null },
  }),
  defineDataRule({
    table: offers,
    getCondition: matchElderBookings(offers.bookingId),
    exportedColumns: [],
    erasure: { distanceKm: null },
  }),
  defineDataRule({
    table: reschedules,
    getCondition: matchElderBookings(reschedules.bookingId),
    exportedColumns: ['bookingId', 'status', 'startsAt', 'endsAt', 'createdAt'],
    erasure: 'keep',
  }),
  defineDataRule({
    table: reviews,
    getCondition: matchElderBookings(reviews.bookingId),
    exportedColumns: ['bookingId', 'stars', 'text', 'tags', 'createdAt'],
    erasure: { text: null },
  }),
  defineDataRule({
    table: payments,
    getCondition: matchElderBookings(payments.bookingId),
    exportedColumns: ['id', 'bookingId', 'part', 'amount', 'status', 'dueAt', 'approvedAt'],
    erasure: 'keep',
  }),
  defineDataRule({
    table: slips,
    getCondition: matchElderSlips,
    exportedColumns: ['paymentId', 'fileId', 'status', 'rejectReason', 'rejectNote', 'uploadedAt'],
    erasure: { rejectNote: null },
  }),
  defineDataRule({
    table: refunds,
    getCondition: matchElderBookings(refunds.bookingId),
    exportedColumns: ['bookingId', 'status', 'amount', 'settledAt'],
    erasure: { note: null },
  }),
  defineDataRule({
    table: assistantMessages,
    getCondition: matchColumn(assistantMessages.elderId),
    exportedColumns: [],
    erasure: 'delete',
  }),
  defineDataRule({
    table: files,
    getCondition: matchColumn(files.elderId),
    exportedColumns: ['id', 'kind', 'createdAt'],
    erasure: 'delete',
  }),
];
