import { and, desc, eq, isNull } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import type { Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { users } from '../users/users.tables.js';
import type { Consent, NewConsent } from './consent.schemas.js';
import { consents } from './elders.tables.js';

/** Throws unless `consent` is present and its basis fits the role of `user`. */
export async function recordConsent(
  transaction: Transaction,
  user: CurrentUser,
  elderId: string,
  consent: NewConsent | undefined,
): Promise<void> {
  if (!consent || (consent.basis === 'self') !== (user.role === 'elder')) {
    throw new ApiError(
      'consent_required',
      'consent is required, with basis self for an elder and another basis for a relative',
      { fields: { consent: 'consent_required' } },
    );
  }
  await transaction.database
    .insert(consents)
    .values({ ...consent, elderId, givenBy: user.id, givenAt: transaction.clock.now() });
}

export async function findCurrentConsent(
  context: Context,
  elderId: string,
): Promise<Consent | null> {
  const [consent] = await context.database
    .select({
      basis: consents.basis,
      wordingVersion: consents.wordingVersion,
      givenByName: users.displayName,
      givenAt: consents.givenAt,
    })
    .from(consents)
    .innerJoin(users, eq(users.id, consents.givenBy))
    .where(and(eq(consents.elderId, elderId), isNull(consents.withdrawnAt)))
    .orderBy(desc(consents.id))
    .limit(1);
  return consent ?? null;
}

export async function endConsents(
  transaction: Transaction,
  userId: string,
  elderId: string,
): Promise<void> {
  await transaction.database
    .update(consents)
    .set({ withdrawnBy: userId, withdrawnAt: transaction.clock.now() })
    .where(and(eq(consents.elderId, elderId), isNull(consents.withdrawnAt)));
}
