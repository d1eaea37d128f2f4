import { and, sql } from 'drizzle-orm';
import { carers } from '../carers/carers.tables.js';
import type { Context } from '../context.js';
import { buildAnyCondition, definePreparedQuery } from '../database/prepared-query.js';
import { ApiError } from '../http/api-error.js';
import { users } from '../users/users.tables.js';
import type { CarerProfile } from './carer-search.schemas.js';
import { formatShortName } from './short-name.js';

const getProfilesQuery = definePreparedQuery(database =>
  database
    .select({
      id: carers.userId,
      name: sql<string>`(SELECT ${users.displayName} FROM ${users} WHERE ${users.id} = ${carers.userId})`.mapWith(
        formatShortName,
      ),
      photoFileId: carers.photoFileId,
      kind: carers.kind,
      yearsExperience: carers.yearsExperience,
      specialties: carers.specialties,
      traits: carers.traits,
      languages: carers.languages,
      ratingAverage: carers.ratingAverage,
      ratingCount: carers.ratingCount,
    })
    .from(carers)
    .where(and(buildAnyCondition(carers.userId, 'carerIds'), sql`${carers.status} = 'verified'`))
    .prepare('list_carer_profiles'),
);

/** The profiles that families see of those of `carerIds` who are verified, in no particular order. */
export function listCarerProfiles(context: Context, carerIds: string[]): Promise<CarerProfile[]> {
  return getProfilesQuery(context.database).execute({ carerIds });
}

export async function getCarerProfile(context: Context, carerId: string): Promise<CarerProfile> {
  const [profile] = await listCarerProfiles(context, [carerId]);
  if (!profile) throw new ApiError('not_found', `No verified carer has the ID ${carerId}`);
  return profile;
}
