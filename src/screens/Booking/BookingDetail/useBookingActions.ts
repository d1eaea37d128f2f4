import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeBookingMatchingMutation } from '../../../api/generated';
import type { Booking } from '../../../api/generated';
import { useToast } from '../../../components';
import type { Button } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { formatBaht } from '../../../utils/text';
import { getRebookingParams } from '../rebooking';

type BookingAction = ComponentProps<typeof Button>;

/** Returns the booking's actions, the most urgent first. */
export function useBookingActions(booking: Booking): BookingAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const [changeMatching, matchingChange] = useChangeBookingMatchingMutation();
  const { status, matching, openPayment } = booking;
  const params = { bookingId: booking.id };
  const openCarers = (): void => navigation.navigate('ChooseCarer', params);

  async function switchToBestMatch(): Promise<void> {
    const { error } = await changeMatching({ ...params, matchingChange: {} });
    if (error) {
      showError(getErrorMessage(error));
    } else {
      showSuccess(t('booking.rematch.requested'));
    }
  }

  const actions: BookingAction[] = [];
  if (matching?.state === 'choice_needed') {
    actions.push(
      { label: t('booking.detail.chooseCarer'), icon: 'users', onPress: openCarers },
      {
        label: t('booking.detail.useBestMatch'),
        requiresConnection: true,
        isLoading: matchingChange.isLoading,
        onPress: switchToBestMatch,
      },
    );
  } else if (matching?.state === 'searching' || matching?.isDelayed) {
    actions.push({ label: t('booking.detail.widenFilters'), icon: 'sliders', onPress: openCarers });
  }
  if (booking.actions.canPay && openPayment) {
    const isRejected = openPayment.status === 'rejected';
    actions.push({
      // After a rejection, "Pay" would suggest a second transfer.
      label: isRejected
        ? t('booking.detail.sendNewSlip')
        : t(`booking.detail.pay.${openPayment.part}`, {
            amount: formatBaht(openPayment.amount),
          }),
      icon: isRejected ? 'upload' : 'credit-card',
      onPress: () => navigation.navigate('Payment', params),
    });
  }
  if (booking.actions.canReview) {
    actions.push({
      label: t('booking.review.action'),
      icon: 'star',
      onPress: () => navigation.navigate('Review', params),
    });
  }
  if (status === 'awaiting_balance' || status === 'closed' || status === 'cancelled') {
    actions.push({
      label: t('booking.bookAgain'),
      icon: 'repeat',
      onPress: () => navigation.navigate('NewBooking', getRebookingParams(booking)),
    });
  }
  return actions;
}
