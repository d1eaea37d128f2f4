import { and, gte, inArray, lt, sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import { runTransaction, type Transaction } from '../database/transaction.js';
import { getElderRow, publishElderChange } from '../elders/elders.service.js';
import { medicationVersions } from '../medications/medications.tables.js';
import { notifyFamily } from '../notifications/notify.service.js';
import { addHours, getThaiDate } from '../time/thai-time.js';
import { buildDoses, findNextDoseTime } from './dose-schedule.js';
import { buildMissedDoseMessage } from './doses.notifications.js';
import { buildUnfinishedCondition } from './doses.queries.js';
import { doseAlertCursors, doseLogs } from './doses.tables.js';

const BATCH_SIZE = 100;
/** Most elders share a few dose times. The limit lets the other periodic tasks run in between. */
const MAX_BATCHES_PER_RUN = 100;

/** Makes the periodic task check the elder's doses from `checkFrom` on. */
export async function rewindAlertCursor(
  transaction: Transaction,
  elderId: string,
  checkFrom: Date,
): Promise<void> {
  await transaction.database
    .insert(doseAlertCursors)
    .values({ elderId, checkFrom })
    .onConflictDoUpdate({
      target: doseAlertCursors.elderId,
      set: { checkFrom: sql`least(${doseAlertCursors.checkFrom}, excluded.check_from)` },
    });
}

/** Alerts the linked relatives, at most once for each of `doseTimes`. */
export async function sendMissedDoseAlerts(
  transaction: Transaction,
  elderId: string,
  doseTimes: Date[],
): Promise<void> {
  const elder = await getElderRow(transaction, elderId);
  for (const doseTime of new Set(doseTimes.map(Number))) {
    const message = buildMissedDoseMessage(elder, new Date(doseTime));
    await notifyFamily(transaction, elderId, message, elder.elderUserId);
  }
}

async function moveAlertCursors(
  { database }: Transaction,
  cursors: { elderId: string; checkFrom: Date | null }[],
): Promise<void> {
  const finishedIds = cursors.filter(cursor => !cursor.checkFrom).map(cursor => cursor.elderId);
  await database.delete(doseAlertCursors).where(inArray(doseAlertCursors.elderId, finishedIds));
  await database.execute(sql`
    UPDATE ${doseAlertCursors} SET check_from = moved."checkFrom"
    FROM json_to_recordset(${JSON.stringify(cursors)}) AS moved("elderId" uuid, "checkFrom" timestamptz)
    WHERE elder_id = moved."elderId"`);
}

/** Checks one batch of elders with a fixed number of queries, plus the alerts. Returns its size. */
async function processAlertBatch(transaction: Transaction): Promise<number> {
  const { database, clock, config, logger } = transaction;
  const until = addHours(clock.now(), -config.rules.doseMissedHours);
  // After downtime, older doses still show as missed, but are too stale to alert about.
  const from = addHours(until, -config.rules.doseAlertMaxDelayHours);
  const cursors = await database
    .select()
    .from(doseAlertCursors)
    .where(lt(doseAlertCursors.checkFrom, until))
    .orderBy(doseAlertCursors.checkFrom)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  if (cursors.length === 0) return 0;

  const elderIds = cursors.map(cursor => cursor.elderId);
  // A dose confirmed early can refer to a version that an edit closed before `from`.
  const versionsFrom = addHours(from, -config.rules.doseEarlyHours);
  const versions = await database
    .select()
    .from(medicationVersions)
    .where(
      and(
        inArray(medicationVersions.elderId, elderIds),
        buildUnfinishedCondition(versionsFrom, getThaiDate(from)),
      ),
    );
  const logs = await database
    .select()
    .from(doseLogs)
    .where(and(inArray(doseLogs.elderId, elderIds), gte(doseLogs.scheduledAt, from)));

  const movedCursors = [];
  for (const { elderId, checkFrom } of cursors) {
    const elderVersions = versions.filter(version => version.elderId === elderId);
    const elderLogs = logs.filter(log => log.elderId === elderId);
    const period = { from: checkFrom > from ? checkFrom : from, until };
    const missedTimes = buildDoses(elderVersions, elderLogs, period)
      .filter(dose => !dose.log)
      .map(dose => dose.scheduledAt);
    if (missedTimes.length > 0) {
      await runTransaction(transaction, async savepoint => {
        await sendMissedDoseAlerts(savepoint, elderId, missedTimes);
        await publishElderChange(savepoint, elderId, ['Doses']);
      }).catch(error => logger.error({ err: error, elderId }, 'Missed-dose alert failed'));
    }
    movedCursors.push({ elderId, checkFrom: findNextDoseTime(elderVersions, until) });
  }
  await moveAlertCursors(transaction, movedCursors);
  return cursors.length;
}

/** A periodic task. It reads only the elders who have a dose that became overdue. */
export async function processMissedDoses(context: Context): Promise<void> {
  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex++) {
    if ((await runTransaction(context, processAlertBatch)) < BATCH_SIZE) return;
  }
}
