import type { User } from '../../src/users/users.schemas.js';

export const TEST_LOGINS = {
  relative: {
    id: '00000000-0000-4000-8000-000000000001',
    phone: '+66810000001',
    role: 'relative',
    displayName: 'พลอย',
    language: 'th',
  },
  elder: {
    id: '00000000-0000-4000-8000-000000000002',
    phone: '+66810000002',
    role: 'elder',
    displayName: 'มาลี',
    language: 'th',
  },
  carer: {
    id: '00000000-0000-4000-8000-000000000003',
    phone: '+66810000003',
    role: 'carer',
    displayName: 'กัญญา ศรีสุข',
    language: 'th',
  },
  staff: {
    id: '00000000-0000-4000-8000-000000000004',
    phone: '+66810000004',
    role: 'staff',
    displayName: 'อรทัย',
    language: 'th',
  },
} satisfies Record<string, User>;

/** Malee is the elder login's profile. The relative login owns both profiles. */
export const SEED_ELDER_IDS = {
  malee: '00000000-0000-4000-8000-000000000011',
  somchai: '00000000-0000-4000-8000-000000000012',
};

/** The relative login's bookings. The carer login has `live`, `confirmed`, `closed` and the offer. */
export const SEED_BOOKING_IDS = {
  live: '00000000-0000-4000-8000-000000000021',
  confirmed: '00000000-0000-4000-8000-000000000022',
  awaitingDeposit: '00000000-0000-4000-8000-000000000023',
  offered: '00000000-0000-4000-8000-000000000024',
  declined: '00000000-0000-4000-8000-000000000025',
  awaitingBalance: '00000000-0000-4000-8000-000000000026',
  closed: '00000000-0000-4000-8000-000000000027',
  cancelled: '00000000-0000-4000-8000-000000000028',
};
