import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking, PaymentSummary } from '../../../api/generated';
import { Countdown, Notice } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

function PaymentNotice({ payment }: { payment: PaymentSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { part, status, dueAt, isOverdue } = payment;

  if (status === 'slip_uploaded') {
    return (
      <Notice
        icon="file-text"
        title={t('booking.detail.slipReceived')}
        message={t('booking.detail.slipUnderReview')}
      />
    );
  }
  return (
    <>
      {status === 'rejected' && (
        <Notice
          tone="danger"
          title={t('booking.status.slipRejected')}
          message={t('booking.detail.slipRejected')}
        />
      )}
      {isOverdue && part === 'balance' && (
        <Notice
          tone="danger"
          title={t('booking.status.overdue')}
          message={t('booking.detail.overdue')}
        />
      )}
      {dueAt && !isOverdue ? (
        <Notice
          tone="warning"
          icon="clock"
          title={t('booking.detail.payBy', { time: formatDateTime(dueAt) })}
        >
          <Countdown
            until={dueAt}
            variant="caption"
            weight="regular"
            color="warning"
            formatLabel={remainingTime => t(`booking.detail.timeLeft.${part}`, { remainingTime })}
          />
        </Notice>
      ) : null}
    </>
  );
}

/** The exceptions and deadlines that the family should know about. */
export function BookingNotices({ booking }: { booking: Booking }): ReactElement {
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
      {openPayment && !matching && <PaymentNotice payment={openPayment} />}
    </>
  );
}
