import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSettleRefundMutation } from '../../../api/generated';
import type { RefundCase, RefundSettlement } from '../../../api/generated';
import {
  BottomSheet,
  Button,
  ErrorNotice,
  FormTextField,
  Text,
  useToast,
} from '../../../components';
import { createResolver } from '../../../utils/forms';
import { NOTE_MAX_CHARACTER_COUNT } from '../Slips/noteSchema';
import { createSettlementSchema } from './settlementSchema';

interface SettlementActionsProps {
  refund: RefundCase;
  onSettled: () => void;
}

interface SettlementDialogProps extends SettlementActionsProps {
  status: RefundSettlement['status'];
  onClose: () => void;
}

export function SettlementActions(props: SettlementActionsProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RefundSettlement['status'] | null>(null);
  return (
    <>
      {props.refund.status === 'open' && (
        <>
          <Button
            label={t('staffPayments.refunds.actions.refunded')}
            onPress={() => setStatus('refunded')}
          />
          <Button
            label={t('staffPayments.refunds.actions.declined')}
            variant="dangerTinted"
            onPress={() => setStatus('declined')}
          />
        </>
      )}
      {status && <SettlementDialog {...props} status={status} onClose={() => setStatus(null)} />}
    </>
  );
}

function SettlementDialog({
  refund,
  status,
  onSettled,
  onClose,
}: SettlementDialogProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [settleRefund, { isLoading, error }] = useSettleRefundMutation();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(createSettlementSchema(status, refund.maxAmount)),
    defaultValues: { amount: String(refund.depositAmount), transferReference: '', note: '' },
  });
  const { reference } = refund.booking;
  const isRefund = status === 'refunded';

  const submit = handleSubmit(async refundSettlement => {
    const result = await settleRefund({ refundId: refund.id, refundSettlement });
    if (!result.error) {
      showSuccess(t('staffPayments.refunds.done', { reference }));
      onSettled();
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t(`staffPayments.refunds.dialogTitle.${status}`, { reference })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t(`staffPayments.refunds.submit.${status}`)}
            variant={isRefund ? 'primary' : 'danger'}
            isLoading={isLoading}
            requiresConnection
            onPress={submit}
          />
        </>
      }
    >
      <Text color="secondary">{t('staffPayments.refunds.consequence')}</Text>
      {isRefund && (
        <>
          <FormTextField
            control={control}
            name="amount"
            label={t('staffPayments.refunds.amount')}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="transferReference"
            label={t('staffPayments.refunds.transferReference')}
            hint={t('staffPayments.refunds.transferHint')}
            autoComplete="off"
            autoCorrect={false}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('staffPayments.note')}
        isOptional={isRefund}
        multiline
        maxCharacterCount={NOTE_MAX_CHARACTER_COUNT}
      />
    </BottomSheet>
  );
}
