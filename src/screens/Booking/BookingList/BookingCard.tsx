import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingSummary } from '../../../api/generated';
import { Avatar, Card, Divider, Icon, IconTile, Pill, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { colors, spacing, useTheme } from '../../../theme';
import { getShortName } from '../../../utils/shortName';
import { formatBaht, joinDetails } from '../../../utils/text';
import { SERVICE_ICONS, useBookingText } from '../useBookingText';

interface BookingCardProps {
  booking: BookingSummary;
}

export const BookingCard = memo(function BookingCard({ booking }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isElder, isNarrow } = useTheme();
  const { formatRelativeDay, formatTime } = useFormat();
  const { getHospitalName, getStatusBadge } = useBookingText();
  const { service, carer, hospital, openPayment, actions } = booking;

  return (
    <Card
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      style={styles.card}
    >
      <Row>
        {!isNarrow && (
          <IconTile
            icon={SERVICE_ICONS[service]}
            tone={service === 'escort' ? 'teal' : 'primary'}
            size={48}
          />
        )}
        <View style={styles.fill}>
          <Text weight="semibold">
            {joinDetails(
              formatRelativeDay(booking.date),
              formatTime(booking.appointmentTime ?? booking.startsAt),
            )}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              !isElder && getShortName(booking.elder.name, []),
              hospital ? getHospitalName(hospital) : t(`codes.service.${service}`),
              booking.slot && t(`codes.slot.${booking.slot}`),
            )}
          </Text>
        </View>
        <Icon name="chevron-right" color={colors.controlBorder} />
      </Row>
      <Divider />
      <Row gap="sm" isWrapping style={styles.footer}>
        <Row gap="sm" isWrapping style={styles.shrink}>
          <Pill {...getStatusBadge(booking)} />
          {actions.canPay && openPayment && (
            <Text variant="caption" weight="semibold">
              {formatBaht(openPayment.amount)}
            </Text>
          )}
          {actions.canReview && !openPayment && (
            <Pill tone="warning" icon="star" label={t('booking.list.awaitingReview')} />
          )}
        </Row>
        {carer && (
          <Row gap="sm" style={styles.shrink}>
            <Avatar name={carer.name} photoFileId={carer.photoFileId} size={28} />
            <Text variant="caption" weight="medium" style={styles.shrink}>
              {carer.name}
            </Text>
          </Row>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  footer: { justifyContent: 'space-between' },
});
