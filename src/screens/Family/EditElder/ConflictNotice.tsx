import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Elder } from '../../../api/generated';
import { Card, KeyValue, Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { formatCoordinates } from '../../../utils/coordinates';
import { describeHealth } from '../describeHealth';
import type { FieldName } from '../ElderForm/formValues';

interface ConflictNoticeProps {
  /** The profile as the other person saved it. */
  elder: Elder;
  changedFields: FieldName[];
}

/** Fields that are displayed as part of another. */
const PARENT_FIELDS: Partial<Record<FieldName, FieldName>> = {
  otherConditions: 'conditions',
  otherDevices: 'devices',
  rhFactor: 'bloodGroup',
};

export function ConflictNotice({ elder, changedFields }: ConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const names = [...new Set(changedFields.map(name => PARENT_FIELDS[name] ?? name))];
  const savedValues: Partial<Record<FieldName, string>> = {
    name: elder.name,
    birthDate: formatDate(elder.birthDate),
    sex: t(`codes.sex.${elder.sex}`),
    address: elder.address,
    province: t(`codes.province.${elder.province}`),
    ...(elder.pin && { pin: formatCoordinates(elder.pin) }),
    ...(elder.health && describeHealth(elder.health, t)),
    ...(elder.consent && { consentBasis: t(`family.consent.basis.${elder.consent.basis}`) }),
  };

  return (
    <>
      <Notice
        tone="warning"
        isAlert
        title={t('family.form.conflict.title', {
          name: elder.updatedByName || t('family.deletedAccount'),
        })}
        message={t('family.form.conflict.message')}
      />
      <Card title={t('family.form.conflict.savedValues')}>
        {names.map(name => (
          <KeyValue
            key={name}
            label={t(`family.fields.${name}`)}
            value={savedValues[name] ?? t('family.health.noneRecorded')}
          />
        ))}
      </Card>
    </>
  );
}
