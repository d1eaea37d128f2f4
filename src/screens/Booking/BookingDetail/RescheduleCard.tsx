import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDismissRescheduleMutation, useRematchRescheduleMutation } from '../../../api/generated';
import type { Reschedule } from '../../../api/generated';
import { Button, Notice, Stack, useToast } from '../../../components';
import { RefusalNotice } from '../RefusalNotice';
import { useBookingText } from '../useBookingText';

interface RescheduleCardProps {
  bookingId: string;
  reschedule: Reschedule;
}

/** A new time that the carer has not answered or has declined. */
export function RescheduleCard({ bookingId, reschedule }: RescheduleCardProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { formatSchedule } = useBookingText();
  const [dismissReschedule, dismissal] = useDismissRescheduleMutation();
  const [rematchReschedule, rematch] = useRematchRescheduleMutation();
  const args = { bookingId, rescheduleId: reschedule.id };
  const isDeclined = reschedule.status === 'declined';

  async function keepTime(): Promise<void> {
    if (!(await dismissReschedule(args)).error) {
      showSuccess(t('booking.reschedule.kept'));
    }
  }

  async function moveTime(): Promise<void> {
    if (!(await rematchReschedule(args)).error) {
      showSuccess(t('booking.reschedule.moved'));
    }
  }

  return (
    <Stack gap="sm">
      <Notice
        tone={isDeclined ? 'warning' : 'primary'}
        icon="calendar"
        title={t(`booking.reschedule.${reschedule.status}Title`)}
        message={t(`booking.reschedule.${reschedule.status}Message`, {
          schedule: formatSchedule(reschedule),
        })}
      />
      <RefusalNotice error={dismissal.error ?? rematch.error} />
      <Button
        label={t('booking.reschedule.keep')}
        variant="secondary"
        size="compact"
        requiresConnection
        isLoading={dismissal.isLoading}
        onPress={keepTime}
      />
      {isDeclined && (
        <Button
          label={t('booking.reschedule.rematch')}
          size="compact"
          requiresConnection
          isLoading={rematch.isLoading}
          onPress={moveTime}
        />
      )}
    </Stack>
  );
}
