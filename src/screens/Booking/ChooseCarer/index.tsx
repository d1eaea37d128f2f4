import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeBookingMatchingMutation } from '../../../api/generated';
import type { Booking, CarerMatch } from '../../../api/generated';
import { BottomSheet, Button, useToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { BookingLoader } from '../BookingLoader';
import { CarerSearch } from '../CarerSearch';
import { getChangedFields } from '../CarerSearch/searchChange';
import { RequirementFields } from '../RequirementFields';
import type { Requirements } from '../RequirementFields';
import { useBookingText } from '../useBookingText';

interface MatchingFormProps {
  booking: Booking;
  onDone: () => void;
}

function MatchingForm({ booking, onDone }: MatchingFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { formatSchedule } = useBookingText();
  const [changeMatching, request] = useChangeBookingMatchingMutation();
  const [requirements, setRequirements] = useState<Requirements>({
    traits: booking.traits,
    languages: booking.languages,
  });
  const [editedRequirements, setEditedRequirements] = useState<Requirements | null>(null);

  async function submitChoice(carer: CarerMatch | null): Promise<void> {
    const { error } = await changeMatching({
      bookingId: booking.id,
      matchingChange: { ...requirements, carerId: carer?.id },
    });
    if (!error) {
      showSuccess(t('booking.rematch.requested'));
      onDone();
    }
  }

  return (
    <>
      <CarerSearch
        search={{
          ...requirements,
          bookingId: booking.id,
          elderId: booking.elder.id,
          service: booking.service,
          date: booking.date,
          slot: booking.slot ?? undefined,
          appointmentTime: booking.appointmentTime ?? undefined,
          carerKind: booking.carerKind,
        }}
        subtitle={formatSchedule(booking)}
        keepLookingLabel={t('booking.rematch.keepLooking')}
        request={request}
        onEditRequirements={() => setEditedRequirements(requirements)}
        onApplyChange={change =>
          setRequirements({ ...requirements, ...getChangedFields(requirements, change) })
        }
        onChoose={submitChoice}
      />
      {editedRequirements && (
        <BottomSheet
          isVisible
          title={t('booking.wizard.carers.filters')}
          onClose={() => setEditedRequirements(null)}
          footer={
            <Button
              label={t('booking.rematch.showCarers')}
              disabledReason={
                editedRequirements.languages.length === 0
                  ? t('booking.wizard.requirements.languageRequired')
                  : undefined
              }
              onPress={() => {
                setRequirements(editedRequirements);
                setEditedRequirements(null);
              }}
            />
          }
        >
          <RequirementFields
            value={editedRequirements}
            onChange={change => setEditedRequirements({ ...editedRequirements, ...change })}
          />
        </BottomSheet>
      )}
    </>
  );
}

export function ChooseCarerScreen({ route, navigation }: ScreenProps<'ChooseCarer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('booking.wizard.carers.title')}>
      {booking => <MatchingForm booking={booking} onDone={navigation.goBack} />}
    </BookingLoader>
  );
}
