import type { payment as en } from '../en/payment';

export const payment: typeof en = {
  errors: {},
};
