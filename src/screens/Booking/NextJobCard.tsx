import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingSummary } from '../../api/generated';
import {
  Avatar,
  CallButton,
  HeroCard,
  HeroPill,
  Icon,
  Row,
  SegmentedProgress,
  Text,
  Touchable,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { colors, spacing, useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { useBookingText } from './useBookingText';

interface NextJobCardProps {
  booking: BookingSummary;
}

/** One sentence, and the status only when the elder has something to do or wait for. */
function ElderSummary({ booking, title }: NextJobCardProps & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { getStatusBadge } = useBookingText();
  const { status, service, carer, isLate } = booking;
  const isOnSchedule = (status === 'confirmed' || status === 'in_progress') && !isLate;
  const carerSentence =
    carer &&
    status !== 'awaiting_balance' &&
    t(status === 'in_progress' ? 'booking.nextJob.live' : `booking.nextJob.${service}`, {
      name: carer.name,
    });

  return (
    <View>
      {!isOnSchedule && <HeroPill label={getStatusBadge(booking).label} />}
      <Text variant="title" color="inverse">
        {title}
      </Text>
      <Text color="inverse">{carerSentence || t(`codes.service.${service}`)}</Text>
    </View>
  );
}

function RelativeSummary({ booking, title }: NextJobCardProps & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  const { formatTime, formatTimeRange } = useFormat();
  const { getHospitalName, getStatusBadge } = useBookingText();
  const { service, slot, hospital, appointmentTime, currentStepAt } = booking;
  const isLive = booking.status === 'in_progress';
  const statusLabel = isLive && !booking.isLate ? t('booking.live') : getStatusBadge(booking).label;
  // A narrow pill omits the service, which the caption's hospital or slot implies.
  const pillLabel = isNarrow
    ? statusLabel
    : joinDetails(statusLabel, t(`codes.service.${service}`));
  const plannedTime = appointmentTime
    ? t('booking.appointmentAt', { time: formatTime(appointmentTime) })
    : formatTimeRange(booking.startsAt, booking.endsAt);

  return (
    <>
      <Row style={styles.pillRow}>
        <HeroPill isLive={isLive} label={pillLabel} />
        <Icon name="chevron-right" size={22} color={colors.inverse} />
      </Row>
      <View>
        <Text variant="title" color="inverse">
          {title}
        </Text>
        <Text variant="caption" color="inverse">
          {joinDetails(
            hospital && getHospitalName(hospital),
            slot && t(`codes.slot.${slot}`),
            isLive && currentStepAt
              ? t('booking.since', { time: formatTime(currentStepAt) })
              : plannedTime,
          )}
        </Text>
      </View>
      {isLive && (
        <SegmentedProgress isOnHero current={booking.recordedStepCount} total={booking.stepCount} />
      )}
    </>
  );
}

/** The home screens' hero card. It opens the booking. */
export function NextJobCard({ booking }: NextJobCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isElder } = useTheme();
  const { formatDateTime } = useFormat();
  const { carer, currentStep } = booking;
  const title = currentStep ? t(`codes.step.${currentStep}`) : formatDateTime(booking.startsAt);
  const Summary = isElder ? ElderSummary : RelativeSummary;

  return (
    <HeroCard>
      <Touchable
        accessibilityHint={t('booking.openBooking')}
        hitSlop={spacing.md}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        style={styles.summary}
      >
        <Summary booking={booking} title={title} />
      </Touchable>
      {carer && !isElder && (
        <Row style={styles.carerRow}>
          <Avatar name={carer.name} photoFileId={carer.photoFileId} size={44} tone="primary" />
          <View style={styles.carerText}>
            <Text weight="semibold" color="inverse">
              {carer.name}
            </Text>
            <Text variant="caption" color="inverse">
              {t(`codes.carerKind.${carer.kind}`)}
            </Text>
          </View>
          {carer.phone && <CallButton name={carer.name} phone={carer.phone} variant="card" />}
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  pillRow: { justifyContent: 'space-between' },
  carerRow: { marginTop: spacing.xs },
  carerText: { flex: 1 },
});
