import { and, eq, gt, lt } from 'drizzle-orm';
import { assertProfileManager, listFamilyUserIds } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { recordConsent } from '../elders/consent.service.js';
import type { ElderSummary } from '../elders/elders.schemas.js';
import {
  assertCanAddElder,
  insertLink,
  lockAccount,
  lockElder,
  lockFamilyElder,
  publishElderChange,
} from '../elders/elders.service.js';
import { elders, type ElderRow } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import { notifyUsers } from '../notifications/notify.service.js';
import { addDays, addMinutes } from '../time/thai-time.js';
import { generateLinkCode } from './link-code.js';
import { buildLinkedMessage } from './links.notifications.js';
import type { LinkCode, LinkCodeKind, Redemption } from './links.schemas.js';
import { linkAttempts, linkCodes, type LinkCodeRow } from './links.tables.js';

export function issueLinkCode(
  context: Context,
  user: CurrentUser,
  elderId: string,
  kind: LinkCodeKind,
): Promise<LinkCode> {
  return runTransaction(context, async transaction => {
    const { database, cipher, clock, config } = transaction;
    const elder = await lockFamilyElder(transaction, user, elderId);
    assertProfileManager(user, elder);
    if (kind === 'claim' && elder.elderUserId) {
      throw new ApiError('elder_profile_exists', `Elder ${elderId} is already claimed`);
    }
    const code = generateLinkCode();
    const issuedAt = clock.now();
    const expiresAt = addMinutes(issuedAt, config.rules.linkCodeLifetimeMinutes);
    await database
      .insert(linkCodes)
      .values({ codeHash: cipher.hashCode(code), elderId, kind, expiresAt });
    return { code, issuedAt, expiresAt };
  });
}

/** Returns the elder's name and leaves the code unused. */
export function previewLinkCode(
  context: Context,
  user: CurrentUser,
  code: string,
): Promise<{ name: string }> {
  return runWithValidCode(context, user, code, async (_transaction, { name }) => ({ name }));
}

export function redeemLinkCode(
  context: Context,
  user: CurrentUser,
  { code, consent }: Redemption,
): Promise<ElderSummary> {
  return runWithValidCode(context, user, code, async (transaction, elder, linkCode) => {
    const { database, clock } = transaction;
    await database
      .update(linkCodes)
      .set({ usedAt: clock.now() })
      .where(eq(linkCodes.codeHash, linkCode.codeHash));
    await insertLink(transaction, user, elder.id);
    if (linkCode.kind === 'claim') {
      await recordConsent(transaction, user, elder.id, consent);
      await database.update(elders).set({ elderUserId: user.id }).where(eq(elders.id, elder.id));
      await expireLinkCodes(transaction, elder.id);
    }
    const recipientIds = [elder.elderUserId, elder.ownerUserId].filter(id => id !== null);
    await notifyUsers(transaction, recipientIds, buildLinkedMessage(user, elder));
    await publishElderChange(transaction, elder.id);
    return { id: elder.id, name: elder.name };
  });
}

/** Ends the elder's open codes, whose issuer may no longer manage the profile. */
export async function expireLinkCodes(transaction: Transaction, elderId: string): Promise<void> {
  const now = transaction.clock.now();
  await transaction.database
    .update(linkCodes)
    .set({ expiresAt: now })
    .where(and(eq(linkCodes.elderId, elderId), gt(linkCodes.expiresAt, now)));
}

export async function deleteOldLinkCodes({ database, clock, config }: Context): Promise<void> {
  const cutoff = addDays(clock.now(), -config.rules.linkCodeRetentionDays);
  await database.delete(linkCodes).where(lt(linkCodes.expiresAt, cutoff));
}

/** Runs `callback` under the account and elder locks if `user` may redeem `code`. */
async function runWithValidCode<Result>(
  context: Context,
  user: CurrentUser,
  code: string,
  callback: (transaction: Transaction, elder: ElderRow, linkCode: LinkCodeRow) => Promise<Result>,
): Promise<Result> {
  // The error is returned rather than thrown, so that the failed attempt is committed.
  const result = await runTransaction(context, async transaction => {
    await lockAccount(transaction, user);
    const failedAttemptCount = await getFailedAttemptCount(transaction, user);
    const elderId = (await findLinkCode(transaction, code))?.elderId;
    if (!elderId) return recordFailedAttempt(transaction, user, failedAttemptCount + 1);

    // Another account may have used the code while this one waited for the lock.
    const elder = await lockElder(transaction, elderId);
    const linkCode = await findLinkCode(transaction, code);
    if (!linkCode || linkCode.usedAt || linkCode.expiresAt <= transaction.clock.now()) {
      throw new ApiError('link_code_expired', 'code has expired or was already used');
    }
    await assertCanJoinFamily(transaction, user, linkCode);
    return callback(transaction, elder, linkCode);
  });
  if (result instanceof ApiError) throw result;
  return result;
}

async function findLinkCode(context: Context, code: string): Promise<LinkCodeRow | undefined> {
  const [linkCode] = await context.database
    .select()
    .from(linkCodes)
    .where(eq(linkCodes.codeHash, context.cipher.hashCode(code)));
  return linkCode;
}

async function assertCanJoinFamily(
  context: Context,
  user: CurrentUser,
  { kind, elderId }: LinkCodeRow,
): Promise<void> {
  if (kind === 'claim' && user.role !== 'elder') {
    throw new ApiError('link_code_for_elder', 'A claim code requires the role elder');
  }
  if (kind === 'link' && user.role !== 'relative') {
    throw new ApiError('link_code_for_relative', 'A link code requires the role relative');
  }
  const familyUserIds = await listFamilyUserIds(context, elderId);
  if (familyUserIds.includes(user.id)) {
    throw new ApiError('already_linked', `User ${user.id} is already linked to this elder`);
  }
  const limit = context.config.rules.maxFamilySize;
  if (familyUserIds.length >= limit) {
    throw new ApiError('family_limit_reached', `An elder can have ${limit} linked accounts`, {
      details: { limit },
    });
  }
  await assertCanAddElder(context, user);
}

/** Throws while `user` is locked out. A valid code does not reset the count; only time does. */
async function getFailedAttemptCount(context: Context, user: CurrentUser): Promise<number> {
  const [attempts] = await context.database
    .select()
    .from(linkAttempts)
    .where(and(eq(linkAttempts.userId, user.id), gt(linkAttempts.resetsAt, context.clock.now())));
  if (attempts && attempts.failedAttemptCount >= context.config.rules.linkMaxAttempts) {
    throw createLockedError(attempts.resetsAt);
  }
  return attempts?.failedAttemptCount ?? 0;
}

async function recordFailedAttempt(
  { database, clock, config }: Transaction,
  user: CurrentUser,
  failedAttemptCount: number,
): Promise<ApiError> {
  const resetsAt = addMinutes(clock.now(), config.rules.linkLockMinutes);
  await database
    .insert(linkAttempts)
    .values({ userId: user.id, failedAttemptCount, resetsAt })
    .onConflictDoUpdate({ target: linkAttempts.userId, set: { failedAttemptCount, resetsAt } });

  const remainingAttemptCount = config.rules.linkMaxAttempts - failedAttemptCount;
  if (remainingAttemptCount <= 0) return createLockedError(resetsAt);
  return new ApiError('link_code_incorrect', 'code does not match an issued code', {
    details: { remainingAttemptCount },
  });
}

function createLockedError(retryAt: Date): ApiError {
  return new ApiError('link_locked', 'The account is locked after too many incorrect codes', {
    details: { retryAt },
  });
}
