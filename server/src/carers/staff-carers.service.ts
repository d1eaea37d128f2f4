import { eq } from 'drizzle-orm';
import { recordAuditEntry } from '../audit/audit.service.js';
import { endUserSessions, type CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { getNextVersion } from '../database/edit-version.js';
import { getDatabaseError } from '../database/errors.js';
import { acquireLock, runTransaction } from '../database/transaction.js';
import { deleteFile, storeFile } from '../files/files.service.js';
import { normalizeImage } from '../files/image.js';
import { ApiError } from '../http/api-error.js';
import { publishStaffChange } from '../realtime/realtime.service.js';
import { users } from '../users/users.tables.js';
import { carers } from './carers.tables.js';
import { findStaffCarer, getStaffCarer } from './staff-carers.queries.js';
import type { CarerEdit, CarerInput, StaffCarer } from './staff-carers.schemas.js';
import { changeCarer, setCarerStatus } from './verification.service.js';

type CarerProfile = Omit<typeof carers.$inferInsert, 'userId' | 'status' | 'createdAt'>;

function buildProfile({ config: { rules } }: Context, input: CarerInput): CarerProfile {
  const { kind, yearsExperience, specialties, traits, languages, province, pin } = input;
  const radiusKm = input.radiusKm ?? rules.defaultRadiusKm;
  if (radiusKm > rules.maxRadiusKm) {
    throw new ApiError('carer_radius_too_large', `radiusKm must be at most ${rules.maxRadiusKm}`, {
      fields: { radiusKm: 'too_large' },
      details: { maxRadiusKm: rules.maxRadiusKm },
    });
  }
  return { kind, yearsExperience, specialties, traits, languages, province, ...pin, radiusKm };
}

function rejectPhoneConflict(error: unknown): never {
  if (getDatabaseError(error)?.constraint !== 'users_phone_unique') throw error;
  throw new ApiError('carer_phone_in_use', 'phone belongs to another account', {
    fields: { phone: 'carer_phone_in_use' },
  });
}

/** Creates the account and a profile that awaits verification. */
export function createCarer(
  context: Context,
  staff: CurrentUser,
  { id, ...input }: CarerInput & { id: string },
): Promise<StaffCarer> {
  return runTransaction(context, async transaction => {
    const { database, clock } = transaction;
    await acquireLock(transaction, `carer:${id}`);
    const existingCarer = await findStaffCarer(transaction, id);
    if (existingCarer) return existingCarer;

    const { phone, displayName } = input;
    const createdAt = clock.now();
    await database
      .insert(users)
      .values({ id, phone, displayName, role: 'carer', language: 'th', createdAt })
      .catch(rejectPhoneConflict);
    await database
      .insert(carers)
      .values({ ...buildProfile(context, input), userId: id, status: 'pending', createdAt });

    await recordAuditEntry(transaction, {
      actorId: staff.id,
      action: 'carer_created',
      carerId: id,
    });
    await publishStaffChange(transaction, ['Carers', 'Attention']);
    return getStaffCarer(transaction, id);
  });
}

/** A new phone number signs the carer out. A new kind needs a new verification. */
export function updateCarer(
  context: Context,
  staff: CurrentUser,
  carerId: string,
  input: CarerEdit,
): Promise<StaffCarer> {
  const entry = { actorId: staff.id, action: 'carer_updated', carerId } as const;
  return changeCarer(context, entry, async (transaction, carer) => {
    const { database } = transaction;
    const version = getNextVersion('carer', carer.version, input.version);
    const { phone, displayName } = input;
    await database
      .update(users)
      .set({ phone, displayName })
      .where(eq(users.id, carerId))
      .catch(rejectPhoneConflict);
    await database
      .update(carers)
      .set({ ...buildProfile(context, input), version })
      .where(eq(carers.userId, carerId));

    if (carer.kind === 'nurse' && input.kind !== 'nurse') {
      // Staff see only a nurse's licence, so its expiry would end matching with no visible cause.
      await database
        .update(carers)
        .set({ licenseNumber: null, licenseExpiresOn: null })
        .where(eq(carers.userId, carerId));
    }
    if (phone !== carer.phone) await endUserSessions(transaction, carerId);
    if (input.kind !== carer.kind && carer.status === 'verified') {
      await setCarerStatus(transaction, carer, 'pending', null);
    }
  });
}

export async function replaceCarerPhoto(
  context: Context,
  staff: CurrentUser,
  carerId: string,
  file: Buffer,
): Promise<StaffCarer> {
  const image = await normalizeImage(file);
  const entry = { actorId: staff.id, action: 'carer_updated', carerId } as const;
  return changeCarer(context, entry, async (transaction, carer) => {
    const photoFileId = await storeFile(transaction, { kind: 'carer_photo', elderId: null, image });
    await transaction.database
      .update(carers)
      .set({ photoFileId })
      .where(eq(carers.userId, carerId));
    if (carer.photoFileId) await deleteFile(transaction, carer.photoFileId);
  });
}
