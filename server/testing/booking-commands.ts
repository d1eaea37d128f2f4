import fc from 'fast-check';
import { addHours, getThaiDate } from '../src/time/thai-time.js';
import {
  cancelBooking,
  listOffers,
  markReported,
  recordStep,
  submitBooking,
  withdrawFromJob,
} from './booking-factories.js';
import { createJpeg, createStaff } from './factories.js';
import { approveSlip, rejectSlip, uploadSlip } from './payment-factories.js';

// A command runs one user's request, or moves the clock. Its `choice` selects among the bookings,
// offers or slips that exist when it runs, and it returns undefined when there is none. Choices are
// ordered by generated IDs, so that a seed always gives the same run.

const slipImage = await createJpeg({ width: 100, height: 100 });

const choose = (items, choice) => items[choice % items.length];

/** Prefers a booking in one of `statuses`, so that sequences get far, but sometimes takes any. */
async function chooseJob({ server, families, carers }, choice, statuses) {
  const { rows } = await server.database.$client.query(
    'SELECT id, elder_id, carer_id, status FROM bookings ORDER BY id',
  );
  const suitableRows = rows.filter(row => choice % 8 === 7 || statuses.includes(row.status));
  const row = choose(suitableRows, choice);
  if (!row) return undefined;
  const family = families.find(({ elder }) => elder.id === row.elder_id);
  const carer = carers.find(({ id }) => id === row.carer_id) ?? choose(carers, choice);
  const { body: booking } = await server
    .request(family.relative)
    .get(`/bookings/${row.id}`)
    .expect(200);
  return { ...family, carer, booking };
}

function defineJobCommand(statuses, run) {
  return async (state, input) => {
    const job = await chooseJob(state, input.choice, statuses);
    return job && run(state, job, input);
  };
}

function buildTime(server, { dayOffset, slot, appointmentTime }) {
  return { date: getThaiDate(addHours(server.clock.now(), dayOffset * 24)), slot, appointmentTime };
}

async function answerOffer({ server, carers }, choice, answer) {
  const offers = [];
  for (const carer of carers) {
    offers.push(...(await listOffers(server, carer)).map(offer => ({ ...offer, carer })));
  }
  offers.sort((first, second) => first.bookingId.localeCompare(second.bookingId));
  const offer = choose(offers, choice);
  return offer && server.request(offer.carer).post(`/offers/${offer.id}/${answer}`);
}

async function decideSlip({ server }, choice, decide) {
  const { rows } = await server.database.$client.query(
    `SELECT id FROM slips WHERE status = 'pending' ORDER BY sequence`,
  );
  const slip = choose(rows, choice);
  return slip && decide(server, await createStaff(server), slip.id);
}

function defineRescheduleAnswer(role, answer) {
  return async (state, { choice }) => {
    const { rows } = await state.server.database.$client.query(
      `SELECT reschedules.id, booking_id, elder_id, carer_id FROM reschedules JOIN bookings ON bookings.id = booking_id
       WHERE closed_at IS NULL ORDER BY booking_id`,
    );
    const row = choose(rows, choice);
    if (!row) return undefined;
    const carer = state.carers.find(({ id }) => id === row.carer_id) ?? state.carers[0];
    const { relative } = state.families.find(({ elder }) => elder.id === row.elder_id);
    const [user, prefix] = role === 'carer' ? [carer, 'jobs'] : [relative, 'bookings'];
    return state.server
      .request(user)
      .post(`/${prefix}/${row.booking_id}/reschedules/${row.id}/${answer}`);
  };
}

const ACCEPTED = ['awaiting_deposit', 'confirmed'];
const UNSTARTED = ['pending_match', ...ACCEPTED];
const PAYABLE = ['awaiting_deposit', 'awaiting_balance'];

/** Each entry is `[weight, run]`. */
export const COMMANDS = {
  book: [
    8,
    ({ server, families, carers, hospital }, input) =>
      submitBooking(server, choose(families, input.choice), {
        id: input.id,
        ...buildTime(server, input),
        service: input.service,
        hospitalId: hospital.id,
        department: 'eye',
        carerId: carers[input.choice % 5]?.id,
      }),
  ],
  accept: [10, (state, { choice }) => answerOffer(state, choice, 'accept')],
  decline: [1, (state, { choice }) => answerOffer(state, choice, 'decline')],
  useBestMatch: [
    1,
    defineJobCommand(['pending_match'], ({ server }, { relative, booking }) =>
      server.request(relative).put(`/bookings/${booking.id}/matching`).send({}),
    ),
  ],
  withdraw: [2, defineJobCommand(ACCEPTED, ({ server }, job) => withdrawFromJob(server, job))],
  cancel: [1, defineJobCommand(UNSTARTED, ({ server }, job) => cancelBooking(server, job))],
  uploadSlip: [
    12,
    defineJobCommand(
      PAYABLE,
      ({ server }, { relative, booking }) =>
        booking.openPayment &&
        uploadSlip(server, relative, booking.openPayment, { image: slipImage }),
    ),
  ],
  cancelPayment: [
    1,
    defineJobCommand(
      PAYABLE,
      ({ server }, { relative, booking }) =>
        booking.openPayment &&
        server.request(relative).post(`/payments/${booking.openPayment.id}/cancel`),
    ),
  ],
  approveSlip: [12, (state, { choice }) => decideSlip(state, choice, approveSlip)],
  rejectSlip: [2, (state, { choice }) => decideSlip(state, choice, rejectSlip)],
  reschedule: [
    8,
    defineJobCommand(UNSTARTED, ({ server }, { relative, booking }, input) =>
      server
        .request(relative)
        .post(`/bookings/${booking.id}/reschedules`)
        .send({ id: input.id, ...buildTime(server, input) }),
    ),
  ],
  acceptReschedule: [8, defineRescheduleAnswer('carer', 'accept')],
  declineReschedule: [10, defineRescheduleAnswer('carer', 'decline')],
  dismissReschedule: [1, defineRescheduleAnswer('family', 'dismiss')],
  rematchReschedule: [10, defineRescheduleAnswer('family', 'rematch')],
  recordStep: [
    14,
    defineJobCommand(['confirmed', 'in_progress'], async ({ server }, job) => {
      const { step } = job.booking.steps.find(({ at }) => at === null) ?? { step: 'done' };
      if (step === 'done') await markReported(server, job);
      return recordStep(server, job, step);
    }),
  ],
  endJob: [
    2,
    defineJobCommand(['in_progress'], async ({ server }, { booking }, { adjustment }) =>
      server
        .request(await createStaff(server))
        .post(`/staff-api/bookings/${booking.id}/end`)
        .send({ reason: 'Stuck', adjustment }),
    ),
  ],
  advanceClock: [2, ({ server }, { hours }) => server.clock.advance({ hours })],
  advanceToStart: [
    3,
    defineJobCommand(['confirmed'], ({ server }, { booking }) => {
      if (new Date(booking.startsAt) > server.clock.now()) server.clock.set(booking.startsAt);
    }),
  ],
  runDueJobs: [2, ({ server }) => server.runDueJobs()],
};

export const commandArbitrary = fc.noBias(
  fc.record({
    name: fc.oneof(
      ...Object.entries(COMMANDS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    id: fc.uuid({ version: 4 }),
    choice: fc.nat(119),
    service: fc.constantFrom('home_care', 'home_care', 'escort'),
    dayOffset: fc.integer({ min: 1, max: 3 }),
    slot: fc.constantFrom('morning', 'afternoon', 'evening', 'full_day'),
    appointmentTime: fc.constantFrom('01:00', '09:30', '13:00', '20:00'),
    adjustment: fc.constantFrom(-2000, -1050, -420, -100, 0, 300),
    hours: fc.constantFrom(1, 4, 12, 25),
  }),
);
