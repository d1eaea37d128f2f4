import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { buildCursorCondition, buildPage, type Page } from '../http/pagination.js';
import { getThaiDate } from '../time/thai-time.js';
import { users } from '../users/users.tables.js';
import { buildUserSearchCondition } from '../users/user-search.js';
import { carers, type CarerRow } from './carers.tables.js';
import type { CarerSearch, StaffCarer } from './staff-carers.schemas.js';
import { ACTIONS_BY_STATUS, getLicenseState } from './verification-rules.js';

const CARER_COLUMNS = { carer: carers, displayName: users.displayName, phone: users.phone };

export type StaffCarerRecord = StaffCarer & CarerRow;

function describeCarer(
  { clock, config }: Context,
  { carer, ...account }: { carer: CarerRow; displayName: string; phone: string | null },
): StaffCarerRecord {
  return {
    ...carer,
    ...account,
    id: carer.userId,
    licenseState: getLicenseState(carer, getThaiDate(clock.now()), config.rules.licenseWarningDays),
    actions: ACTIONS_BY_STATUS[carer.status],
  };
}

export async function findStaffCarer(
  context: Context,
  carerId: string,
): Promise<StaffCarerRecord | undefined> {
  const [row] = await context.database
    .select(CARER_COLUMNS)
    .from(carers)
    .innerJoin(users, eq(users.id, carers.userId))
    .where(and(eq(carers.userId, carerId), isNull(users.deletedAt)));
  return row && describeCarer(context, row);
}

export async function getStaffCarer(context: Context, carerId: string): Promise<StaffCarerRecord> {
  const carer = await findStaffCarer(context, carerId);
  if (!carer) throw new ApiError('not_found', `Carer ${carerId} does not exist`);
  return carer;
}

/** Lists carers, newest first. */
export async function searchCarers(
  context: Context,
  query: CarerSearch,
): Promise<Page<StaffCarer>> {
  const rows = await context.database
    .select(CARER_COLUMNS)
    .from(carers)
    .innerJoin(users, eq(users.id, carers.userId))
    .where(
      and(
        isNull(users.deletedAt),
        query.status && eq(carers.status, query.status),
        buildUserSearchCondition(query.search),
        buildCursorCondition(query.cursor, [carers.createdAt, carers.userId], 'descending'),
      ),
    )
    .orderBy(desc(carers.createdAt), desc(carers.userId))
    .limit(query.limit + 1);

  const items = rows.map(row => describeCarer(context, row));
  return buildPage(items, query.limit, carer => [carer.createdAt, carer.id]);
}
