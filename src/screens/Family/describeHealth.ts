import type { TFunction } from 'i18next';

import type { HealthProfile } from '../../api/generated';

type HealthText = Record<
  'conditions' | 'drugAllergies' | 'bloodGroup' | 'selfCareLevel' | 'devices',
  string
>;

/** Translates a health profile's codes, and joins each list with its typed entries. */
export function describeHealth(health: HealthProfile, t: TFunction): HealthText {
  const joinEntries = (entries: string[]): string =>
    entries.join(', ') || t('family.health.noneRecorded');
  const bloodGroup = t(`codes.bloodGroup.${health.bloodGroup}`);

  return {
    conditions: joinEntries([
      ...health.conditions.map(code => t(`codes.condition.${code}`)),
      ...health.otherConditions,
    ]),
    drugAllergies: joinEntries(health.drugAllergies),
    bloodGroup:
      health.rhFactor === 'unknown'
        ? bloodGroup
        : `${bloodGroup} ${t(`codes.rhFactor.${health.rhFactor}`)}`,
    selfCareLevel: t(`codes.selfCareLevel.${health.selfCareLevel}`),
    devices: joinEntries([
      ...health.devices.map(code => t(`codes.assistiveDevice.${code}`)),
      ...health.otherDevices,
    ]),
  };
}
