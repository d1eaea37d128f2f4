import { fireEvent, screen } from '@testing-library/react-native';

import { createBooking } from '../../../../dev/fake-api/handlers/booking';
import { createVisitReport } from '../../../../dev/fake-api/handlers/care';
import { fakeApi, renderScreen } from '../../../../dev/testing';
import type { VisitReport } from '../../../api/generated';

const nextAppointment = { date: '2027-02-02', time: '10:30', department: 'eye' } as const;

function renderReport(report: VisitReport) {
  fakeApi.tables.bookings = [createBooking({ service: 'escort', slot: null })];
  fakeApi.respond('GET /bookings/:bookingId/report', report);
  return renderScreen('VisitReport', { params: { bookingId: 'booking-1' } });
}

it('shows only the readings that were taken', async () => {
  await renderReport(createVisitReport({ readings: { systolic: 128, diastolic: 78 } }));

  expect(await screen.findByText('128/78')).toBeOnTheScreen();
  expect(screen.queryByText('Pulse')).toBeNull();
});

it('prefills an escort from the next appointment', async () => {
  const followUp = { status: 'bookable', reminderDate: null, bookingId: null } as const;
  const { getCurrentRoute } = await renderReport(
    createVisitReport({ nextAppointment }, { followUp }),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Book an escort' }));

  expect(getCurrentRoute()?.params).toMatchObject({
    service: 'escort',
    date: '2027-02-02',
    appointmentTime: '10:30',
    department: 'eye',
    preferredCarerId: 'carer-1',
  });
});

it('offers a reminder for an appointment that is too far ahead', async () => {
  const followUp = { status: 'too_far', reminderDate: '2027-03-01', bookingId: null } as const;
  fakeApi.respond('PUT /bookings/:bookingId/report/reminder', {});
  await renderReport(createVisitReport({ nextAppointment }, { followUp }));

  fireEvent.press(await screen.findByRole('button', { name: 'Remind me to book' }));

  expect(await screen.findByText('Reminder set')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book an escort' })).toBeNull();
});
