import { fireEvent, screen } from '@testing-library/react-native';

import { createCarerMatch } from '../../../../dev/fake-api/handlers/booking';
import { createStaffBooking } from '../../../../dev/fake-api/handlers/staff';
import { fakeApi, renderStaffScreen } from '../../../../dev/testing';

const BOOKING_PATH = '/staff-api/bookings/booking-1';

async function openBooking(overrides) {
  fakeApi.tables.staffBookings = [createStaffBooking({ id: 'booking-1', ...overrides })];
  fakeApi.respond('GET /bookings/booking-1/incidents', { items: [] });
  await renderStaffScreen('Bookings', { params: { bookingId: 'booking-1' } });
  await screen.findByText('History');
}

it('offers only the actions that the server allows', async () => {
  await openBooking({ actions: { canCancel: true } });

  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /End job|Offer to a carer/ })).toBeNull();
});

it('turns the typed balance into an adjustment', async () => {
  fakeApi.respond(`POST ${BOOKING_PATH}/end`, {});
  await openBooking({ price: 1500, deposit: 450, balance: 1050, actions: { canEnd: true } });
  fireEvent.press(screen.getByRole('button', { name: 'End job' }));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Stayed late');
  fireEvent.changeText(screen.getByLabelText('Balance to pay (baht)'), '1,250');

  fireEvent.press(screen.getAllByRole('button', { name: 'End job' }).at(-1));

  await screen.findByText('Job ended');
  expect(fakeApi.listRequests(`POST ${BOOKING_PATH}/end`)[0].body).toEqual({
    reason: 'Stayed late',
    adjustment: 200,
  });
});

it('writes off an overdue balance with a reason', async () => {
  fakeApi.respond(`POST ${BOOKING_PATH}/write-off`, {});
  await openBooking({ balance: 1050, actions: { canWriteOff: true } });
  fireEvent.press(screen.getByRole('button', { name: 'Write off the balance' }));
  await screen.findByText(/^Write off ฿1,050 for/);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'No answer');

  fireEvent.press(screen.getAllByRole('button', { name: 'Write off the balance' }).at(-1));

  await screen.findByText('Balance written off');
  expect(fakeApi.listRequests(`POST ${BOOKING_PATH}/write-off`)[0].body).toEqual({
    reason: 'No answer',
  });
});

it('sends an offer to the chosen carer', async () => {
  fakeApi.respond(`GET ${BOOKING_PATH}/eligible-carers`, {
    items: [createCarerMatch()],
    nextCursor: null,
  });
  fakeApi.respond(`POST ${BOOKING_PATH}/direct`, {});
  await openBooking({ actions: { canDirect: true } });
  fireEvent.press(screen.getByRole('button', { name: 'Offer to a carer' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Send offer to Kanya S.' }));

  await screen.findByText('Offer sent to Kanya S.');
  expect(fakeApi.listRequests(`POST ${BOOKING_PATH}/direct`)[0].body).toEqual({
    carerId: 'carer-1',
  });
});

it('merges offers and status changes, newest first', async () => {
  const [createdAt, closedAt] = ['2027-01-10T02:00:00.000Z', '2027-01-10T03:00:00.000Z'];
  await openBooking({
    steps: [],
    history: [
      { status: 'pending_match', at: createdAt, by: null, note: null },
      { status: 'matched', at: closedAt, by: null, note: 'Matched note' },
    ],
    offers: [
      {
        id: 'offer-1',
        carer: { name: 'Kanya' },
        source: 'chosen',
        status: 'accepted',
        createdAt,
        closedAt,
      },
    ],
  });

  const texts = screen.getAllByText(/Matched note|Kanya accepted|Offered to Kanya|Finding a carer/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Automatic · Matched note',
    'Kanya accepted',
    'Offered to Kanya',
    'Finding a carer',
  ]);
});
