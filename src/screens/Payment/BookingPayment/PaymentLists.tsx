import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { BookingPayments, Slip } from '../../../api/generated';
import { BottomSheet, ListGroup, ListRow, Notice, StoredImage } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { formatBaht, joinDetails } from '../../../utils/text';
import { SLIP_STATUS_STYLES } from '../statusStyles';
import { usePaymentText } from '../usePaymentText';

interface PaymentListProps {
  details: BookingPayments;
}

export function ReceiptList({ details }: PaymentListProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const approvedPayments = details.payments.filter(payment => payment.receiptNumber);
  if (approvedPayments.length === 0) {
    return null;
  }

  return (
    <ListGroup title={t('payment.receipt.listTitle')}>
      {approvedPayments.map(({ id, part, amount, approvedAt }) => (
        <ListRow
          key={id}
          icon="file-text"
          title={t(`codes.paymentPart.${part}`)}
          subtitle={joinDetails(formatBaht(amount), approvedAt && formatDate(approvedAt))}
          onPress={() =>
            navigation.navigate('Receipt', { bookingId: details.booking.id, paymentId: id })
          }
        />
      ))}
    </ListGroup>
  );
}

/** Every slip of the booking, newest first. */
export function SlipList({ details }: PaymentListProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getUploaderName } = usePaymentText();
  const { height } = useWindowDimensions();
  const [openSlip, setOpenSlip] = useState<Slip | null>(null);
  const slips = [...details.payments].reverse().flatMap(payment => payment.slips);
  if (slips.length === 0) {
    return null;
  }

  return (
    <>
      <ListGroup title={t('payment.slips.title')}>
        {slips.map(slip => (
          <ListRow
            key={slip.id}
            {...SLIP_STATUS_STYLES[slip.status]}
            title={t(`codes.slipStatus.${slip.status}`)}
            subtitle={joinDetails(getUploaderName(slip), formatDateTime(slip.uploadedAt))}
            onPress={() => setOpenSlip(slip)}
          />
        ))}
      </ListGroup>
      {openSlip && (
        <BottomSheet isVisible title={t('payment.slips.image')} onClose={() => setOpenSlip(null)}>
          {openSlip.rejectReason && (
            <Notice
              tone="danger"
              title={t(`codes.slipRejectReason.${openSlip.rejectReason}`)}
              message={openSlip.rejectNote ?? undefined}
            />
          )}
          <StoredImage
            label={t('payment.slips.image')}
            fileId={openSlip.fileId}
            style={{ height: height * 0.62 }}
          />
        </BottomSheet>
      )}
    </>
  );
}
