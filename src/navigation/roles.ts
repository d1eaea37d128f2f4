export const FAMILY_ROLES = ['relative', 'elder'] as const;
export const PHONE_ROLES = ['relative', 'elder', 'carer'] as const;
