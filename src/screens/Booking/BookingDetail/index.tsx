import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '../../../api/generated';
import { Button, KeyValueRow, RefreshFailedNotice, Screen } from '../../../components';
import type { QueryStatus } from '../../../components';
import { useBookingRoom } from '../../../hooks/useBookingRoom';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { getShortName } from '../../../utils/shortName';
import { joinDetails } from '../../../utils/text';
import { IncidentList } from '../../Emergency/IncidentList';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';
import { RefundCard } from '../../Payment/RefundCard';
import { BookingFacts } from '../BookingFacts';
import { BookingLoader } from '../BookingLoader';
import { CancelBookingDialog } from '../CancelBookingDialog';
import { ReviewCard } from '../ReviewCard';
import { useBookingText } from '../useBookingText';
import { BookingLinks } from './BookingLinks';
import { BookingNotices } from './BookingNotices';
import { CarerCard } from './CarerCard';
import { MatchingCard } from './MatchingCard';
import { PriceCard } from './PriceCard';
import { RescheduleCard } from './RescheduleCard';
import { StatusSummary } from './StatusSummary';
import { Timeline } from './Timeline';
import { useBookingActions } from './useBookingActions';

interface BookingViewProps {
  booking: Booking;
  query: QueryStatus;
}

function BookingView({ booking, query }: BookingViewProps): ReactElement {
  const { t } = useTranslation();
  const { isElder, isShort } = useTheme();
  const { formatSchedule } = useBookingText();
  const [primaryAction, secondaryAction] = useBookingActions(booking);
  const [isCancelling, setIsCancelling] = useState(false);
  useBookingRoom(booking.id, query.refetch);

  const { status, elder, carer, matching, reschedule, refund, review } = booking;
  const isCancelled = status === 'cancelled';
  const expectsUpdates = booking.actions.canCancel || status === 'in_progress';

  return (
    <Screen
      title={t(`codes.service.${booking.service}`)}
      subtitle={joinDetails(!isElder && getShortName(elder.name, []), formatSchedule(booking))}
      query={query}
      footer={
        primaryAction && (
          <>
            <Button {...primaryAction} />
            {!isShort && secondaryAction && <Button variant="text" {...secondaryAction} />}
          </>
        )
      }
    >
      <RefreshFailedNotice query={query} />
      <IncidentList bookingId={booking.id} />
      <StatusSummary booking={booking} />
      <BookingNotices booking={booking} onDeadline={query.refetch} />
      {matching && <MatchingCard booking={booking} matching={matching} />}
      {isShort && secondaryAction && <Button variant="tinted" {...secondaryAction} />}
      {reschedule && (
        <RescheduleCard key={reschedule.id} bookingId={booking.id} reschedule={reschedule} />
      )}
      {refund && <RefundCard refund={refund} />}
      {carer && !isCancelled && <CarerCard carer={carer} />}
      <Timeline
        booking={booking}
        title={status === 'confirmed' ? t('booking.timeline.upcoming') : undefined}
      />
      {expectsUpdates && <NotificationPermissionBanner />}
      <BookingLinks booking={booking} />
      {review && <ReviewCard title={t('booking.detail.yourReview')} review={review} />}
      <BookingFacts elderName={elder.name} facts={booking}>
        <KeyValueRow
          label={t('booking.facts.bookedBy')}
          value={booking.bookedByName || t('booking.facts.deletedAccount')}
        />
        <KeyValueRow label={t('booking.facts.reference')} value={booking.reference} />
      </BookingFacts>
      {!isCancelled && <PriceCard booking={booking} />}
      {booking.actions.canCancel && (
        <Button
          label={t('booking.cancel.action')}
          variant="dangerText"
          requiresConnection
          onPress={() => setIsCancelling(true)}
        />
      )}
      <CancelBookingDialog
        bookingId={booking.id}
        isVisible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </Screen>
  );
}

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <BookingLoader bookingId={route.params.bookingId} title={t('booking.detail.title')}>
      {(booking, query) => <BookingView booking={booking} query={query} />}
    </BookingLoader>
  );
}
