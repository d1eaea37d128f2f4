import { useTranslation } from 'react-i18next';

import type { StaffCarer } from '../../../api/generated';
import { useFormat } from '../../../hooks/useFormat';
import { formatCoordinates } from '../../../utils/coordinates';
import { formatPhone } from '../../../utils/text';
import type { Fact } from '../components';

interface CarerFacts {
  listProfileFacts: (carer: StaffCarer) => Fact[];
  /** Everything that the profile form and the checks form can change. */
  listEditableFacts: (carer: StaffCarer) => Fact[];
  describeCheck: (checkedAt: string | null) => string;
}

export function useCarerFacts(): CarerFacts {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const joinLabels = (labels: string[]): string => labels.join(', ') || t('common.none');

  function describeCheck(checkedAt: string | null): string {
    return checkedAt
      ? t('staff.carers.checkedOn', { date: formatDate(checkedAt) })
      : t('staff.carers.notRecorded');
  }

  function listProfileFacts(carer: StaffCarer): Fact[] {
    return [
      [t('staff.province'), t(`codes.province.${carer.province}`)],
      [t('staff.carers.base'), formatCoordinates(carer)],
      [t('staff.carers.radius'), t('staff.kilometres', { distance: carer.radiusKm })],
      [
        t('staff.carers.specialties'),
        joinLabels(carer.specialties.map(code => t(`codes.specialty.${code}`))),
      ],
      [t('staff.carers.traits'), joinLabels(carer.traits.map(code => t(`codes.trait.${code}`)))],
      [
        t('staff.carers.languages'),
        joinLabels(carer.languages.map(code => t(`codes.spokenLanguage.${code}`))),
      ],
      [t('staff.carers.experience'), t('staff.carers.years', { count: carer.yearsExperience })],
    ];
  }

  function listEditableFacts(carer: StaffCarer): Fact[] {
    const { licenseNumber, licenseExpiresOn } = carer;
    return [
      [t('staff.carers.name'), carer.displayName],
      [t('staff.carers.phone'), formatPhone(carer.phone ?? '')],
      [t('staff.carers.kind'), t(`codes.carerKind.${carer.kind}`)],
      ...listProfileFacts(carer),
      [t('staff.carers.checks.identityCheckedAt'), describeCheck(carer.identityCheckedAt)],
      [t('staff.carers.checks.backgroundCheckedAt'), describeCheck(carer.backgroundCheckedAt)],
      [t('staff.carers.licenseNumber'), licenseNumber ?? t('common.none')],
      [
        t('staff.carers.licenseExpiry'),
        licenseExpiresOn ? formatDate(licenseExpiresOn) : t('common.none'),
      ],
    ];
  }

  return { listProfileFacts, listEditableFacts, describeCheck };
}
