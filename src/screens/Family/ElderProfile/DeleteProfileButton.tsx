import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../../api/errors';
import { useDeleteElderMutation, type Elder } from '../../../api/generated';
import { Button, ConfirmDialog, useToast } from '../../../components';
import { useOpenTarget } from '../../../navigation/useOpenTarget';

export function DeleteProfileButton({ elder }: { elder: Elder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const openTarget = useOpenTarget();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteElder, { isLoading, error, reset }] = useDeleteElderMutation();
  const isBlocked = getErrorCode(error) === 'elder_has_active_job';

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmDeletion(): Promise<void> {
    const result = await deleteElder({ elderId: elder.id });
    if (!result.error) {
      toast.showSuccess(t('family.profile.delete.done'));
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  function openBookings(): void {
    closeDialog();
    openTarget({ screen: 'bookings', elderId: elder.id });
  }

  return (
    <>
      <Button
        label={t('family.profile.delete.label')}
        icon="trash-2"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isBlocked ? (
        <ConfirmDialog
          isVisible
          icon="calendar"
          title={t('family.profile.delete.blockedTitle')}
          message={t('family.errors.elder_has_active_job')}
          confirmLabel={t('family.profile.delete.seeBookings')}
          cancelLabel={t('common.close')}
          onConfirm={openBookings}
          onCancel={closeDialog}
        />
      ) : (
        <ConfirmDialog
          isVisible={isConfirming}
          title={t('family.profile.delete.title', { name: elder.name })}
          message={t('family.profile.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          isLoading={isLoading}
          requiresConnection
          error={error}
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
