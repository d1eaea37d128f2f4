import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSettleRefundMutation } from '../../../api/generated';
import type { RefundCase, RefundSettlement } from '../../../api/generated';
import { Button, FormTextField, Text } from '../../../components';
import { createResolver } from '../../../utils/forms';
import { FormDialog, useFormSubmit } from '../components';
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
  const [settleRefund] = useSettleRefundMutation();
  const form = useForm({
    resolver: createResolver(createSettlementSchema(status, refund.maxAmount)),
    defaultValues: { amount: String(refund.depositAmount), transferReference: '', note: '' },
  });
  const { reference } = refund.booking;
  const isRefund = status === 'refunded';

  const submit = useFormSubmit(form, {
    send: refundSettlement => settleRefund({ refundId: refund.id, refundSettlement }),
    successMessage: t('staffPayments.refunds.done', { reference }),
    onSuccess: onSettled,
  });

  return (
    <FormDialog
      title={t(`staffPayments.refunds.dialogTitle.${status}`, { reference })}
      submitLabel={t(`staffPayments.refunds.submit.${status}`)}
      isDestructive={!isRefund}
      onClose={onClose}
      {...submit}
    >
      <Text color="secondary">{t('staffPayments.refunds.consequence')}</Text>
      {isRefund && (
        <>
          <FormTextField
            control={form.control}
            name="amount"
            label={t('staffPayments.refunds.amount')}
            inputMode="numeric"
          />
          <FormTextField
            control={form.control}
            name="transferReference"
            label={t('staffPayments.refunds.transferReference')}
            hint={t('staffPayments.refunds.transferHint')}
            autoComplete="off"
            autoCorrect={false}
          />
        </>
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('staffPayments.note')}
        isOptional={isRefund}
        multiline
        maxCharacterCount={NOTE_MAX_CHARACTER_COUNT}
      />
    </FormDialog>
  );
}
