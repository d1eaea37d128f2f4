import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCancelBookingReminderMutation,
  useSetBookingReminderMutation,
  type FollowUp,
} from '../../../api/generated';
import { Button, Notice, useToast } from '../../../components';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';

interface FollowUpStatusProps {
  bookingId: string;
  followUp: FollowUp;
}

/** Says why the next appointment cannot be booked now. A bookable one has the screen's button. */
export function FollowUpStatus({ bookingId, followUp }: FollowUpStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { showSuccess, showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const [setReminder, creation] = useSetBookingReminderMutation();
  const [cancelReminder, cancellation] = useCancelBookingReminderMutation();
  const { status, reminderDate, bookingId: escortId } = followUp;
  if (status === 'bookable') {
    return null;
  }
  const hasReminder = status === 'reminder_set';

  async function toggleReminder(): Promise<void> {
    const { error } = await (hasReminder ? cancelReminder : setReminder)({ bookingId });
    if (error) {
      showError(getErrorMessage(error));
    } else {
      showSuccess(t(`report.followUp.${hasReminder ? 'reminderCancelled' : 'reminderSaved'}`));
    }
  }

  return (
    <>
      <Notice
        tone={hasReminder || escortId ? 'success' : 'neutral'}
        message={t(`report.followUp.${status}`, { date: reminderDate && formatDate(reminderDate) })}
      />
      {escortId && (
        <Button
          label={t('report.followUp.viewBooking')}
          variant="tinted"
          size="compact"
          onPress={() => navigation.navigate('BookingDetail', { bookingId: escortId })}
        />
      )}
      {reminderDate && (
        <Button
          label={t(hasReminder ? 'report.followUp.cancelReminder' : 'report.followUp.remind')}
          icon={hasReminder ? 'bell-off' : 'bell'}
          variant={hasReminder ? 'text' : 'tinted'}
          size="compact"
          requiresConnection
          isLoading={creation.isLoading || cancellation.isLoading}
          onPress={toggleReminder}
        />
      )}
    </>
  );
}
