import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import {
  assertFamilyAccess,
  assertHealthAccess,
  CARER_ACCESS_STATUSES,
  isProfileManager,
  listFamilyUserIds,
} from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { CacheTag } from '../codes/cache-tag.js';
import type { Context } from '../context.js';
import { getNextVersion } from '../database/edit-version.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { getOnlyRow } from '../database/rows.js';
import { acquireLock, runTransaction, type Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { publishChange } from '../realtime/realtime.service.js';
import { getThaiDate } from '../time/thai-time.js';
import { users } from '../users/users.tables.js';
import { endConsents, findCurrentConsent, recordConsent } from './consent.service.js';
import { buildConsentWithdrawnMessage } from './elders.notifications.js';
import type { Elder, ElderEdit, ElderFields, ElderSummary, NewElder } from './elders.schemas.js';
import { elderLinks, elders, type ElderRow } from './elders.tables.js';

const getEldersQuery = definePreparedQuery(database =>
  database
    .select({ id: elders.id, name: elders.name, sex: elders.sex })
    .from(elderLinks)
    .innerJoin(elders, eq(elders.id, elderLinks.elderId))
    .where(eq(elderLinks.userId, sql.placeholder('userId')))
    .orderBy(elderLinks.createdAt, elders.id)
    .prepare('list_elders'),
);

/** Returns the elders of `userId`, longest-linked first. */
export function listElders(
  context: Context,
  userId: string,
): Promise<(ElderSummary & Pick<ElderRow, 'sex'>)[]> {
  return getEldersQuery(context.database).execute({ userId });
}

export async function getElder(
  context: Context,
  user: CurrentUser,
  elderId: string,
): Promise<Elder> {
  const { offlineExpiresAt } = await assertHealthAccess(context, user, elderId);
  const { elder, updatedByName } = getOnlyRow(
    await context.database
      .select({ elder: elders, updatedByName: users.displayName })
      .from(elders)
      .leftJoin(users, eq(users.id, elders.updatedBy))
      .where(eq(elders.id, elderId)),
  );
  const { lat, lng } = elder;
  return {
    ...elder,
    address: context.cipher.decrypt(elder.address),
    pin: lat === null || lng === null ? null : { lat, lng },
    health: context.cipher.decryptNullable(elder.health),
    consent: user.role === 'carer' ? null : await findCurrentConsent(context, elderId),
    updatedByName: updatedByName ?? '',
    isClaimed: elder.elderUserId !== null,
    canManage: isProfileManager(user, elder),
    offlineExpiresAt,
  };
}

/** The caller checks access. */
export async function getElderRow({ database }: Context, elderId: string): Promise<ElderRow> {
  return getOnlyRow(await database.select().from(elders).where(eq(elders.id, elderId)));
}

/** Serialises changes to an elder's profile, family and bookings, and returns the profile. */
export async function lockElder(transaction: Transaction, elderId: string): Promise<ElderRow> {
  await acquireLock(transaction, `elder:${elderId}`);
  return getElderRow(transaction, elderId);
}

/** Like `lockElder`, but throws 403 unless `user` is in the family once the lock is held. */
export async function lockFamilyElder(
  transaction: Transaction,
  user: CurrentUser,
  elderId: string,
): Promise<ElderRow> {
  await acquireLock(transaction, `elder:${elderId}`);
  await assertFamilyAccess(transaction, user, elderId);
  return getElderRow(transaction, elderId);
}

/** Serialises changes to the set of elders of `user`. Take it before any elder lock. */
export async function lockAccount(transaction: Transaction, user: CurrentUser): Promise<void> {
  await acquireLock(transaction, `account:${user.id}`);
  const [account] = await transaction.database.select().from(users).where(eq(users.id, user.id));
  if (account?.deletedAt) throw new ApiError('unauthenticated', `User ${user.id} was deleted`);
}

export async function assertCanAddElder(context: Context, user: CurrentUser): Promise<void> {
  const elderCount = (await listElders(context, user.id)).length;
  const limit = context.config.rules.maxEldersPerAccount;
  if (user.role === 'elder' && elderCount > 0) {
    throw new ApiError('elder_profile_exists', `Elder account ${user.id} already has a profile`);
  }
  if (elderCount >= limit) {
    throw new ApiError('elder_limit_reached', `An account can have ${limit} elders`, {
      details: { limit },
    });
  }
}

export async function insertLink(
  transaction: Transaction,
  user: CurrentUser,
  elderId: string,
): Promise<void> {
  await transaction.database.insert(elderLinks).values({
    elderId,
    userId: user.id,
    doseRemindersEnabled: user.role === 'elder',
    createdAt: transaction.clock.now(),
  });
}

export function createElder(context: Context, user: CurrentUser, input: NewElder): Promise<Elder> {
  return runTransaction(context, async transaction => {
    const { database, clock } = transaction;
    await lockAccount(transaction, user);
    await acquireLock(transaction, `elder:${input.id}`);
    const isRetry = (await database.$count(elders, eq(elders.id, input.id))) > 0;
    if (isRetry) return getElder(transaction, user, input.id);

    await assertCanAddElder(transaction, user);
    await database.insert(elders).values({
      ...buildColumns(transaction, user, input),
      id: input.id,
      ownerUserId: user.role === 'relative' ? user.id : null,
      elderUserId: user.role === 'elder' ? user.id : null,
      createdAt: clock.now(),
    });
    await insertLink(transaction, user, input.id);
    if (input.health) await recordConsent(transaction, user, input.id, input.consent);
    await publishElderChange(transaction, input.id);
    return getElder(transaction, user, input.id);
  });
}

export function updateElder(
  context: Context,
  user: CurrentUser,
  elderId: string,
  edit: ElderEdit,
): Promise<Elder> {
  return runTransaction(context, async transaction => {
    const elder = await lockFamilyElder(transaction, user, elderId);
    const version = getNextVersion('elder', elder.version, edit.version);
    if (edit.health && !elder.health) await recordConsent(transaction, user, elderId, edit.consent);
    await transaction.database
      .update(elders)
      .set({ ...buildColumns(transaction, user, edit), version })
      .where(eq(elders.id, elderId));
    await publishElderChange(transaction, elderId);
    return getElder(transaction, user, elderId);
  });
}

/** Erases the health profile and tells the rest of the family. */
export function withdrawConsent(
  context: Context,
  user: CurrentUser,
  elderId: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const elder = await lockFamilyElder(transaction, user, elderId);
    await endConsents(transaction, user.id, elderId);
    if (!elder.health) return;

    await transaction.database
      .update(elders)
      .set({
        health: null,
        version: elder.version + 1,
        updatedBy: user.id,
        updatedAt: transaction.clock.now(),
      })
      .where(eq(elders.id, elderId));
    await notifyFamily(transaction, elderId, buildConsentWithdrawnMessage(user, elder), user.id);
    await publishElderChange(transaction, elderId);
  });
}

/** Makes the family and the assigned carers refetch the reads that provide `tags`. */
export async function publishElderChange(
  context: Context,
  elderId: string,
  tags: CacheTag[] = ['Elders', 'Links'],
): Promise<void> {
  const jobs = await context.database
    .selectDistinct({ carerId: sql<string>`${bookings.carerId}` })
    .from(bookings)
    .where(
      and(
        eq(bookings.elderId, elderId),
        inArray(bookings.status, CARER_ACCESS_STATUSES),
        isNotNull(bookings.carerId),
      ),
    );
  const userIds = [...(await listFamilyUserIds(context, elderId)), ...jobs.map(job => job.carerId)];
  await publishChange(context, userIds, tags);
}

function buildColumns(
  { cipher, clock }: Context,
  user: CurrentUser,
  { name, birthDate, sex, address, province, pin, health }: ElderFields,
): Omit<typeof elders.$inferInsert, 'id' | 'createdAt'> {
  if (birthDate > getThaiDate(clock.now())) {
    throw new ApiError('birth_date_in_future', `birthDate ${birthDate} is after today`, {
      fields: { birthDate: 'birth_date_in_future' },
    });
  }
  return {
    name,
    birthDate,
    sex,
    address: cipher.encrypt(address),
    province,
    lat: pin?.lat ?? null,
    lng: pin?.lng ?? null,
    health: health && cipher.encrypt(health),
    updatedBy: user.id,
    updatedAt: clock.now(),
  };
}
