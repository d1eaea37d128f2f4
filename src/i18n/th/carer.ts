import type { carer as en } from '../en/carer';

export const carer: typeof en = {
  errors: {},
};
