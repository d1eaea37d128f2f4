import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import { EmptyState } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { StaffScreenProps } from '../../../navigation/staffRoutes/types';
import { DetailPlaceholder, QueueFilters, QueuePage, usePushParams } from '../components';
import { BookingDetail } from './BookingDetail';
import { BookingStatusPill } from './BookingStatusPill';

export function BookingsPage({ route, navigation }: StaffScreenProps<'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId, search, status } = route.params ?? {};
  const pushParams = usePushParams<{ bookingId: string }>();
  const { formatDateTime } = useFormat();
  // A booking passes through `matched` and `completed` without resting in them.
  const statusOptions = useCodeOptions('bookingStatus').filter(
    ({ value }) => value !== 'matched' && value !== 'completed',
  );
  const query = usePagedQuery(api.endpoints.listStaffBookings, {
    search: useDebouncedValue(search),
    status,
    limit: 30,
  });

  return (
    <QueuePage
      title={t('staff.sidebar.pages.Bookings')}
      subtitle={t('staff.bookings.subtitle')}
      filters={
        <QueueFilters
          searchLabel={t('staff.bookings.search')}
          search={search}
          status={status}
          statusOptions={statusOptions}
          onChange={navigation.setParams}
        />
      }
      query={query}
      getKey={booking => booking.id}
      selectedId={bookingId}
      onSelect={id => pushParams({ bookingId: id })}
      renderRecord={booking => ({
        title: booking.elder.name || t('staff.deletedName'),
        value: booking.reference,
        subtitle: formatDateTime(booking.startsAt),
        status: <BookingStatusPill booking={booking} />,
      })}
      empty={
        <EmptyState
          illustration="search"
          title={t('staff.bookings.emptyTitle')}
          message={t('staff.bookings.emptyMessage')}
        />
      }
      placeholder={<DetailPlaceholder illustration="calendar" title={t('staff.bookings.choose')} />}
    >
      {bookingId ? <BookingDetail key={bookingId} bookingId={bookingId} /> : null}
    </QueuePage>
  );
}
