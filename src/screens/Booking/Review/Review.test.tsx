import { fireEvent, screen } from '@testing-library/react-native';

import { createBooking, NO_ACTIONS } from '../../../../dev/fake-api/handlers/booking';
import { fakeApi, renderScreen } from '../../../../dev/testing';

const REVIEWED_BOOKING = createBooking({
  status: 'closed',
  actions: NO_ACTIONS,
  review: { stars: 4, text: 'Very kind', tags: [] },
});

async function renderReviewForm() {
  fakeApi.tables.bookings = [
    createBooking({ status: 'closed', actions: { ...NO_ACTIONS, canReview: true } }),
  ];
  await renderScreen('Review', { params: { bookingId: 'booking-1' } });
  await screen.findByText('0/500');
}

describe('ReviewScreen', () => {
  it('needs stars', async () => {
    await renderReviewForm();

    expect(screen.getByRole('button', { name: 'Send review' })).toBeDisabled();
  });

  it('sends the stars, tags and text', async () => {
    fakeApi.respond('POST /bookings/:bookingId/review', REVIEWED_BOOKING);
    await renderReviewForm();

    fireEvent.press(screen.getByRole('radio', { name: '5 stars' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Gentle' }));
    fireEvent.changeText(screen.getByLabelText('Tell other families more'), ' Very kind ');
    fireEvent.press(screen.getByRole('button', { name: 'Send review' }));

    await screen.findByText('Thank you for your review');
    expect(fakeApi.listRequests('POST /bookings/booking-1/review')[0]?.body).toMatchObject({
      stars: 5,
      tags: ['gentle'],
      text: 'Very kind',
    });
  });

  it('counts Thai characters as they are seen', async () => {
    await renderReviewForm();

    fireEvent.changeText(screen.getByLabelText('Tell other families more'), 'ที่'.repeat(500));

    expect(await screen.findByText('500/500')).toBeOnTheScreen();
    expect(screen.queryByText('This is too long')).toBeNull();
  });

  it('keeps the text when sending fails', async () => {
    fakeApi.disconnect('POST /bookings/:bookingId/review');
    await renderReviewForm();

    fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    fireEvent.changeText(screen.getByLabelText('Tell other families more'), 'Very kind');
    fireEvent.press(screen.getByRole('button', { name: 'Send review' }));

    await screen.findByText(/can’t reach Klaijai/);
    expect(screen.getByDisplayValue('Very kind')).toBeOnTheScreen();
  });

  it('shows the existing review in place of the form', async () => {
    fakeApi.tables.bookings = [REVIEWED_BOOKING];

    await renderScreen('Review', { params: { bookingId: 'booking-1' } });

    expect(await screen.findByText('Very kind')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send review' })).toBeNull();
  });
});
