import type { staffPayments as en } from '../en/staffPayments';

export const staffPayments: typeof en = {
  errors: {},
};
