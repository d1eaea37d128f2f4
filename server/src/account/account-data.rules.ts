import { eq, sql, type SQL } from 'drizzle-orm';
import { assistantMessages } from '../assistant/assistant.tables.js';
import { sessions, signInCodes } from '../auth/auth.tables.js';
import { bookingHistory, bookings } from '../bookings/bookings.tables.js';
import { carers, carerTimeOff } from '../carers/carers.tables.js';
import { elderLinks } from '../elders/elders.tables.js';
import { files } from '../files/files.tables.js';
import { linkAttempts } from '../links/links.tables.js';
import { notifications } from '../notifications/notifications.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import { users } from '../users/users.tables.js';
import { defineDataRule, matchColumn } from './data-rule.js';

/** A slip's image names its payer. Staff still need one that awaits review or a refund. */
function matchSettledSlipImages(userId: string): SQL {
  return sql`${files.id} IN (
    SELECT slips.file_id FROM slips
    WHERE slips.uploaded_by = ${userId} AND slips.status <> 'pending' AND NOT EXISTS (
      SELECT 1 FROM refunds WHERE refunds.payment_id = slips.payment_id AND refunds.settled_at IS NULL))`;
}

function selectPhone(userId: string): SQL {
  return sql`(SELECT phone FROM users WHERE id = ${userId})`;
}

/** Every table that holds data about an account of any role. */
export const ACCOUNT_DATA_RULES = [
  defineDataRule({
    table: signInCodes,
    getCondition: userId => eq(signInCodes.phone, selectPhone(userId)),
    exportedColumns: [],
    erasure: 'delete',
  }),
  // The sessions that the number opened before it had an account, and that never registered.
  defineDataRule({
    table: sessions,
    getCondition: userId =>
      sql`${sessions.userId} IS NULL AND ${sessions.phone} = ${selectPhone(userId)}`,
    exportedColumns: [],
    erasure: 'delete',
  }),
  defineDataRule({
    table: users,
    getCondition: matchColumn(users.id),
    exportedColumns: [
      'id',
      'phone',
      'role',
      'displayName',
      'language',
      'mutedCategories',
      'createdAt',
    ],
    erasure: { phone: null, displayName: '', mutedCategories: [] },
  }),
  defineDataRule({
    table: sessions,
    getCondition: matchColumn(sessions.userId),
    exportedColumns: ['createdAt', 'expiresAt'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: elderLinks,
    getCondition: matchColumn(elderLinks.userId),
    exportedColumns: ['elderId', 'doseRemindersEnabled', 'createdAt'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: linkAttempts,
    getCondition: matchColumn(linkAttempts.userId),
    exportedColumns: [],
    erasure: 'delete',
  }),
  defineDataRule({
    table: notifications,
    getCondition: matchColumn(notifications.userId),
    exportedColumns: ['text', 'createdAt', 'readAt'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: assistantMessages,
    getCondition: matchColumn(assistantMessages.userId),
    exportedColumns: ['question', 'reply', 'at'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: reviews,
    getCondition: userId => sql`${reviews.authorId} = ${userId} OR ${reviews.carerId} = ${userId}`,
    exportedColumns: ['stars', 'text', 'tags', 'createdAt'],
    erasure: { text: null },
  }),
  defineDataRule({
    table: files,
    getCondition: matchSettledSlipImages,
    exportedColumns: [],
    erasure: 'delete',
  }),
];

/** The tables that hold data about a carer, beyond the account. */
export const CARER_DATA_RULES = [
  defineDataRule({
    table: files,
    getCondition: userId =>
      sql`${files.id} = (SELECT photo_file_id FROM carers WHERE user_id = ${userId})`,
    exportedColumns: ['id', 'kind', 'createdAt'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: carers,
    getCondition: matchColumn(carers.userId),
    exportedColumns: [
      'kind',
      'status',
      'statusReason',
      'yearsExperience',
      'specialties',
      'traits',
      'languages',
      'province',
      'lat',
      'lng',
      'radiusKm',
      'workingWeekdays',
      'ratingAverage',
      'ratingCount',
      'identityCheckedAt',
      'backgroundCheckedAt',
      'licenseNumber',
      'licenseExpiresOn',
    ],
    erasure: {
      status: 'suspended',
      statusReason: null,
      yearsExperience: 0,
      specialties: [],
      traits: [],
      languages: [],
      lat: 0,
      lng: 0,
      identityCheckedAt: null,
      backgroundCheckedAt: null,
      licenseNumber: null,
      licenseExpiresOn: null,
    },
  }),
  defineDataRule({
    table: carerTimeOff,
    getCondition: matchColumn(carerTimeOff.carerId),
    exportedColumns: ['startDate', 'endDate'],
    erasure: 'delete',
  }),
  defineDataRule({
    table: bookingHistory,
    getCondition: userId =>
      sql`${bookingHistory.byUserId} = ${userId} AND ${bookingHistory.note} IS NOT NULL`,
    exportedColumns: ['note', 'at'],
    erasure: { note: null },
  }),
  defineDataRule({
    table: bookings,
    getCondition: matchColumn(bookings.carerId),
    exportedColumns: [
      'reference',
      'status',
      'service',
      'startsAt',
      'endsAt',
      'price',
      'adjustment',
    ],
    erasure: 'keep',
  }),
];
