import { randomInt } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import type { Context } from '../context.js';
import { acquireLock, runTransaction, type Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { addDays, addMinutes, addSeconds } from '../time/thai-time.js';
import type { User } from '../users/users.schemas.js';
import { findUserByPhone } from '../users/users.service.js';
import { signInCodes } from './auth.tables.js';
import { createSession } from './sessions.service.js';

const CODE_LENGTH = 6;

type SignInCodeRow = typeof signInCodes.$inferSelect;

interface IssuedCode {
  phone: string;
  expiresAt: Date;
  resendAt: Date;
}

interface SignInResult {
  token: string;
  user: User | null;
}

export async function sendSignInCode(context: Context, phone: string): Promise<IssuedCode> {
  const { rules } = context.config;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await context.rateLimiter.consume('signInCode', phone);
  const issuedCode = await runTransaction(context, transaction =>
    storeCode(transaction, phone, code),
  );

  const minutes = rules.signInCodeLifetimeMinutes;
  try {
    await context.smsGateway.send(
      phone,
      `${code} คือรหัสใกล้ใจ (${minutes} นาที) Your Klaijai code. อย่าบอกใคร`,
    );
  } catch (error) {
    context.logger.error({ err: error }, 'SmsGateway.send failed');
    await updateCode(context, phone, { resendAt: context.clock.now() });
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message');
  }
  return issuedCode;
}

export async function verifySignInCode(
  context: Context,
  phone: string,
  code: string,
): Promise<SignInResult> {
  // The error is returned rather than thrown, so that the failed attempt is committed.
  const result = await runTransaction(context, async transaction => {
    const row = await lockCode(transaction, phone);
    if (!row?.codeHash || row.expiresAt <= context.clock.now()) {
      throw new ApiError('code_expired', 'phone has no unused, unexpired code');
    }
    if (row.codeHash !== context.cipher.hashCode(phone + code)) {
      return recordFailedAttempt(transaction, row);
    }
    await updateCode(transaction, phone, { codeHash: null, failedAttemptCount: 0 });
    const user = await findUserByPhone(transaction, phone);
    return { token: await createSession(transaction, phone, user), user };
  });
  if (result instanceof ApiError) throw result;
  return result;
}

/** Deletes codes a day after they expire, when no lock can still apply. */
export async function deleteExpiredCodes({ database, clock }: Context): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, addDays(clock.now(), -1)));
}

async function storeCode(
  transaction: Transaction,
  phone: string,
  code: string,
): Promise<IssuedCode> {
  const { database, cipher, clock, config } = transaction;
  const previousCode = await lockCode(transaction, phone);
  const now = clock.now();
  if (previousCode?.codeHash && previousCode.resendAt > now) {
    throw new ApiError('code_resend_too_soon', 'A code was sent to phone too recently', {
      details: { retryAt: previousCode.resendAt, expiresAt: previousCode.expiresAt },
    });
  }

  const expiresAt = addMinutes(now, config.rules.signInCodeLifetimeMinutes);
  const resendAt = addSeconds(now, config.rules.signInResendSeconds);
  const values = { codeHash: cipher.hashCode(phone + code), expiresAt, resendAt };
  await database
    .insert(signInCodes)
    .values({ phone, ...values })
    .onConflictDoUpdate({ target: signInCodes.phone, set: values });
  return { phone, expiresAt, resendAt };
}

/** Serialises requests for `phone` and returns its row. Throws while the number is locked out. */
async function lockCode(
  transaction: Transaction,
  phone: string,
): Promise<SignInCodeRow | undefined> {
  await acquireLock(transaction, `phone:${phone}`);
  const [row] = await transaction.database
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.phone, phone));
  if (row?.lockedUntil && row.lockedUntil > transaction.clock.now()) {
    throw createLockedError(row.lockedUntil);
  }
  return row;
}

async function recordFailedAttempt(
  transaction: Transaction,
  row: SignInCodeRow,
): Promise<ApiError> {
  const { signInMaxAttempts, signInLockMinutes } = transaction.config.rules;
  const failedAttemptCount = row.failedAttemptCount + 1;
  if (failedAttemptCount < signInMaxAttempts) {
    await updateCode(transaction, row.phone, { failedAttemptCount });
    return new ApiError('code_incorrect', 'code does not match the code sent to phone', {
      details: { remainingAttemptCount: signInMaxAttempts - failedAttemptCount },
    });
  }
  const lockedUntil = addMinutes(transaction.clock.now(), signInLockMinutes);
  await updateCode(transaction, row.phone, { codeHash: null, failedAttemptCount: 0, lockedUntil });
  return createLockedError(lockedUntil);
}

async function updateCode(
  context: Context,
  phone: string,
  values: Partial<SignInCodeRow>,
): Promise<void> {
  await context.database.update(signInCodes).set(values).where(eq(signInCodes.phone, phone));
}

function createLockedError(retryAt: Date): ApiError {
  return new ApiError('phone_locked', 'phone is locked after too many incorrect codes', {
    details: { retryAt },
  });
}
