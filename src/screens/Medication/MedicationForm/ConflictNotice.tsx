import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../../api/generated';
import { Card, KeyValue, Notice, Text } from '../../../components';
import { useMedicationText } from '../components/useMedicationText';

/** Shows `medication` as the other user saved it, because the form's edits can hide its values. */
export function ConflictNotice({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const { describeMedication, describeDates } = useMedicationText();

  return (
    <>
      <Notice
        isAlert
        tone="warning"
        title={t('family.form.conflict.notSaved')}
        message={t('family.form.conflict.message')}
      />
      <Card title={t('family.form.conflict.savedValues')}>
        <KeyValue label={medication.name} value={describeMedication(medication)} />
        <Text variant="caption" color="secondary">
          {describeDates(medication)}
        </Text>
        {medication.notes ? <Text>{medication.notes}</Text> : null}
      </Card>
    </>
  );
}
