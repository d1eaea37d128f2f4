import { useTranslation } from 'react-i18next';

import type { PaymentBooking, Slip } from '../../api/generated';
import { joinDetails } from '../../utils/text';

interface PaymentText {
  /** "Home care · Full day" */
  describeService: (booking: PaymentBooking) => string;
  getUploaderName: (slip: Slip) => string;
}

export function usePaymentText(): PaymentText {
  const { t } = useTranslation();
  return {
    describeService: ({ service, slot }) =>
      joinDetails(t(`codes.service.${service}`), slot && t(`codes.slot.${slot}`)),
    getUploaderName: slip => slip.uploaderName || t('payment.formerMember'),
  };
}
