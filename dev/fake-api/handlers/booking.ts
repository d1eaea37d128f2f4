import { Router } from 'express';

import type {
  Booking,
  BookingOptions,
  CarerMatch,
  CarerMatchPage,
  Hospital,
  Matching,
  PaymentSummary,
  Quote,
  Review,
} from '../../../src/api/generated';

interface BookingTables {
  bookings: Booking[];
  carers: CarerMatch[];
  reviews: Review[];
}

export const LERDSIN_HOSPITAL: Hospital = {
  id: 'hospital-1',
  code: '11469',
  nameTh: 'โรงพยาบาลเลิดสิน',
  nameEn: 'Lerdsin Hospital',
  province: 'TH-10',
  lat: null,
  lng: null,
  active: true,
};

export const NO_ACTIONS = {
  canCancel: false,
  canRematch: false,
  canReschedule: false,
  canPay: false,
  canReview: false,
};

export const BOOKING_OPTIONS: BookingOptions = {
  minDate: '2027-01-12',
  maxDate: '2027-03-12',
  earliestAppointmentAt: '2027-01-12T04:00:00.000Z',
  latestAppointmentAt: '2027-03-12T04:00:00.000Z',
  slots: [
    { slot: 'morning', startTime: '08:00', endTime: '12:00', unavailableReason: null },
    { slot: 'full_day', startTime: '08:00', endTime: '20:00', unavailableReason: null },
  ],
  prices: [
    { service: 'home_care', slot: 'morning', carerKind: 'carer', price: 600, deposit: 180 },
    { service: 'home_care', slot: 'full_day', carerKind: 'carer', price: 1500, deposit: 450 },
    { service: 'escort', slot: null, carerKind: 'carer', price: 1500, deposit: 450 },
  ],
  minLeadHours: 24,
  maxLeadDays: 60,
  escortLeadHours: 2,
  escortDurationHours: 8,
  depositPercent: 30,
  depositDueHours: 24,
  reviewMaxCharacters: 500,
};

const QUOTE: Quote = {
  startsAt: '2027-01-14T01:00:00.000Z',
  endsAt: '2027-01-14T13:00:00.000Z',
  rate: 600,
  blockCount: 2.5,
  travelFee: 0,
  price: 1500,
  deposit: 450,
  balance: 1050,
};

export function createCarerMatch(overrides: Partial<CarerMatch> = {}): CarerMatch {
  return {
    id: 'carer-1',
    name: 'Kanya S.',
    photoFileId: null,
    kind: 'carer',
    yearsExperience: 9,
    specialties: ['dementia'],
    traits: ['vaccinated'],
    languages: ['thai'],
    ratingAverage: 4.9,
    ratingCount: 128,
    distanceKm: 2.4,
    hasVisitedBefore: false,
    isBestMatch: false,
    ...overrides,
  };
}

export function createPaymentSummary(overrides: Partial<PaymentSummary> = {}): PaymentSummary {
  return {
    id: 'payment-1',
    part: 'deposit',
    amount: 450,
    status: 'awaiting',
    dueAt: '2027-01-12T01:30:00.000Z',
    isOverdue: false,
    approvedAt: null,
    ...overrides,
  };
}

/** A confirmed full day of home care for Malee, on Thursday 14 January 2027. */
export function createBooking(overrides: Partial<Booking> = {}): Booking {
  const { id, name, kind, photoFileId, ratingAverage, ratingCount } = createCarerMatch();
  const { startsAt, endsAt, price, deposit, balance } = QUOTE;
  return {
    id: 'booking-1',
    reference: 'K7M-4Q2',
    status: 'confirmed',
    service: 'home_care',
    date: '2027-01-14',
    slot: 'full_day',
    appointmentTime: null,
    startsAt,
    endsAt,
    hospital: null,
    department: null,
    price,
    deposit,
    balance,
    adjustment: 0,
    currentStep: null,
    currentStepAt: null,
    recordedStepCount: 0,
    stepCount: 3,
    steps: (['departed', 'arrived', 'done'] as const).map(step => ({
      step,
      outcome: null,
      at: null,
      note: null,
    })),
    isLate: false,
    hasReport: false,
    cancelReason: null,
    reschedule: null,
    elder: { id: 'elder-1', name: 'Malee Wongsa' },
    carerKind: 'carer',
    carer: { id, name, kind, photoFileId, ratingAverage, ratingCount, phone: '+66810000003' },
    matching: null,
    openPayment: null,
    actions: { ...NO_ACTIONS, canCancel: true, canReschedule: true },
    traits: [],
    languages: ['thai'],
    endReason: null,
    payments: [],
    refund: null,
    cancellationOpensRefund: true,
    review: null,
    bookedByName: 'Ploy',
    cancelledByName: null,
    createdAt: '2027-01-10T02:00:00.000Z',
    ...overrides,
  };
}

export function createUnmatchedBooking(matching: Partial<Matching> = {}): Booking {
  return createBooking({
    status: 'pending_match',
    carer: null,
    cancellationOpensRefund: false,
    actions: { ...NO_ACTIONS, canCancel: true, canRematch: true, canReschedule: true },
    matching: {
      state: 'offered',
      chosenCarer: null,
      openOfferCount: 1,
      nextOfferAt: null,
      isDelayed: false,
      cancelsAt: '2027-01-13T21:00:00.000Z',
      returnReason: null,
      ...matching,
    },
  });
}

export function createBookingTables(): BookingTables {
  return { bookings: [], carers: [], reviews: [] };
}

export function createBookingHandlers(tables: BookingTables): Router {
  return Router()
    .get('/booking-options', (_request, response) => response.json(BOOKING_OPTIONS))
    .get('/booking-quote', (_request, response) => response.json(QUOTE))
    .get('/hospitals', (_request, response) =>
      response.json({ items: [LERDSIN_HOSPITAL], nextCursor: null }),
    )
    .get('/bookings', (_request, response) =>
      response.json({ items: tables.bookings, nextCursor: null }),
    )
    .post('/bookings', (request, response) => {
      const booking = { ...createUnmatchedBooking(), id: request.body.id };
      tables.bookings.push(booking);
      response.json(booking);
    })
    .get('/bookings/:bookingId', (request, response, next) => {
      const booking = tables.bookings.find(({ id }) => id === request.params.bookingId);
      return booking ? response.json(booking) : next();
    })
    .get('/carers', (_request, response) =>
      response.json({
        items: tables.carers,
        nextCursor: null,
        totalCount: tables.carers.length,
        isCountCapped: false,
        suggestions: [],
      } satisfies CarerMatchPage),
    )
    .get('/carers/:carerId', (request, response, next) => {
      const carer = tables.carers.find(({ id }) => id === request.params.carerId);
      return carer ? response.json(carer) : next();
    })
    .get('/carers/:carerId/reviews', (_request, response) =>
      response.json({ items: tables.reviews, nextCursor: null }),
    );
}
