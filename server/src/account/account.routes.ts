import { defineRoute, FAMILY_AND_CARER_ROLES } from '../http/route.js';
import { deleteAccount } from './deletion.service.js';
import { dataExportSchema, exportAccount } from './export.service.js';

export const accountRoutes = [
  defineRoute({
    operationId: 'exportAccount',
    summary: "Exports the account's data and its elders'; a POST, so that no client caches it",
    method: 'post',
    path: '/me/export',
    tags: ['Auth'],
    access: FAMILY_AND_CARER_ROLES,
    rateLimit: 'export',
    response: dataExportSchema,
    handle: ({ context, user }) => exportAccount(context, user),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Erases the account and ends its sessions; 409 while an active job depends on it',
    method: 'delete',
    path: '/me',
    tags: ['Auth'],
    access: FAMILY_AND_CARER_ROLES,
    handle: ({ context, user }) => deleteAccount(context, user),
  }),
];
