import type { emergency as en } from '../en/emergency';

export const emergency: typeof en = {
  errors: {},
};
