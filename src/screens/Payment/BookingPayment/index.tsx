import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetBookingPaymentsQuery } from '../../../api/generated';
import type { BookingPayments } from '../../../api/generated';
import { EmptyState, QueryView, Screen, Skeleton } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { CancelBookingDialog } from '../../Booking/CancelBookingDialog';
import { CancelPaymentDialog } from './CancelPaymentDialog';
import { PaymentDue } from './PaymentDue';
import { PaymentCancelButton, PaymentFooter } from './PaymentFooter';
import type { PaymentOverlay } from './PaymentFooter';
import { BookingCancelled, PaymentApproved, SlipUnderReview } from './PaymentResults';
import { PriceBreakdown } from './PriceBreakdown';
import { SlipUploadSheet } from './SlipUploadSheet';

interface PaymentStateProps {
  details: BookingPayments;
  onDeadline: () => void;
  onCancelBooking: () => void;
}

export function BookingPaymentScreen({ route, navigation }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  const { bookingId } = route.params;
  const query = useGetBookingPaymentsQuery({ bookingId });
  const [overlay, setOverlay] = useState<PaymentOverlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const details = query.currentData;
  const payment = details?.payments.at(-1);
  const isDue = payment?.status === 'awaiting' || payment?.status === 'rejected';

  return (
    <Screen
      title={isDue ? t(`payment.payTitle.${payment.part}`) : t('payment.title')}
      subtitle={details && t('payment.bookingReference', { reference: details.booking.reference })}
      query={query}
      footer={
        details && (
          <PaymentFooter
            details={details}
            onOpen={setOverlay}
            onViewBooking={() => navigation.navigate('BookingDetail', { bookingId }, { pop: true })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton heroHeight={380} cardCount={1} />}>
        {loadedDetails => (
          <PaymentState
            details={loadedDetails}
            onDeadline={query.refetch}
            onCancelBooking={() => setOverlay('cancelBooking')}
          />
        )}
      </QueryView>
      {details && isShort && <PaymentCancelButton details={details} onOpen={setOverlay} />}
      {payment && (
        <SlipUploadSheet
          payment={payment}
          isVisible={overlay === 'upload'}
          // iOS cannot present one modal while it dismisses another, so an open dialog stays.
          onOpen={() => setOverlay(current => current ?? 'upload')}
          onClose={closeOverlay}
        />
      )}
      {payment && overlay === 'cancelPayment' && (
        <CancelPaymentDialog payment={payment} onClose={closeOverlay} />
      )}
      <CancelBookingDialog
        bookingId={bookingId}
        isVisible={overlay === 'cancelBooking'}
        onClose={closeOverlay}
      />
    </Screen>
  );
}

function PaymentState({ details, onDeadline, onCancelBooking }: PaymentStateProps): ReactElement {
  const { t } = useTranslation();
  const payment = details.payments.at(-1);

  if (details.booking.status === 'cancelled') {
    return <BookingCancelled details={details} />;
  }
  if (!payment) {
    return (
      <>
        <EmptyState
          illustration="document"
          title={t('payment.nothingDue.title')}
          message={t('payment.nothingDue.message')}
        />
        <PriceBreakdown details={details} />
      </>
    );
  }
  switch (payment.status) {
    case 'approved':
      return <PaymentApproved details={details} payment={payment} />;
    case 'slip_uploaded':
      return (
        <SlipUnderReview details={details} payment={payment} onCancelBooking={onCancelBooking} />
      );
    default:
      return <PaymentDue details={details} payment={payment} onDeadline={onDeadline} />;
  }
}
