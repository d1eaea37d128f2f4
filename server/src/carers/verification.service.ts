import { eq } from 'drizzle-orm';
import type { AuditAction } from '../audit/audit.codes.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { CarerStatus } from '../codes/carer.codes.js';
import type { Context } from '../context.js';
import { getNextVersion } from '../database/edit-version.js';
import { acquireLock, runTransaction, type Transaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { returnCarerJobs } from '../matching/returns.service.js';
import { notifyUsers } from '../notifications/notify.service.js';
import { publishChange, publishStaffChange } from '../realtime/realtime.service.js';
import { carers, type CarerRow } from './carers.tables.js';
import { buildCarerStatusMessage } from './staff-carers.notifications.js';
import { getStaffCarer, type StaffCarerRecord } from './staff-carers.queries.js';
import type { CarerChecks, StaffCarer } from './staff-carers.schemas.js';
import { listMissingChecks, type CarerAction } from './verification-rules.js';

const STATUS_BY_ACTION = { verify: 'verified', reject: 'rejected', suspend: 'suspended' } as const;

/** Runs `change` under the carer's lock, audits it, and refreshes the carer's and staff's screens. */
export function changeCarer(
  context: Context,
  entry: { actorId: string; action: AuditAction; carerId: string },
  change: (transaction: Transaction, carer: StaffCarerRecord) => Promise<void>,
): Promise<StaffCarer> {
  return runTransaction(context, async transaction => {
    await acquireLock(transaction, `carer:${entry.carerId}`);
    await change(transaction, await getStaffCarer(transaction, entry.carerId));
    await recordAuditEntry(transaction, entry);
    await publishChange(transaction, [entry.carerId], ['Carers', 'Me']);
    await publishStaffChange(transaction, ['Carers', 'Attention']);
    return getStaffCarer(transaction, entry.carerId);
  });
}

/** Leaving `verified` ends the carer's access and returns their unstarted jobs to matching. */
export async function setCarerStatus(
  transaction: Transaction,
  carer: CarerRow,
  status: CarerStatus,
  statusReason: string | null,
): Promise<void> {
  await transaction.database
    .update(carers)
    .set({ status, statusReason })
    .where(eq(carers.userId, carer.userId));
  if (carer.status === 'verified') await returnCarerJobs(transaction, carer.userId);
  await notifyUsers(transaction, [carer.userId], buildCarerStatusMessage(status));
}

function assertChecksComplete(carer: CarerRow): void {
  const missingFields = listMissingChecks(carer);
  if (missingFields.length > 0) {
    throw new ApiError(
      'carer_checks_incomplete',
      `A verified carer needs ${missingFields.join(', ')}`,
      {
        fields: Object.fromEntries(missingFields.map(field => [field, 'required'])),
      },
    );
  }
}

export function recordCarerChecks(
  context: Context,
  staff: CurrentUser,
  carerId: string,
  checks: CarerChecks,
): Promise<StaffCarer> {
  const entry = { actorId: staff.id, action: 'carer_checks_recorded', carerId } as const;
  return changeCarer(context, entry, async ({ database, clock }, carer) => {
    const values = {
      version: getNextVersion('carer', carer.version, checks.version),
      identityCheckedAt: checks.isIdentityChecked ? (carer.identityCheckedAt ?? clock.now()) : null,
      backgroundCheckedAt: checks.isBackgroundChecked
        ? (carer.backgroundCheckedAt ?? clock.now())
        : null,
      licenseNumber: checks.licenseNumber,
      licenseExpiresOn: checks.licenseExpiresOn,
    };
    if (carer.status === 'verified') assertChecksComplete({ ...carer, ...values });
    await database.update(carers).set(values).where(eq(carers.userId, carerId));
  });
}

export function decideCarer(
  context: Context,
  staff: CurrentUser,
  carerId: string,
  { action, reason }: { action: CarerAction; reason: string | null },
): Promise<StaffCarer> {
  const status = STATUS_BY_ACTION[action];
  const entry = { actorId: staff.id, action: `carer_${status}`, carerId } as const;
  return changeCarer(context, entry, async (transaction, carer) => {
    if (!carer.actions.includes(action)) {
      throw new ApiError('carer_status_changed', `Cannot ${action} a ${carer.status} carer`);
    }
    if (action === 'verify') {
      assertChecksComplete(carer);
      if (carer.licenseState === 'expired') {
        throw new ApiError(
          'carer_license_expired',
          `The licence expired on ${carer.licenseExpiresOn}`,
          {
            fields: { licenseExpiresOn: 'carer_license_expired' },
          },
        );
      }
    }
    await setCarerStatus(transaction, carer, status, reason);
  });
}
