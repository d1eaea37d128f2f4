import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createBooking,
  createCarerMatch,
  createPaymentSummary,
  createUnmatchedBooking,
  LERDSIN_HOSPITAL,
  NO_ACTIONS,
} from '../../../../dev/fake-api/handlers/booking';
import { createElder } from '../../../../dev/fake-api/handlers/family';
import { fakeApi, renderScreen, services } from '../../../../dev/testing';
import type { Booking, Reschedule } from '../../../api/generated';

const CHOSEN_CARER = { id: 'carer-9', name: 'Arunee K.' };
const RECORDED_AT = '2027-01-11T00:28:00.000Z';
const NEW_TIME: Reschedule = {
  id: 'reschedule-1',
  status: 'pending',
  date: '2027-01-20',
  slot: 'full_day',
  appointmentTime: null,
  startsAt: '2027-01-20T01:00:00.000Z',
  endsAt: '2027-01-20T13:00:00.000Z',
};

async function renderBooking(booking: Booking) {
  fakeApi.tables.bookings = [booking];
  const view = await renderScreen('BookingDetail', { params: { bookingId: booking.id } });
  await screen.findByText(booking.reference);
  return view;
}

function createLiveBooking(steps: Booking['steps']) {
  const currentStep = steps.findLast(step => step.outcome === 'done')?.step ?? null;
  return createBooking({ status: 'in_progress', actions: NO_ACTIONS, steps, currentStep });
}

async function press(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

beforeEach(() => {
  fakeApi.tables.elders = [createElder()];
});

describe('the state of a booking', () => {
  it.each<[string, Booking, RegExp]>([
    ['has no candidate', createUnmatchedBooking({ state: 'searching' }), /We’ll keep looking/],
    ['is offered', createUnmatchedBooking({ openOfferCount: 3 }), /We’ve asked 3 carers/],
    ['is delayed', createUnmatchedBooking({ isDelayed: true }), /longer than usual/],
    [
      'lost its carer',
      createUnmatchedBooking({ returnReason: 'carer_withdrew' }),
      /had to withdraw/,
    ],
    ['has a late carer', createBooking({ isLate: true }), /hasn’t arrived yet/],
    [
      'has a deactivated hospital',
      createBooking({ hospital: { ...LERDSIN_HOSPITAL, active: false } }),
      /no longer a partner/,
    ],
    [
      'has a deposit due',
      createBooking({ status: 'awaiting_deposit', openPayment: createPaymentSummary() }),
      /Pay by 08:30.* tomorrow/,
    ],
    [
      'has a slip under review',
      createBooking({ openPayment: createPaymentSummary({ status: 'slip_uploaded' }) }),
      /We have your slip/,
    ],
    [
      'has a pending reschedule',
      createBooking({ reschedule: NEW_TIME }),
      /You asked for Wed 20 Jan/,
    ],
    [
      'expired unpaid',
      createBooking({ status: 'cancelled', cancelReason: 'deposit_unpaid' }),
      /wasn’t paid in time/,
    ],
  ])('is explained when it %s', async (_state, booking, expectedText) => {
    await renderBooking(booking);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a retry when the server is unreachable', async () => {
    fakeApi.disconnect('GET /bookings/:bookingId');

    await renderScreen('BookingDetail', { params: { bookingId: 'booking-1' } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('asks for a new slip, not another payment, after a rejection', async () => {
    await renderBooking(
      createBooking({
        status: 'awaiting_deposit',
        actions: { ...NO_ACTIONS, canPay: true },
        openPayment: createPaymentSummary({ status: 'rejected' }),
      }),
    );

    expect(screen.getByRole('button', { name: 'Send a new slip' })).toBeOnTheScreen();
  });

  it('stays visible offline, with a banner and no writes', async () => {
    const { setOnline } = await renderBooking(createBooking());

    setOnline(false);

    expect(screen.getByText(/You’re offline · updated/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  });
});

describe('tracking', () => {
  it('shows a new step and its note without a refresh', async () => {
    const { emitChange } = await renderBooking(createBooking());
    fakeApi.tables.bookings = [
      createLiveBooking([{ step: 'arrived', outcome: 'done', at: RECORDED_AT, note: 'She is up' }]),
    ];

    emitChange(['Bookings']);

    expect(await screen.findByLabelText(/^Arrived at home, 07:28.*She is up$/)).toBeOnTheScreen();
  });

  it('never says "Dropped home" when that step was not needed', async () => {
    await renderBooking(
      createLiveBooking([
        { step: 'home', outcome: 'not_needed', at: RECORDED_AT, note: 'Admitted' },
      ]),
    );

    expect(screen.getByText('Drop-off: not needed')).toBeOnTheScreen();
    expect(screen.queryByText('Dropped home')).toBeNull();
  });

  it('calls the carer', async () => {
    await renderBooking(createBooking());

    await press('Call Kanya S.');

    expect(services.linking.dialPhone).toHaveBeenCalledWith('+66810000003');
  });
});

describe('after the chosen carer declines', () => {
  beforeEach(async () => {
    fakeApi.tables.carers = [createCarerMatch()];
    fakeApi.respond('PUT /bookings/:bookingId/matching', createUnmatchedBooking());
    await renderBooking(
      createUnmatchedBooking({ state: 'choice_needed', chosenCarer: CHOSEN_CARER }),
    );
  });

  it('switches to best match', async () => {
    await press('Use best match');

    await screen.findByText('Request updated');
    expect(fakeApi.listRequests('PUT /bookings/booking-1/matching')[0]?.body).toEqual({});
  });

  it('asks another carer', async () => {
    await press('Choose another carer');
    await press(/Kanya S/);
    await press('Choose Kanya S.');

    await screen.findByText('Request updated');
    expect(fakeApi.listRequests('PUT /bookings/booking-1/matching')[0]?.body).toMatchObject({
      carerId: 'carer-1',
    });
  });
});

describe('cancelling', () => {
  it('states the consequence before sending anything', async () => {
    await renderBooking(createBooking());

    await press('Cancel booking');

    expect(await screen.findByText(/refunding your ฿450 deposit.*tell Kanya S/)).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /bookings/booking-1/cancel')).toEqual([]);
  });

  it('shows a refusal in the dialog', async () => {
    fakeApi.fail('POST /bookings/:bookingId/cancel', 409, { code: 'booking_state_changed' });
    await renderBooking(createBooking());

    await press('Cancel booking');
    await press('Yes, cancel it');

    expect(await screen.findByText(/This booking has just changed/)).toBeOnTheScreen();
  });
});

describe('rescheduling', () => {
  it('asks the carer for the new date', async () => {
    fakeApi.respond(
      'POST /bookings/:bookingId/reschedules',
      createBooking({ reschedule: NEW_TIME }),
    );
    await renderBooking(createBooking());

    await press(/Change the time/);
    await press('Wednesday 20 January 2027', 'radio');
    await press('Ask for this time');

    await screen.findByText('We’ve asked your carer');
    expect(fakeApi.listRequests('POST /bookings/booking-1/reschedules')[0]?.body).toMatchObject({
      date: '2027-01-20',
      slot: 'full_day',
    });
  });

  it('disables a slot with another price', async () => {
    await renderBooking(createBooking());

    await press(/Change the time/);

    expect(await screen.findByRole('radio', { name: /Different price/ })).toBeDisabled();
  });

  it.each([
    ['Keep the current time', 'dismiss'],
    ['Move and find another carer', 'rematch'],
  ])('answers a decline with "%s"', async (label, action) => {
    const endpoint = `POST /bookings/booking-1/reschedules/reschedule-1/${action}` as const;
    fakeApi.respond(endpoint, {});
    await renderBooking(createBooking({ reschedule: { ...NEW_TIME, status: 'declined' } }));

    await press(label);

    await waitFor(() => expect(fakeApi.listRequests(endpoint)).toHaveLength(1));
  });
});

describe('booking again', () => {
  it('opens the calendar with the same slot', async () => {
    await renderBooking(createBooking({ status: 'closed', actions: NO_ACTIONS }));

    await press('Book again');

    expect(await screen.findByRole('radio', { name: /Full day/ })).toBeChecked();
  });
});
