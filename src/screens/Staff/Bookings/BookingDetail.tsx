import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetStaffBookingQuery, type StaffBooking } from '../../../api/generated';
import { IconTile, Notice, QueryView } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { SERVICE_ICONS, useBookingText } from '../../Booking/useBookingText';
import { DetailHeader, DetailPane, DetailSection, FactGrid } from '../components';
import { BookingActions } from './BookingActions';
import { BookingHistory } from './BookingHistory';
import { BookingIncidents } from './BookingIncidents';
import { BookingPayments } from './BookingPayments';
import { BookingPeople } from './BookingPeople';
import { BookingStatusPill } from './BookingStatusPill';

function BookingNotices({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { matching, hospital, cancelReason } = booking;

  return (
    <>
      {booking.isLate && (
        <Notice
          tone="danger"
          title={t('staff.attention.kinds.late_arrival')}
          message={t('staff.bookings.lateMessage')}
        />
      )}
      {booking.isOverrun && (
        <Notice
          tone="warning"
          title={t('staff.attention.kinds.overrun')}
          message={t('staff.bookings.overrunMessage')}
        />
      )}
      {hospital?.active === false && booking.actions.canCancel && (
        <Notice
          tone="warning"
          title={t('staff.attention.kinds.inactive_hospital')}
          message={t('staff.bookings.inactiveHospitalMessage')}
        />
      )}
      {booking.actions.canWriteOff && (
        <Notice
          tone="warning"
          title={t('staff.attention.kinds.overdue_balance')}
          message={t('staff.bookings.overdueMessage')}
        />
      )}
      {matching && (
        <Notice
          tone={matching.state === 'offered' ? 'primary' : 'warning'}
          title={t(`staff.bookings.matching.${matching.state}`, { total: matching.openOfferCount })}
          message={t('staff.bookings.cancelsAt', { time: formatDateTime(matching.cancelsAt) })}
        />
      )}
      {cancelReason && <Notice tone="neutral" message={t(`codes.cancelReason.${cancelReason}`)} />}
    </>
  );
}

function BookingFacts({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatTimeRange } = useFormat();
  const { getHospitalName } = useBookingText();
  const { hospital, department, appointmentTime } = booking;

  return (
    <FactGrid
      facts={[
        [t('staff.bookings.date'), formatDay(booking.date)],
        [t('staff.bookings.time'), formatTimeRange(booking.startsAt, booking.endsAt)],
        [t('staff.province'), t(`codes.province.${booking.province}`)],
        [t('staff.bookings.hospital'), hospital && getHospitalName(hospital)],
        [t('staff.bookings.appointment'), appointmentTime && formatTime(appointmentTime)],
        [t('staff.bookings.department'), department && t(`codes.department.${department}`)],
        [t('staff.carers.kind'), t(`codes.carerKind.${booking.carerKind}`)],
        [
          t('staff.carers.languages'),
          booking.languages.map(code => t(`codes.spokenLanguage.${code}`)).join(', '),
        ],
        [t('staff.carers.traits'), booking.traits.map(code => t(`codes.trait.${code}`)).join(', ')],
        [
          t('staff.bookings.review'),
          booking.review &&
            joinDetails(t('common.stars', { count: booking.review.stars }), booking.review.text),
        ],
      ]}
    />
  );
}

export function BookingDetail({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetStaffBookingQuery({ bookingId });

  return (
    <DetailPane>
      <QueryView query={query}>
        {booking => (
          <>
            <DetailHeader
              leading={<IconTile icon={SERVICE_ICONS[booking.service]} size={64} />}
              title={booking.reference}
              subtitle={joinDetails(t(`codes.service.${booking.service}`), booking.elder.name)}
              status={<BookingStatusPill booking={booking} />}
            />
            <BookingIncidents bookingId={bookingId} />
            <BookingNotices booking={booking} />
            <BookingActions booking={booking} />
            <DetailSection title={t('staff.details')}>
              <BookingFacts booking={booking} />
            </DetailSection>
            <BookingPeople booking={booking} />
            <BookingPayments booking={booking} />
            <BookingHistory booking={booking} />
          </>
        )}
      </QueryView>
    </DetailPane>
  );
}
