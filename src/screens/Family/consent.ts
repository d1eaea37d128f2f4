import type { ConsentBasis, ConsentWordingVersion, NewConsent } from '../../api/generated';

/** The version of the `family.consent` strings. Add one on the server when they change. */
const WORDING_VERSION: ConsentWordingVersion = '2027-01';

export function createConsent(basis: ConsentBasis): NewConsent {
  return { basis, wordingVersion: WORDING_VERSION };
}
