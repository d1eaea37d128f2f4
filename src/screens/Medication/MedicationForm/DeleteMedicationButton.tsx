import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMedicationMutation, type Medication } from '../../../api/generated';
import { Button, ConfirmDialog } from '../../../components';

interface DeleteMedicationButtonProps {
  elderId: string;
  medication: Medication;
  onDeleted: () => void;
}

export function DeleteMedicationButton({
  elderId,
  medication,
  onDeleted,
}: DeleteMedicationButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteMedication, { isLoading, error }] = useDeleteMedicationMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteMedication({ elderId, medicationId: medication.id });
    if (!result.error) {
      setIsConfirming(false);
      onDeleted();
    }
  }

  return (
    <>
      <Button
        label={t('medication.form.delete')}
        icon="trash-2"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('medication.form.deleteTitle', { name: medication.name })}
        message={t('medication.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        icon="trash-2"
        isDestructive
        requiresConnection
        isLoading={isLoading}
        error={error}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
