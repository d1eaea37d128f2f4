import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelPaymentMutation } from '../../../api/generated';
import type { Payment } from '../../../api/generated';
import { ConfirmDialog, useToast } from '../../../components';
import { formatBaht } from '../../../utils/text';

interface CancelPaymentDialogProps {
  payment: Payment;
  onClose: () => void;
}

export function CancelPaymentDialog({ payment, onClose }: CancelPaymentDialogProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [cancelPayment, { isLoading, error }] = useCancelPaymentMutation();
  // A retry must name the same payment, not the one that its first attempt opened.
  const [paymentId] = useState(payment.id);

  async function confirmCancellation(): Promise<void> {
    const result = await cancelPayment({ paymentId });
    if (!result.error) {
      showSuccess(t('payment.cancelPayment.done'));
      onClose();
    }
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      requiresConnection
      title={t('payment.cancelPayment.title')}
      message={t('payment.cancelPayment.message', { amount: formatBaht(payment.amount) })}
      confirmLabel={t('payment.cancelPayment.confirm')}
      cancelLabel={t('payment.cancelPayment.keep')}
      isLoading={isLoading}
      error={error}
      onConfirm={confirmCancellation}
      onCancel={onClose}
    />
  );
}
