import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { getElder, listElders } from '../elders/elders.service.js';
import { elderLinks, elders } from '../elders/elders.tables.js';
import { listCurrentMedications } from '../medications/medications.queries.js';
import { users } from '../users/users.tables.js';
import type { EmergencyCard } from './emergency.schemas.js';

export async function getEmergencyCard(
  context: Context,
  user: CurrentUser,
  elderId: string,
): Promise<EmergencyCard> {
  const elder = await getElder(context, user, elderId);
  const medications = await listCurrentMedications(context, elderId);
  const contacts = await context.database
    .select({
      userId: users.id,
      name: users.displayName,
      phone: sql<string>`${users.phone}`,
      role: users.role,
    })
    .from(elderLinks)
    .innerJoin(users, eq(users.id, elderLinks.userId))
    .innerJoin(elders, eq(elders.id, elderLinks.elderId))
    .where(and(eq(elderLinks.elderId, elderId), ne(users.id, user.id)))
    .orderBy(desc(sql`(${users.id} = ${elders.ownerUserId}) IS TRUE`), elderLinks.createdAt);
  return {
    ...elder,
    elderId,
    medications: medications.filter(medication => medication.status === 'active'),
    contacts,
  };
}

export async function listEmergencyCards(
  context: Context,
  user: CurrentUser,
): Promise<EmergencyCard[]> {
  const linkedElders = await listElders(context, user.id);
  return Promise.all(linkedElders.map(({ id }) => getEmergencyCard(context, user, id)));
}
