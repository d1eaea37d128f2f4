import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setFieldErrors } from '../../../api/errors';
import { useWithdrawFromJobMutation } from '../../../api/generated';
import { ConfirmDialog, FormTextField, useToast } from '../../../components';
import { useOpenTarget } from '../../../navigation/useOpenTarget';
import { createResolver } from '../../../utils/forms';
import { MAX_NOTE_CHARACTERS } from '../limits';

const withdrawalSchema = z.object({ reason: z.string().trim().min(1) });

interface WithdrawDialogProps {
  bookingId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** It stays mounted while hidden, so that closing it keeps the typed reason. */
export function WithdrawDialog({
  bookingId,
  isVisible,
  onClose,
}: WithdrawDialogProps): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const { showSuccess } = useToast();
  const [withdrawFromJob, { isLoading, error }] = useWithdrawFromJobMutation();
  const form = useForm({
    resolver: createResolver(withdrawalSchema),
    defaultValues: { reason: '' },
  });

  const submitWithdrawal = form.handleSubmit(async body => {
    const result = await withdrawFromJob({ bookingId, body });
    if (result.error) {
      setFieldErrors(result.error, form);
      return;
    }
    onClose();
    showSuccess(t('carer.withdraw.done'));
    openTarget({ screen: 'jobs' });
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      requiresConnection
      title={t('carer.withdraw.title')}
      message={t('carer.withdraw.message')}
      confirmLabel={t('carer.withdraw.confirm')}
      cancelLabel={t('carer.withdraw.keep')}
      isLoading={isLoading}
      error={error}
      onConfirm={submitWithdrawal}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('carer.withdraw.reason')}
        multiline
        maxCharacterCount={MAX_NOTE_CHARACTERS}
      />
    </ConfirmDialog>
  );
}
