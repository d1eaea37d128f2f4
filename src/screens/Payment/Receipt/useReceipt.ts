import { useTranslation } from 'react-i18next';

import type { BookingPayments } from '../../../api/generated';
import { useFormat } from '../../../hooks/useFormat';
import { formatBaht } from '../../../utils/text';
import { usePaymentText } from '../usePaymentText';

export interface Receipt {
  partLabel: string;
  amount: string;
  sections: { label: string; value: string }[][];
  /** The same content as plain text, for sharing. */
  text: string;
}

/** Returns null unless `paymentId` names an approved payment of `details`. */
export function useReceipt(
  details: BookingPayments | undefined,
  paymentId: string,
): Receipt | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { describeService, getUploaderName } = usePaymentText();
  const payment = details?.payments.find(({ id }) => id === paymentId);
  if (!details || !payment?.approvedAt) {
    return null;
  }

  const { booking, payeeName } = details;
  const { approvedAt, receiptNumber } = payment;
  const slip = payment.slips.find(({ status }) => status === 'approved');
  const sections = [
    [
      { label: t('payment.receipt.number'), value: receiptNumber },
      {
        label: t('payment.receipt.paidOn'),
        value: `${formatDate(approvedAt)} ${formatTime(approvedAt)}`,
      },
      { label: t('payment.receipt.paidBy'), value: slip && getUploaderName(slip) },
      { label: t('payment.receipt.paidTo'), value: payeeName },
      { label: t('payment.receipt.method'), value: slip && t('payment.qr.brand') },
      { label: t('payment.receipt.bankReference'), value: slip?.transactionReference },
    ],
    [
      { label: t('payment.receipt.careFor'), value: booking.elderName },
      { label: t('payment.receipt.service'), value: describeService(booking) },
      { label: t('payment.receipt.visitDate'), value: formatDate(booking.startsAt) },
    ],
  ].map(lines => lines.flatMap(({ label, value }) => (value ? [{ label, value }] : [])));

  const partLabel = t(`codes.paymentPart.${payment.part}`);
  const amount = formatBaht(payment.amount);
  const text = [
    `${t('common.appName')} · ${t('payment.receipt.title')}`,
    `${partLabel}: ${amount}`,
    ...sections.flat().map(({ label, value }) => `${label}: ${value}`),
  ].join('\n');
  return { partLabel, amount, sections, text };
}
