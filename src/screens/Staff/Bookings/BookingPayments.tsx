import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentStatus, StaffBooking } from '../../../api/generated';
import { Button, Pill, Row } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme';
import { formatBaht, joinDetails } from '../../../utils/text';
import { DetailSection, FactGrid, TableCell, useStaffNavigation } from '../components';

const PAYMENT_TONES: Record<PaymentStatus, Tone> = {
  awaiting: 'warning',
  slip_uploaded: 'primary',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function BookingPayments({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStaffNavigation();
  const { formatDateTime } = useFormat();
  const { refund } = booking;

  return (
    <DetailSection title={t('staff.bookings.payments')}>
      <FactGrid
        facts={[
          [t('staff.bookings.price'), formatBaht(booking.price)],
          [t('codes.paymentPart.deposit'), formatBaht(booking.deposit)],
          [t('codes.paymentPart.balance'), formatBaht(booking.balance)],
          [
            t('staff.bookings.adjustment'),
            booking.endReason || booking.adjustment !== 0
              ? joinDetails(formatBaht(booking.adjustment), booking.endReason)
              : null,
          ],
        ]}
      />
      {booking.payments.map(({ id, part, amount, status, dueAt, approvedAt, isOverdue }) => (
        <Row key={id}>
          <TableCell
            title={joinDetails(t(`codes.paymentPart.${part}`), formatBaht(amount))}
            detail={
              approvedAt
                ? formatDateTime(approvedAt)
                : joinDetails(dueAt && t('staff.bookings.dueAt', { time: formatDateTime(dueAt) }))
            }
          />
          {isOverdue ? (
            <Pill label={t('booking.status.overdue')} tone="danger" />
          ) : (
            <Pill label={t(`codes.paymentStatus.${status}`)} tone={PAYMENT_TONES[status]} />
          )}
        </Row>
      ))}
      {refund && (
        <Row>
          <TableCell
            title={joinDetails(
              t('staff.bookings.refund'),
              refund.amount !== null && formatBaht(refund.amount),
            )}
            detail={joinDetails(refund.transferReference, refund.note)}
          />
          {refund.status === 'open' && (
            <Button
              label={t('staff.bookings.settleRefund')}
              variant="text"
              size="compact"
              onPress={() => navigation.push('Refunds', { refundId: refund.id })}
            />
          )}
          <Pill
            label={t(`codes.refundStatus.${refund.status}`)}
            tone={refund.status === 'open' ? 'warning' : 'neutral'}
          />
        </Row>
      )}
    </DetailSection>
  );
}
