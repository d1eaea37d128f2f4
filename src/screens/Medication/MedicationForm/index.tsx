import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMedicationsQuery, type Medication } from '../../../api/generated';
import { Button, EmptyState, QueryView, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useOpenTarget } from '../../../navigation/useOpenTarget';
import { MedicationForm } from './MedicationForm';

interface MedicationEditorProps {
  elderId: string;
  medicationId: string;
}

/** Holds the version that editing began with, so that a live update cannot overwrite typing. */
function MedicationEditor({ elderId, medicationId }: MedicationEditorProps): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const query = useListMedicationsQuery({ elderId });
  const latest = query.currentData?.items.find(medication => medication.id === medicationId);
  const [original, setOriginal] = useState<Medication>();
  if (latest && !original) {
    setOriginal(latest);
  }

  return original ? (
    <MedicationForm
      elderId={elderId}
      original={original}
      latest={latest}
      onReload={() => setOriginal(latest)}
    />
  ) : (
    <Screen title={t('medication.form.editTitle')} query={query}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            illustration="medicine"
            title={t('medication.form.goneTitle')}
            message={t('medication.form.goneMessage')}
          >
            <Button
              label={t('medication.form.goneAction')}
              variant="tinted"
              onPress={() => openTarget({ screen: 'medication', elderId })}
            />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}

export function MedicationFormScreen({ route }: ScreenProps<'MedicationForm'>): ReactElement {
  const { elderId, medicationId } = route.params;
  return medicationId ? (
    <MedicationEditor elderId={elderId} medicationId={medicationId} />
  ) : (
    <MedicationForm elderId={elderId} />
  );
}
