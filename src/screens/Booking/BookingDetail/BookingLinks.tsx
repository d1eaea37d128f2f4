import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '../../../api/generated';
import { ListGroup, ListRow } from '../../../components';

/** The booking's secondary destinations. */
export function BookingLinks({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actions, hasReport } = booking;
  const params = { bookingId: booking.id };
  const hasPayments = booking.payments.length > 0;
  if (!hasReport && !hasPayments && !actions.canReschedule) {
    return null;
  }

  return (
    <ListGroup>
      {hasReport && (
        <ListRow
          icon="clipboard"
          tone="teal"
          title={t('booking.detail.report')}
          subtitle={t('booking.detail.reportHint')}
          onPress={() => navigation.navigate('VisitReport', params)}
        />
      )}
      {actions.canRematch && (
        <ListRow
          icon="users"
          tone="violet"
          title={t('booking.detail.changeCarer')}
          onPress={() => navigation.navigate('ChooseCarer', params)}
        />
      )}
      {actions.canReschedule && (
        <ListRow
          icon="calendar"
          tone="orange"
          title={t('booking.reschedule.action')}
          onPress={() => navigation.navigate('Reschedule', params)}
        />
      )}
      {hasPayments && (
        <ListRow
          icon="credit-card"
          title={t('booking.detail.payments')}
          onPress={() => navigation.navigate('Payment', params)}
        />
      )}
    </ListGroup>
  );
}
