import { and, eq } from 'drizzle-orm';
import {
  assertFamilyAccess,
  assertProfileManager,
  isProfileManager,
  listFamilyUserIds,
} from '../access/access.service.js';
import { assistantMessages } from '../assistant/assistant.tables.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { getElderRow, lockFamilyElder, publishElderChange } from '../elders/elders.service.js';
import { elderLinks, elders, type ElderRow } from '../elders/elders.tables.js';
import { ApiError } from '../http/api-error.js';
import { notifications } from '../notifications/notifications.tables.js';
import { notifyUsers } from '../notifications/notify.service.js';
import { publishAccessEnded, publishChange } from '../realtime/realtime.service.js';
import { users } from '../users/users.tables.js';
import { expireLinkCodes } from './link-codes.service.js';
import { buildNewOwnerMessage, buildRemovedMessage } from './links.notifications.js';
import type { Family, LinkCodeKind } from './links.schemas.js';

export async function getFamily(
  context: Context,
  user: CurrentUser,
  elderId: string,
): Promise<Family> {
  await assertFamilyAccess(context, user, elderId);
  const elder = await getElderRow(context, elderId);
  const rows = await context.database
    .select({ member: users, linkedAt: elderLinks.createdAt })
    .from(elderLinks)
    .innerJoin(users, eq(users.id, elderLinks.userId))
    .where(eq(elderLinks.elderId, elderId))
    .orderBy(elderLinks.createdAt, users.id);

  const isManager = isProfileManager(user, elder);
  const managerCodeKinds: LinkCodeKind[] = elder.elderUserId ? ['link'] : ['link', 'claim'];
  return {
    elderName: elder.name,
    codeKinds: isManager ? managerCodeKinds : [],
    members: rows.map(({ member, linkedAt }) => ({
      userId: member.id,
      displayName: member.displayName,
      phone: member.phone ?? '',
      role: member.role,
      isManager: isProfileManager(member, elder),
      isSelf: member.id === user.id,
      linkedAt,
      canUnlink:
        member.role === 'relative' && rows.length > 1 && (isManager || member.id === user.id),
    })),
  };
}

/** Ends the link of the relative `userId`: the caller's own, or another's if they manage it. */
export function unlinkRelative(
  context: Context,
  user: CurrentUser,
  elderId: string,
  userId: string,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const elder = await lockFamilyElder(transaction, user, elderId);
    const isSelf = userId === user.id;
    if (!isSelf) assertProfileManager(user, elder);
    if (userId === elder.elderUserId) {
      throw new ApiError('forbidden', 'An elder account cannot unlink from its own profile');
    }
    const familyUserIds = await listFamilyUserIds(transaction, elderId);
    if (!familyUserIds.includes(userId)) return;
    if (familyUserIds.length === 1) {
      throw new ApiError('last_family_member', 'The last account must delete the profile instead');
    }
    await leaveFamily(transaction, elder, userId);
    if (!isSelf) await notifyUsers(transaction, [userId], buildRemovedMessage(user, elder));
  });
}

/** Removes `userId` from a family that keeps another member. `elder` must be locked. */
export async function leaveFamily(
  transaction: Transaction,
  elder: ElderRow,
  userId: string,
): Promise<void> {
  await deleteLink(transaction, elder.id, userId);
  if (isProfileManager({ id: userId }, elder)) await expireLinkCodes(transaction, elder.id);

  const elderUserId = elder.elderUserId === userId ? null : elder.elderUserId;
  const needsOwner = elder.ownerUserId === userId || (!elder.ownerUserId && !elderUserId);
  const ownerUserId = needsOwner
    ? await findLongestLinkedRelativeId(transaction, elder.id)
    : elder.ownerUserId;
  await transaction.database
    .update(elders)
    .set({ elderUserId, ownerUserId })
    .where(eq(elders.id, elder.id));

  if (ownerUserId && isProfileManager({ id: userId }, elder)) {
    await notifyUsers(transaction, [ownerUserId], buildNewOwnerMessage(elder));
  }
  await publishElderChange(transaction, elder.id);
}

/** Deletes the link with the account's messages about the elder, and clears its phones. */
export async function deleteLink(
  transaction: Transaction,
  elderId: string,
  userId: string,
): Promise<void> {
  const { database } = transaction;
  await database
    .delete(elderLinks)
    .where(and(eq(elderLinks.elderId, elderId), eq(elderLinks.userId, userId)));
  await database
    .delete(notifications)
    .where(and(eq(notifications.elderId, elderId), eq(notifications.userId, userId)));
  await database
    .delete(assistantMessages)
    .where(and(eq(assistantMessages.elderId, elderId), eq(assistantMessages.userId, userId)));
  await publishAccessEnded(transaction, userId, elderId);
  await publishChange(transaction, [userId], ['Elders', 'Bookings', 'Payments', 'Notifications']);
}

async function findLongestLinkedRelativeId(
  context: Context,
  elderId: string,
): Promise<string | null> {
  const [relative] = await context.database
    .select({ id: users.id })
    .from(elderLinks)
    .innerJoin(users, eq(users.id, elderLinks.userId))
    .where(and(eq(elderLinks.elderId, elderId), eq(users.role, 'relative')))
    .orderBy(elderLinks.createdAt, users.id)
    .limit(1);
  return relative?.id ?? null;
}
