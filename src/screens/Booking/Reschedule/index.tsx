import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '../../../api/createId';
import { useRequestRescheduleMutation } from '../../../api/generated';
import type { Booking, Slot } from '../../../api/generated';
import { Button, Notice, QueryView, Screen, Skeleton, useToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { BookingLoader } from '../BookingLoader';
import { RefusalNotice } from '../RefusalNotice';
import { ScheduleFields } from '../ScheduleFields';
import type { ScheduleChoice } from '../ScheduleFields';
import { useBookingOptions } from '../useBookingOptions';
import { useBookingText } from '../useBookingText';

interface RescheduleFormProps {
  booking: Booking;
  onDone: () => void;
}

function RescheduleForm({ booking, onDone }: RescheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { formatSchedule } = useBookingText();
  const [requestReschedule, request] = useRequestRescheduleMutation();
  const [choice, setChoice] = useState<ScheduleChoice & { id: string }>(() => ({
    id: createId(),
    slot: booking.slot ?? undefined,
    appointmentTime: booking.appointmentTime ?? undefined,
  }));
  const { date } = choice;
  const optionsQuery = useBookingOptions({
    elderId: booking.elder.id,
    bookingId: booking.id,
    date,
  });

  function getPrice(slot: Slot | null): number | undefined {
    return optionsQuery.currentData?.prices.find(
      option => option.slot === slot && option.carerKind === booking.carerKind,
    )?.price;
  }

  function changeChoice(change: ScheduleChoice): void {
    request.reset();
    // Another time is another request, so only a retry of the same time reuses the ID.
    setChoice({ ...choice, ...change, id: createId() });
  }

  async function submitChoice(): Promise<void> {
    if (!date) {
      return;
    }
    const { data } = await requestReschedule({
      bookingId: booking.id,
      newReschedule: { ...choice, date },
    });
    if (data) {
      showSuccess(t(data.reschedule ? 'booking.reschedule.requested' : 'booking.reschedule.moved'));
      onDone();
    }
  }

  return (
    <Screen
      title={t('booking.reschedule.title')}
      subtitle={t('booking.reschedule.current', { schedule: formatSchedule(booking) })}
      footer={
        optionsQuery.currentData && (
          <>
            <RefusalNotice error={request.error} />
            <Button
              label={t('booking.reschedule.submit')}
              requiresConnection
              isLoading={request.isLoading}
              disabledReason={date ? undefined : t('booking.wizard.schedule.dateRequired')}
              onPress={submitChoice}
            />
          </>
        )
      }
    >
      <Notice
        message={
          booking.carer
            ? t('booking.reschedule.withCarer', { name: booking.carer.name })
            : t('booking.reschedule.withoutCarer')
        }
      />
      <QueryView query={optionsQuery} skeleton={<Skeleton heroHeight={340} cardCount={1} />}>
        {options => (
          <ScheduleFields
            service={booking.service}
            options={options}
            value={choice}
            getSlotRestriction={slot =>
              getPrice(slot) === getPrice(booking.slot)
                ? undefined
                : t('booking.reschedule.otherPrice')
            }
            onChange={changeChoice}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function RescheduleScreen({ route, navigation }: ScreenProps<'Reschedule'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('booking.reschedule.title')}>
      {booking => <RescheduleForm booking={booking} onDone={navigation.goBack} />}
    </BookingLoader>
  );
}
