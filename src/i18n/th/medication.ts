import type { medication as en } from '../en/medication';

export const medication: typeof en = {
  errors: {},
};
