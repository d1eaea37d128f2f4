import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationWarnings } from '../../../api/generated';
import { Notice } from '../../../components';

export function hasNameWarning(warnings: MedicationWarnings): boolean {
  return warnings.matchingAllergies.length + warnings.matchingMedications.length > 0;
}

export function NameWarnings({ warnings }: { warnings: MedicationWarnings }): ReactElement {
  const { t } = useTranslation();
  const { matchingAllergies, matchingMedications } = warnings;
  return (
    <>
      {matchingAllergies.length > 0 && (
        <Notice
          isAlert
          tone="danger"
          title={t('medication.warnings.allergy', { names: matchingAllergies.join(', ') })}
        />
      )}
      {matchingMedications.length > 0 && (
        <Notice
          isAlert
          tone="warning"
          title={t('medication.warnings.duplicate', { names: matchingMedications.join(', ') })}
        />
      )}
    </>
  );
}
