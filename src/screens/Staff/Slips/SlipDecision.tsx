import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApproveSlipMutation, useRejectSlipMutation } from '../../../api/generated';
import type { SlipReview } from '../../../api/generated';
import { Button, ConfirmDialog, ErrorNotice, Notice, useToast } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { KeyHint, useShortcut } from '../components';
import { RejectSlipDialog } from './RejectSlipDialog';
import { useViewingDelay } from './useViewingDelay';

interface ClosedSlipProps {
  review: SlipReview;
  onDone: () => void;
  onOpenSlip: (slipId: string) => void;
}

interface SlipDecisionProps extends ClosedSlipProps {
  isImageLoaded: boolean;
}

export function SlipDecision({ isImageLoaded, ...props }: SlipDecisionProps): ReactElement {
  const { review, onDone } = props;
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { isOnline } = useConnection();
  const [approveSlip, approval] = useApproveSlipMutation();
  const [rejectSlip, rejection] = useRejectSlipMutation();
  const [dialog, setDialog] = useState<'approveReused' | 'reject' | null>(null);
  const viewingDelay = useViewingDelay(isImageLoaded);

  const slipId = review.slip.id;
  const isSending = approval.isLoading || rejection.isLoading;
  const isSent = approval.isSuccess || rejection.isSuccess;
  const canDecide = isOnline && review.slip.status === 'pending' && !isSending && !isSent;

  // As an effect, this does not run if staff have moved on to another slip meanwhile.
  const finishApproval = useEffectEvent(() => {
    showSuccess(t('staffPayments.slips.approved', { reference: review.booking.reference }));
    onDone();
  });
  useEffect(() => {
    if (approval.isSuccess) {
      finishApproval();
    }
  }, [approval.isSuccess]);

  function requestApproval(): void {
    if (!viewingDelay.hasElapsed) {
      viewingDelay.restart();
    } else if (review.reuses.length > 0) {
      setDialog('approveReused');
    } else {
      void approveSlip({ slipId });
    }
  }
  useShortcut('KeyA', requestApproval, canDecide && !dialog);
  useShortcut('KeyR', () => setDialog('reject'), canDecide && !dialog);

  if (review.slip.status !== 'pending' && !isSending && !isSent) {
    return <ClosedSlip {...props} />;
  }

  return (
    <>
      {!dialog && <ErrorNotice error={approval.error} />}
      <Button
        label={t('staffPayments.slips.approve')}
        trailing={
          <KeyHint label="A" color={viewingDelay.hasElapsed && isOnline ? 'inverse' : 'text'} />
        }
        isDisabled={!viewingDelay.hasElapsed}
        isLoading={approval.isLoading}
        requiresConnection
        onPress={requestApproval}
      />
      <Button
        label={t('staffPayments.slips.reject')}
        variant="dangerTinted"
        trailing={<KeyHint label="R" color={canDecide ? 'danger' : 'text'} />}
        isDisabled={!canDecide}
        onPress={() => setDialog('reject')}
      />
      <ConfirmDialog
        isVisible={dialog === 'approveReused'}
        isDestructive
        title={t('staffPayments.slips.approveReusedTitle')}
        message={t('staffPayments.slips.approveReusedMessage')}
        confirmLabel={t('staffPayments.slips.approveAnyway')}
        isLoading={approval.isLoading}
        error={approval.error}
        onConfirm={() => approveSlip({ slipId })}
        onCancel={() => setDialog(null)}
      />
      {dialog === 'reject' && (
        <RejectSlipDialog
          reference={review.booking.reference}
          send={slipRejection => rejectSlip({ slipId, slipRejection })}
          onSuccess={onDone}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}

/** Replaces the buttons once a colleague has decided the slip, or the family has withdrawn it. */
function ClosedSlip({ review, onDone, onOpenSlip }: ClosedSlipProps): ReactElement {
  const { t } = useTranslation();
  const { slip, deciderName, replacementSlipId } = review;
  return (
    <>
      {slip.status !== 'pending' && (
        <Notice
          isAlert
          tone="warning"
          title={t(`staffPayments.slips.closed.${slip.status}`, { name: deciderName })}
          message={slip.rejectReason ? t(`codes.slipRejectReason.${slip.rejectReason}`) : undefined}
        />
      )}
      {replacementSlipId ? (
        <Button
          label={t('staffPayments.slips.openReplacement')}
          onPress={() => onOpenSlip(replacementSlipId)}
        />
      ) : (
        <Button label={t('staffPayments.slips.next')} onPress={onDone} />
      )}
    </>
  );
}
