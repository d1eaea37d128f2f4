import type { TFunction } from 'i18next';

import type { Hospital } from '../../../api/generated';
import type { Fact } from '../components';

export function formatHospitalPin({ lat, lng }: Hospital): string {
  return lat === null ? '' : `${lat}, ${lng}`;
}

export function listHospitalFacts(hospital: Hospital, t: TFunction): Fact[] {
  return [
    [t('staff.hospitals.fields.nameTh'), hospital.nameTh],
    [t('staff.hospitals.fields.nameEn'), hospital.nameEn ?? t('common.none')],
    [t('staff.hospitals.fields.code'), hospital.code ?? t('common.none')],
    [t('staff.province'), t(`codes.province.${hospital.province}`)],
    [t('staff.hospitals.location'), formatHospitalPin(hospital) || t('common.none')],
  ];
}
