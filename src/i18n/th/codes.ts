import type { codes as en } from '../en/codes';

export const codes: typeof en = {
  errors: {},
};
