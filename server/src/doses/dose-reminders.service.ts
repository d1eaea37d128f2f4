import { and, eq } from 'drizzle-orm';
import { assertFamilyAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { elderLinks, elders } from '../elders/elders.tables.js';
import { publishChange } from '../realtime/realtime.service.js';
import { addDays } from '../time/thai-time.js';
import { loadDoses } from './doses.queries.js';
import type { ElderReminders } from './doses.schemas.js';

/** iOS keeps 64 pending notifications, and a daily medicine fills them in as many days. */
const MAX_TIME_COUNT = 64;
const HORIZON_DAYS = 64;

async function listPendingTimes(context: Context, elderId: string): Promise<Date[]> {
  const from = context.clock.now();
  const { doses } = await loadDoses(context, elderId, { from, until: addDays(from, HORIZON_DAYS) });
  const times = new Set(doses.filter(dose => !dose.log).map(dose => +dose.scheduledAt));
  return [...times].slice(0, MAX_TIME_COUNT).map(time => new Date(time));
}

/** Returns, for each elder of `userId`, the times at which that user's phone should remind. */
export async function listDoseReminders(
  context: Context,
  userId: string,
): Promise<ElderReminders[]> {
  const links = await context.database
    .select({
      elderId: elders.id,
      elderName: elders.name,
      isEnabled: elderLinks.doseRemindersEnabled,
    })
    .from(elderLinks)
    .innerJoin(elders, eq(elders.id, elderLinks.elderId))
    .where(eq(elderLinks.userId, userId))
    .orderBy(elderLinks.createdAt, elders.id);

  const reminders: ElderReminders[] = [];
  for (const link of links) {
    const times = link.isEnabled ? await listPendingTimes(context, link.elderId) : [];
    reminders.push({ ...link, times });
  }
  return reminders;
}

export async function setDoseReminders(
  context: Context,
  user: CurrentUser,
  elderId: string,
  isEnabled: boolean,
): Promise<void> {
  await assertFamilyAccess(context, user, elderId);
  await context.database
    .update(elderLinks)
    .set({ doseRemindersEnabled: isEnabled })
    .where(and(eq(elderLinks.userId, user.id), eq(elderLinks.elderId, elderId)));
  await publishChange(context, [user.id], ['Doses']);
}
