import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking, PaymentSummary } from '../../../api/generated';
import { Notice, Stack, Text } from '../../../components';
import { DeadlineNotice } from '../../Payment/BookingPayment/DeadlineNotice';

interface PaymentNoticeProps {
  payment: PaymentSummary;
  onDeadline: () => void;
}

interface BookingNoticesProps {
  booking: Booking;
  onDeadline: () => void;
}

function PaymentNotice({ payment, onDeadline }: PaymentNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (payment.status === 'slip_uploaded') {
    return (
      <Notice
        icon="file-text"
        title={t('booking.detail.slipReceived')}
        message={t('booking.detail.slipUnderReview')}
      />
    );
  }
  return (
    <Stack gap="sm">
      {payment.status === 'rejected' && (
        <Notice tone="danger" message={t('booking.detail.slipRejected')} />
      )}
      <DeadlineNotice payment={payment} onDeadline={onDeadline} />
      {payment.part === 'deposit' && (
        <Text variant="caption" color="secondary" align="center">
          {t('payment.deadline.depositConsequence')}
        </Text>
      )}
    </Stack>
  );
}

/** The exceptions and deadlines that the family should know about. */
export function BookingNotices({ booking, onDeadline }: BookingNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { isLate, hospital, endReason, openPayment, matching, actions } = booking;

  return (
    <>
      {isLate && (
        <Notice
          tone="danger"
          isAlert
          title={t('booking.detail.lateTitle')}
          message={t('booking.detail.lateMessage')}
        />
      )}
      {hospital?.active === false && actions.canCancel && (
        <Notice
          tone="warning"
          title={t('booking.detail.hospitalInactiveTitle')}
          message={t('booking.detail.hospitalInactiveMessage')}
        />
      )}
      {endReason ? (
        <Notice tone="neutral" title={t('booking.detail.endedByStaff')} message={endReason} />
      ) : null}
      {openPayment && !matching && <PaymentNotice payment={openPayment} onDeadline={onDeadline} />}
    </>
  );
}
