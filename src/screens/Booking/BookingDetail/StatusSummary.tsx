import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Booking } from '../../../api/generated';
import { HeroCard, HeroPill, StatusDisc, Text } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useConnection } from '../../../hooks/useConnection';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { formatDetails } from '../../../utils/text';
import { useBookingText } from '../useBookingText';

/** The booking's current state in one line. A screen reader hears each change. */
export function StatusSummary({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const { isOnline } = useConnection();
  const { formatRelativeDay, formatTimeRange } = useFormat();
  const { getHospitalName, getStatusBadge } = useBookingText();
  const {
    status,
    matching,
    carer,
    currentStep,
    hospital,
    department,
    cancelReason,
    cancelledByName,
  } = booking;

  function getHeadline(): string {
    if (matching) {
      return t(`booking.detail.headline.${matching.state}`);
    }
    if (booking.openPayment?.status === 'rejected') {
      return t('booking.detail.headline.slipRejected');
    }
    switch (status) {
      case 'cancelled':
        return t('booking.detail.cancelled');
      case 'awaiting_deposit':
        return t('booking.detail.headline.accepted', { name: carer?.name });
      case 'confirmed':
        return t(
          booking.isLate ? 'booking.detail.headline.late' : 'booking.detail.headline.confirmed',
        );
      case 'in_progress':
        return t(`codes.step.${currentStep ?? 'departed'}`);
      default:
        return t('booking.detail.headline.finished');
    }
  }

  const headline = getHeadline();
  useAnnouncement(headline);

  if (cancelReason) {
    const reason =
      cancelReason === 'family' && cancelledByName
        ? t('booking.detail.cancelledBy', { name: cancelledByName })
        : t(`codes.cancelReason.${cancelReason}`);
    return <StatusDisc icon="slash" tone="neutral" title={headline} message={reason} />;
  }

  const isLive = status === 'in_progress' && isOnline && !booking.isLate;
  const details = hospital
    ? [getHospitalName(hospital), department && t(`codes.department.${department}`)]
    : [formatRelativeDay(booking.date), formatTimeRange(booking.startsAt, booking.endsAt)];
  return (
    <HeroCard>
      <HeroPill
        isLive={isLive}
        label={isLive ? t('booking.live') : getStatusBadge(booking).label}
      />
      <View>
        <Text variant="title" role="heading" color="inverse">
          {headline}
        </Text>
        <Text variant="caption" color="inverse">
          {formatDetails(details, isStacked)}
        </Text>
      </View>
    </HeroCard>
  );
}
