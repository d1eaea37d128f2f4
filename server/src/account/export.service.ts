import { z } from 'zod';
import type { CurrentUser } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { listElders } from '../elders/elders.service.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { ACCOUNT_DATA_RULES, CARER_DATA_RULES } from './account-data.rules.js';
import { exportSubject } from './data-rule.js';
import { ELDER_DATA_RULES } from './elder-data.rules.js';

const tablesSchema = z.record(z.string(), z.array(z.record(z.string(), z.unknown())));

export const dataExportSchema = z
  .object({
    exportedAt: instantSchema,
    account: tablesSchema,
    elders: z.array(z.object({ id: idSchema, name: z.string(), tables: tablesSchema })),
  })
  .meta({ id: 'DataExport' });

type DataExport = z.output<typeof dataExportSchema>;

export async function exportAccount(context: Context, user: CurrentUser): Promise<DataExport> {
  const rules = [...ACCOUNT_DATA_RULES, ...(user.role === 'carer' ? CARER_DATA_RULES : [])];
  const account = await exportSubject(context, rules, user.id);
  const elders: DataExport['elders'] = [];
  for (const { id, name } of await listElders(context, user.id)) {
    elders.push({ id, name, tables: await exportSubject(context, ELDER_DATA_RULES, id) });
  }
  return { exportedAt: context.clock.now(), account, elders };
}
