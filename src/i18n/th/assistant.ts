import type { assistant as en } from '../en/assistant';

export const assistant: typeof en = {
  errors: {},
};
