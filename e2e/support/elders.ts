import { randomUUID } from 'node:crypto';

import type { Elder, NewElder } from '../../src/api/generated';
import type { Account } from './api';

/** Creates a profile with a health profile. For an elder account, it is that account's own. */
export function addElder(account: Account, overrides: Partial<NewElder> = {}): Promise<Elder> {
  return account.api.post('/elders', {
    id: randomUUID(),
    name: 'Malee Wongsa',
    birthDate: '1948-02-29',
    sex: 'female',
    address: '42 Soi 9, Silom, Bang Rak',
    province: 'TH-10',
    pin: { lat: 13.7262, lng: 100.5293 },
    health: {
      conditions: ['diabetes'],
      otherConditions: [],
      drugAllergies: ['Penicillin'],
      bloodGroup: 'O',
      rhFactor: 'positive',
      selfCareLevel: 'partial',
      devices: ['cane'],
      otherDevices: [],
    },
    consent: {
      basis: account.user.role === 'elder' ? 'self' : 'elder_agreed',
      wordingVersion: '2027-01',
    },
    ...overrides,
  } satisfies NewElder);
}
