import { and, eq } from 'drizzle-orm';
import { assertHealthAccess } from '../access/access.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import { bookings } from '../bookings/bookings.tables.js';
import type { Context } from '../context.js';
import { acquireLock, runTransaction, type Transaction } from '../database/transaction.js';
import { publishElderChange } from '../elders/elders.service.js';
import { ApiError } from '../http/api-error.js';
import { canUndoLog, getDoseStatus, getOpeningTime } from './dose-rules.js';
import { loadDoses, type StoredDose, type StoredDoses } from './doses.queries.js';
import type { Dose, DoseConfirmation, DoseKey } from './doses.schemas.js';
import { buildDose } from './doses.service.js';
import { doseLogs } from './doses.tables.js';
import { rewindAlertCursor, sendMissedDoseAlerts } from './missed-doses.service.js';
import { loadVisit } from './visit-doses.service.js';

function findDose(doses: StoredDose[], key: DoseKey): StoredDose | undefined {
  const scheduledTime = Date.parse(key.scheduledAt);
  return doses.find(
    dose => dose.version.medicationId === key.medicationId && +dose.scheduledAt === scheduledTime,
  );
}

/** Reads the doses that `keys` name, or throws 409 if one is not in the schedule. */
async function loadSelectedDoses(
  context: Context,
  elderId: string,
  keys: DoseKey[],
): Promise<StoredDoses> {
  const times = keys.map(key => Date.parse(key.scheduledAt));
  const period = { from: new Date(Math.min(...times)), until: new Date(Math.max(...times) + 1) };
  const { doses, presentCarerName } = await loadDoses(context, elderId, period);
  const selectedDoses = keys.map(key => {
    const dose = findDose(doses, key);
    if (dose) return dose;
    throw new ApiError(
      'dose_not_scheduled',
      `Medication ${key.medicationId} has no dose at ${key.scheduledAt}`,
    );
  });
  return { doses: [...new Set(selectedDoses)], presentCarerName };
}

async function assertWithinVisit(
  context: Context,
  carer: CurrentUser,
  elderId: string,
  keys: DoseKey[],
): Promise<void> {
  const runningJobs = await context.database
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.elderId, elderId),
        eq(bookings.carerId, carer.id),
        eq(bookings.status, 'in_progress'),
      ),
    );
  for (const job of runningJobs) {
    const { doses, isCarerPresent } = await loadVisit(context, job);
    if (isCarerPresent && keys.every(key => findDose(doses, key))) return;
  }
  throw new ApiError('dose_outside_visit', `Carer ${carer.id} is not present for these doses`);
}

async function insertLog(
  transaction: Transaction,
  user: CurrentUser,
  dose: StoredDose,
  { outcome, note }: DoseConfirmation,
  now: Date,
): Promise<void> {
  const { database, cipher, config } = transaction;
  const opensAt = getOpeningTime(dose, config.rules);
  if (now < opensAt) {
    throw new ApiError('dose_too_early', `The dose opens at ${opensAt.toISOString()}`, {
      details: { opensAt },
    });
  }
  const { elderId, medicationId, version } = dose.version;
  await database.insert(doseLogs).values({
    elderId,
    medicationId,
    version,
    scheduledAt: dose.scheduledAt,
    outcome,
    isLate: outcome === 'taken' && getDoseStatus(dose, now, config.rules) === 'missed',
    note: cipher.encryptNullable(note || null),
    confirmedBy: user.id,
    confirmedAt: now,
  });
}

/** Records an outcome for each dose and returns the doses. An earlier confirmation is kept. */
export function confirmDoses(
  context: Context,
  user: CurrentUser,
  elderId: string,
  confirmation: DoseConfirmation,
): Promise<Dose[]> {
  const { doses: keys, outcome } = confirmation;
  const isCarer = user.role === 'carer';
  return runTransaction(context, async transaction => {
    await acquireLock(transaction, `elder:${elderId}`);
    await assertHealthAccess(transaction, user, elderId);
    if (outcome === 'missed' && !isCarer) {
      throw new ApiError('forbidden', 'Only a carer can record the outcome "missed"');
    }
    const { doses, presentCarerName } = await loadSelectedDoses(transaction, elderId, keys);
    if (isCarer) await assertWithinVisit(transaction, user, elderId, keys);
    else if (presentCarerName !== null) {
      throw new ApiError('dose_carer_present', 'Only the carer confirms doses during a visit');
    }

    const openDoses = doses.filter(
      ({ log }) => log?.outcome !== 'taken' && log?.outcome !== outcome,
    );
    const now = transaction.clock.now();
    for (const dose of openDoses) await insertLog(transaction, user, dose, confirmation, now);
    if (outcome === 'missed') {
      const doseTimes = openDoses.map(dose => dose.scheduledAt);
      await sendMissedDoseAlerts(transaction, elderId, doseTimes);
    }
    await publishElderChange(transaction, elderId, ['Doses']);

    const recorded = await loadSelectedDoses(transaction, elderId, keys);
    const viewer = { userId: user.id, confirmsAs: isCarer ? 'carer' : 'family' } as const;
    return recorded.doses.map(dose => buildDose(transaction, dose, viewer));
  });
}

/** Deletes the user's recent logs of the doses. A dose without a log is left as it is. */
export function undoDoses(
  context: Context,
  user: CurrentUser,
  elderId: string,
  keys: DoseKey[],
): Promise<void> {
  return runTransaction(context, async transaction => {
    const { database, clock, config } = transaction;
    await acquireLock(transaction, `elder:${elderId}`);
    await assertHealthAccess(transaction, user, elderId);
    const { doses } = await loadSelectedDoses(transaction, elderId, keys);

    for (const log of doses.flatMap(dose => dose.log ?? [])) {
      if (!canUndoLog(log, user.id, clock.now(), config.rules)) {
        throw new ApiError(
          'dose_undo_unavailable',
          `Only its author can undo a log, within ${config.rules.doseUndoMinutes} minutes`,
          { details: { minutes: config.rules.doseUndoMinutes } },
        );
      }
      await database
        .delete(doseLogs)
        .where(
          and(
            eq(doseLogs.elderId, elderId),
            eq(doseLogs.scheduledAt, log.scheduledAt),
            eq(doseLogs.medicationId, log.medicationId),
            eq(doseLogs.outcome, log.outcome),
          ),
        );
      await rewindAlertCursor(transaction, elderId, log.scheduledAt);
    }
    await publishElderChange(transaction, elderId, ['Doses']);
  });
}
