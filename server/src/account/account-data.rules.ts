import { sql } from 'drizzle-orm';
import { assistantMessages } from '../assistant/assistant.tables.js';
import { sessions, signInCodes } from '../auth/auth.tables.js';
import { bookings } from '../bookings/bookings.tables.js';
import { carers, carerTimeOff } from '../carers/carers.tables.js';
import { elderLinks } from '../elders/elders.tables.js';
import { files } from '../files/files.tables.js';
import { linkAttempts } from '../links/links.tables.js';
import { notifications } from '../notifications/notifications.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import { users } from '../users/users.tables.js';
import { defineDataRule, matchColumn } from './data-rule.js';

/** Every table that holds data about an account of any role. */
export const ACCOUNT_DATA_RULES = [
  defineDataRule({
    table: signInCodes,
    getCondition: userId =>
      sql`${signInCodes.phone} = (SELECT phone FROM users WHERE id = ${userId})`,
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
