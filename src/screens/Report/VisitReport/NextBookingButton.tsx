import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking, VisitReport } from '../../../api/generated';
import { Button } from '../../../components';
import { getRebookingParams } from '../../Booking/rebooking';

interface NextBookingButtonProps {
  report: VisitReport;
  booking: Booking;
}

/** Opens the wizard with this visit's choices, and the next appointment if it can be booked. */
export function NextBookingButton({ report, booking }: NextBookingButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointment = report.followUp?.status === 'bookable' && report.content.nextAppointment;
  const rebooking = getRebookingParams(booking);
  const prefill = appointment
    ? {
        ...rebooking,
        date: appointment.date,
        appointmentTime: appointment.time ?? undefined,
        department: appointment.department ?? rebooking.department,
      }
    : rebooking;

  return (
    <Button
      label={t(appointment ? 'report.followUp.book' : 'report.bookAgain')}
      icon={appointment ? 'calendar' : 'repeat'}
      requiresConnection
      onPress={() => navigation.navigate('NewBooking', prefill)}
    />
  );
}
