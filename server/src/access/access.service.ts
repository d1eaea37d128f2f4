import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import { carers } from '../carers/carers.tables.js';
import type { BookingStatus } from '../codes/booking.codes.js';
import type { Context } from '../context.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { elderLinks, type ElderRow } from '../elders/elders.tables.js';
import type { FileKind } from '../files/files.tables.js';
import { ApiError } from '../http/api-error.js';
import { addHours } from '../time/thai-time.js';

/** The statuses in which the assigned carer may read the elder's profile and doses. */
export const CARER_ACCESS_STATUSES: BookingStatus[] = [
  'matched',
  'awaiting_deposit',
  'confirmed',
  'in_progress',
];

/** A SQL condition: `userId` is the elder's own account or a linked relative. */
export function buildFamilyCondition(userId: string | SQLWrapper, elderId: SQLWrapper): SQL {
  return sql`EXISTS (SELECT 1 FROM elder_links AS family_link WHERE family_link.user_id = ${userId} AND family_link.elder_id = ${elderId})`;
}

/** A SQL array of the IDs of the elder's own account and linked relatives. */
export function selectFamilyUserIds(elderId: SQLWrapper): SQL<string[]> {
  return sql`ARRAY(SELECT family_link.user_id FROM elder_links AS family_link WHERE family_link.elder_id = ${elderId})`;
}

const getFamilyQuery = definePreparedQuery(database =>
  database
    .select({ userId: elderLinks.userId })
    .from(elderLinks)
    .where(eq(elderLinks.elderId, sql.placeholder('elderId')))
    .prepare('list_family_user_ids'),
);

export async function listFamilyUserIds(context: Context, elderId: string): Promise<string[]> {
  const rows = await getFamilyQuery(context.database).execute({ elderId });
  return rows.map(row => row.userId);
}

/** `familyUserIds` comes from `listFamilyUserIds` or `selectFamilyUserIds`. */
export function hasFamilyAccess(user: CurrentUser, familyUserIds: string[]): boolean {
  return familyUserIds.includes(user.id);
}

async function isFamilyMember(
  context: Context,
  user: CurrentUser,
  elderId: string,
): Promise<boolean> {
  return hasFamilyAccess(user, await listFamilyUserIds(context, elderId));
}

function createForbiddenError(user: CurrentUser, resource: string): ApiError {
  return new ApiError('forbidden', `User ${user.id} has no access to ${resource}`);
}

/** Throws 403 unless `user` is in the elder's family. An unknown `elderId` also gives 403. */
export async function assertFamilyAccess(
  context: Context,
  user: CurrentUser,
  elderId: string,
): Promise<void> {
  if (!(await isFamilyMember(context, user, elderId))) {
    throw createForbiddenError(user, `elder ${elderId}`);
  }
}

type ProfileAccounts = Pick<ElderRow, 'id' | 'elderUserId' | 'ownerUserId'>;

/** The manager is the elder's own account, or the owner while the profile is unclaimed. */
export function isProfileManager(user: Pick<CurrentUser, 'id'>, elder: ProfileAccounts): boolean {
  return user.id === (elder.elderUserId ?? elder.ownerUserId);
}

/** Throws 403 unless `user` may delete the profile, issue its codes and remove its relatives. */
export function assertProfileManager(user: CurrentUser, elder: ProfileAccounts): void {
  if (!isProfileManager(user, elder)) {
    throw createForbiddenError(user, `the management of elder ${elder.id}`);
  }
}

/** The jobs through which a verified carer has access to the elder, earliest first. */
export function listCarerAccessJobs(
  context: Context,
  carerId: string,
  elderId: string,
): Promise<{ id: string; endsAt: Date }[]> {
  return context.database
    .select({ id: bookings.id, endsAt: bookings.endsAt })
    .from(bookings)
    .innerJoin(carers, eq(carers.userId, bookings.carerId))
    .where(
      and(
        eq(bookings.elderId, elderId),
        eq(bookings.carerId, carerId),
        inArray(bookings.status, CARER_ACCESS_STATUSES),
        eq(carers.status, 'verified'),
      ),
    )
    .orderBy(bookings.startsAt);
}

/**
 * Throws 403 unless `user` is in the elder's family or is an assigned carer. A carer's read is
 * audited against their earliest job. For a carer it returns the instant at which an offline copy
 * expires, otherwise null.
 */
export async function assertHealthAccess(
  context: Context,
  user: CurrentUser,
  elderId: string,
): Promise<{ offlineExpiresAt: Date | null }> {
  if (user.role !== 'carer') {
    await assertFamilyAccess(context, user, elderId);
    return { offlineExpiresAt: null };
  }
  const jobs = await listCarerAccessJobs(context, user.id, elderId);
  const [nextJob, lastJob] = [jobs.at(0), jobs.at(-1)];
  if (!nextJob || !lastJob) throw createForbiddenError(user, `elder ${elderId}`);

  await recordAuditEntry(context, {
    actorId: user.id,
    action: 'health_profile_viewed',
    elderId,
    bookingId: nextJob.id,
  });
  return { offlineExpiresAt: addHours(lastJob.endsAt, context.config.rules.offlineProfileHours) };
}

/** Throws 403 unless `user` is the carer who accepted `booking`. */
export function assertAssignedCarer(
  user: CurrentUser,
  booking: { id: string; carerId: string | null },
): void {
  if (booking.carerId !== user.id) throw createForbiddenError(user, `booking ${booking.id}`);
}

/** Throws 403 unless `booking` is one of the jobs through which the carer `user` has access. */
export async function assertJobAccess(
  context: Context,
  user: CurrentUser,
  booking: { id: string; elderId: string },
): Promise<void> {
  const jobs = await listCarerAccessJobs(context, user.id, booking.elderId);
  if (!jobs.some(job => job.id === booking.id)) {
    throw createForbiddenError(user, `booking ${booking.id}`);
  }
}

/** Returns the booking if `user` may join its socket room. */
export async function findWatchableBooking(
  context: Context,
  user: CurrentUser,
  bookingId: string,
): Promise<{ elderId: string } | undefined> {
  const [booking] = await context.database
    .select({ elderId: bookings.elderId })
    .from(bookings)
    .where(eq(bookings.id, bookingId));
  if (!booking || user.role === 'staff') return booking;

  if (user.role === 'carer') {
    const jobs = await listCarerAccessJobs(context, user.id, booking.elderId);
    return jobs.some(job => job.id === bookingId) ? booking : undefined;
  }
  return (await isFamilyMember(context, user, booking.elderId)) ? booking : undefined;
}

export async function assertFileAccess(
  context: Context,
  user: CurrentUser,
  file: { id: string; kind: FileKind; elderId: string | null },
): Promise<void> {
  if (file.kind === 'carer_photo') return;
  if (file.kind === 'slip' && user.role === 'staff') return;
  if (!file.elderId) throw createForbiddenError(user, `file ${file.id}`);

  if (file.kind === 'slip') await assertFamilyAccess(context, user, file.elderId);
  else await assertHealthAccess(context, user, file.elderId);
}
