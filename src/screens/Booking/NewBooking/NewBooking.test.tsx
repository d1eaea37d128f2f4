import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  BOOKING_OPTIONS,
  createBooking,
  createCarerMatch,
  LERDSIN_HOSPITAL,
} from '../../../../dev/fake-api/handlers/booking';
import { createElder } from '../../../../dev/fake-api/handlers/family';
import { fakeApi, renderScreen } from '../../../../dev/testing';

const FULL_DAY = { service: 'home_care', date: '2027-01-14', slot: 'full_day' };

async function press(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

async function openCarers(params: object = FULL_DAY) {
  const view = await renderScreen('NewBooking', { params });
  await press('Continue');
  await press('Show carers');
  return view;
}

async function submitBestMatch(params?: object) {
  const view = await openCarers(params);
  await press('Continue with best match');
  await press('Send booking request');
  return view;
}

async function waitForSubmissions(expectedCount: number) {
  await waitFor(() => expect(fakeApi.listRequests('POST /bookings')).toHaveLength(expectedCount));
  return fakeApi.listRequests('POST /bookings').map(request => request.body);
}

beforeEach(() => {
  fakeApi.tables.elders = [createElder()];
  fakeApi.tables.carers = [
    createCarerMatch({ isBestMatch: true }),
    createCarerMatch({ id: 'carer-2', name: 'Suda M.', ratingCount: 0, hasVisitedBefore: true }),
  ];
});

describe('choosing a time', () => {
  it('asks for an elder first', async () => {
    fakeApi.tables.elders = [];

    await renderScreen('NewBooking');

    expect(await screen.findByText('Who needs care?')).toBeOnTheScreen();
  });

  it('says what is missing', async () => {
    await renderScreen('NewBooking');

    await press('Continue');

    expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
  });

  it('says why a slot is too soon', async () => {
    const slots = BOOKING_OPTIONS.slots.map(slot => ({ ...slot, unavailableReason: 'too_soon' }));
    fakeApi.respond('GET /booking-options', { ...BOOKING_OPTIONS, slots });

    await renderScreen('NewBooking', { params: { service: 'home_care', date: '2027-01-12' } });

    expect(await screen.findByText(/at least 24 hours from now/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Full day/ })).toBeDisabled();
  });

  it('leads to the booking that overlaps', async () => {
    fakeApi.tables.bookings = [createBooking()];
    fakeApi.fail('GET /booking-quote', 409, {
      code: 'booking_overlap',
      details: { bookingId: 'booking-1' },
    });
    await renderScreen('NewBooking', { params: FULL_DAY });

    await press('See that booking');

    expect(await screen.findByText('K7M-4Q2')).toBeOnTheScreen();
  });

  it('searches hospitals in Thai, near the elder', async () => {
    await renderScreen('NewBooking', { params: { service: 'escort' } });
    await press('Hospital: Choose');

    fireEvent.changeText(screen.getByLabelText('Hospital name'), ' เลิดสิน ');

    await waitFor(() =>
      expect(fakeApi.listRequests('GET /hospitals').at(-1)?.query).toEqual({
        search: 'เลิดสิน',
        nearProvince: 'TH-10',
      }),
    );
  });

  it('asks before discarding a chosen date', async () => {
    await renderScreen('NewBooking', { params: { service: 'home_care' } });
    await press('Thursday 14 January 2027', 'radio');

    await press('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('choosing a carer', () => {
  it('marks new carers and those who visited before', async () => {
    await openCarers();

    expect(await screen.findByRole('button', { name: /Suda M/ })).toHaveTextContent(
      /Visited before.*New/,
    );
  });

  it('applies a suggested change when nobody matches', async () => {
    const suggestions = [
      {
        change: { type: 'remove_trait', trait: 'own_vehicle' },
        carerCount: 4,
        isCountCapped: false,
      },
    ];
    const restore = fakeApi.respond('GET /carers', {
      items: [],
      nextCursor: null,
      totalCount: 0,
      isCountCapped: false,
      suggestions,
    });
    await openCarers({ ...FULL_DAY, traits: ['vaccinated', 'own_vehicle'] });
    await screen.findByText('Nobody matches yet');
    restore();

    await press(/4 carers if you remove Own vehicle/);

    await screen.findByText('2 carers are free');
    expect(fakeApi.listRequests('GET /carers').at(-1)?.query).toMatchObject({
      traits: 'vaccinated',
    });
  });

  it('offers the previous carer first when booking again', async () => {
    await openCarers({ ...FULL_DAY, preferredCarerId: 'carer-2' });

    expect(await screen.findByRole('button', { name: 'Continue with Suda M.' })).toBeOnTheScreen();
  });

  it('submits the carer chosen from their profile', async () => {
    await openCarers();
    await press(/Suda M/);
    await press('Choose Suda M.');

    await press('Send booking request');

    expect(await waitForSubmissions(1)).toMatchObject([{ carerId: 'carer-2' }]);
  });
});

describe('submitting', () => {
  it('opens the new booking', async () => {
    await submitBestMatch();

    expect(await screen.findByText('Waiting for a reply')).toBeOnTheScreen();
  });

  it('sends an escort with the reviewed price and no slot', async () => {
    await submitBestMatch({
      ...FULL_DAY,
      service: 'escort',
      appointmentTime: '09:30',
      hospital: LERDSIN_HOSPITAL,
      department: 'cardiology',
    });

    expect(await waitForSubmissions(1)).toEqual([
      {
        id: expect.any(String),
        elderId: 'elder-1',
        service: 'escort',
        date: '2027-01-14',
        appointmentTime: '09:30',
        hospitalId: 'hospital-1',
        department: 'cardiology',
        carerKind: 'carer',
        traits: [],
        languages: ['thai'],
        expectedPrice: 1500,
      },
    ]);
  });

  it('asks again when the price has changed', async () => {
    const restore = fakeApi.fail('POST /bookings', 409, {
      code: 'price_changed',
      details: { price: 1750, deposit: 525 },
    });
    await submitBestMatch();
    await screen.findByText('The price has changed');
    restore();

    await press('Book for ฿1,750');

    expect(await waitForSubmissions(2)).toMatchObject([
      { expectedPrice: 1500 },
      { expectedPrice: 1750 },
    ]);
  });

  it('returns to a fresh list when the chosen carer has been taken', async () => {
    fakeApi.fail('POST /bookings', 409, { code: 'carer_unavailable' });
    await openCarers({ ...FULL_DAY, preferredCarerId: 'carer-2' });
    await press('Continue with Suda M.');
    fakeApi.tables.carers.pop();

    await press('Send booking request');
    await press('Choose another carer');

    expect(await screen.findByText('1 carer is free')).toBeOnTheScreen();
  });

  it('reuses the ID after a lost response', async () => {
    fakeApi.disconnect('POST /bookings');
    await submitBestMatch();
    await screen.findByText(/can’t reach Klaijai/);

    await press('Send booking request');

    const [firstBody, secondBody] = await waitForSubmissions(2);
    expect(secondBody).toEqual(firstBody);
  });

  it('keeps the other choices when the time has become too soon', async () => {
    fakeApi.fail('POST /bookings', 422, {
      code: 'booking_too_soon',
      details: { minLeadHours: 24 },
    });
    await submitBestMatch({ ...FULL_DAY, traits: ['vaccinated'] });

    await press('Choose another time');
    await press('Friday 15 January 2027', 'radio');
    await press('Continue');

    expect(await screen.findByRole('checkbox', { name: 'Vaccinated' })).toBeChecked();
  });
});
