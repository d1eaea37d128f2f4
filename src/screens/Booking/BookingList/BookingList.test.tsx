import { fireEvent, screen } from '@testing-library/react-native';

import { createBooking, LERDSIN_HOSPITAL } from '../../../../dev/fake-api/handlers/booking';
import { fakeApi, renderScreen } from '../../../../dev/testing';

describe('BookingListScreen', () => {
  it('suggests booking when there is none', async () => {
    await renderScreen('Bookings');

    expect(await screen.findByRole('button', { name: 'Book care' })).toBeOnTheScreen();
  });

  it('loads the past bookings', async () => {
    await renderScreen('Bookings');

    fireEvent.press(screen.getByRole('radio', { name: 'Past' }));

    await screen.findByText('No past bookings');
    expect(fakeApi.listRequests('GET /bookings').map(request => request.query)).toContainEqual({
      scope: 'past',
    });
  });

  it('opens a booking', async () => {
    fakeApi.tables.bookings = [createBooking()];
    await renderScreen('Bookings');

    fireEvent.press(await screen.findByRole('button', { name: /Thu 14 Jan/ }));

    expect(await screen.findByText('K7M-4Q2')).toBeOnTheScreen();
  });

  it('shows the Thai name of a hospital that has no English one', async () => {
    fakeApi.tables.bookings = [createBooking({ hospital: { ...LERDSIN_HOSPITAL, nameEn: null } })];

    await renderScreen('Bookings');

    expect(await screen.findByText(/โรงพยาบาลเลิดสิน/)).toBeOnTheScreen();
  });

  it('shows the status in Thai to an elder', async () => {
    fakeApi.tables.bookings = [createBooking()];

    await renderScreen('Bookings', { role: 'elder', language: 'th' });

    expect(await screen.findByText('ยืนยันแล้ว')).toBeOnTheScreen();
  });
});
