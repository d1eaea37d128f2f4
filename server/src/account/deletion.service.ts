import { eq } from 'drizzle-orm';
import { assertProfileManager, listFamilyUserIds } from '../access/access.service.js';
import { endUserSessions, type CurrentUser } from '../auth/sessions.service.js';
import { hasActiveBooking } from '../bookings/booking-reads.service.js';
import type { Context } from '../context.js';
import { acquireLock, runTransaction, type Transaction } from '../database/transaction.js';
import { endConsents } from '../elders/consent.service.js';
import { buildElderDeletedMessage } from '../elders/elders.notifications.js';
import { listElders, lockAccount, lockElder, lockFamilyElder } from '../elders/elders.service.js';
import { elders } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import { deleteLink, leaveFamily } from '../links/links.service.js';
import { notifyUsers } from '../notifications/notify.service.js';
import { publishStaffChange } from '../realtime/realtime.service.js';
import { users } from '../users/users.tables.js';
import { ACCOUNT_DATA_RULES, CARER_DATA_RULES } from './account-data.rules.js';
import { eraseSubject } from './data-rule.js';
import { ELDER_DATA_RULES } from './elder-data.rules.js';

export function deleteElder(context: Context, user: CurrentUser, elderId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const elder = await lockFamilyElder(transaction, user, elderId);
    assertProfileManager(user, elder);
    if (await hasActiveBooking(transaction, { elderId })) {
      throw new ApiError('elder_has_active_job', `Elder ${elderId} has an active booking`);
    }
    const otherUserIds = (await listFamilyUserIds(transaction, elderId)).filter(
      userId => userId !== user.id,
    );
    await eraseElder(transaction, user, elderId);
    await notifyUsers(transaction, otherUserIds, buildElderDeletedMessage(user, elder));
  });
}

export function deleteAccount(context: Context, user: CurrentUser): Promise<void> {
  return runTransaction(context, async transaction => {
    await lockAccount(transaction, user);
    if (user.role === 'carer') await eraseCarer(transaction, user);
    else await leaveAllFamilies(transaction, user);

    await endUserSessions(transaction, user.id);
    await eraseSubject(transaction, ACCOUNT_DATA_RULES, user.id);
    await transaction.database
      .update(users)
      .set({ deletedAt: transaction.clock.now() })
      .where(eq(users.id, user.id));
  });
}

/** Hands each shared profile to the rest of its family, and erases the others. */
async function leaveAllFamilies(transaction: Transaction, user: CurrentUser): Promise<void> {
  // Sorted, so that two relatives who delete their accounts at once cannot deadlock.
  const elderIds = (await listElders(transaction, user.id)).map(elder => elder.id).sort();
  for (const elderId of elderIds) {
    const elder = await lockElder(transaction, elderId);
    const familyUserIds = await listFamilyUserIds(transaction, elderId);
    if (familyUserIds.some(userId => userId !== user.id)) {
      await leaveFamily(transaction, elder, user.id);
    } else if (await hasActiveBooking(transaction, { elderId })) {
      throw new ApiError(
        'account_has_active_job',
        `User ${user.id} is the only account of elder ${elderId}, who has an active booking`,
        { details: { elderName: elder.name } },
      );
    } else {
      await eraseElder(transaction, user, elderId);
    }
  }
}

async function eraseElder(
  transaction: Transaction,
  user: CurrentUser,
  elderId: string,
): Promise<void> {
  const { database, cipher, clock } = transaction;
  await eraseSubject(transaction, ELDER_DATA_RULES, elderId);
  for (const userId of await listFamilyUserIds(transaction, elderId)) {
    await deleteLink(transaction, elderId, userId);
  }
  await endConsents(transaction, user.id, elderId);
  await database
    .update(elders)
    .set({ address: cipher.encrypt(''), deletedAt: clock.now() })
    .where(eq(elders.id, elderId));
}

async function eraseCarer(transaction: Transaction, { id: carerId }: CurrentUser): Promise<void> {
  await acquireLock(transaction, `carer:${carerId}`);
  if (await hasActiveBooking(transaction, { carerId })) {
    throw new ApiError('carer_has_active_job', `Carer ${carerId} has an active booking`);
  }
  await eraseSubject(transaction, CARER_DATA_RULES, carerId);
  await publishStaffChange(transaction, ['Carers', 'Attention']);
}
