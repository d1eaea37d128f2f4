import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { bookingHistory, bookings } from '../src/bookings/bookings.tables.js';
import { calculatePrice } from '../src/bookings/pricing.js';
import { SERVICE_STEPS } from '../src/steps/step-rules.js';
import { createFamily, createHospital, createStaff, createVerifiedCarer } from './factories.js';
import { approveSlip, createPendingSlip } from './payment-factories.js';

/** Thursday, three days after the test clock's start. */
export const JOB_DATE = '2027-11-11';

const FULL_DAY = { service: 'home_care', date: JOB_DATE, slot: 'full_day', carerKind: 'carer' };

function getBody(response) {
  if (!response.ok) throw new Error(`${response.body.code}: ${response.body.message}`);
  return response.body;
}

/** The input of an escort for 09:30, which runs from 07:30 to 15:30. */
export async function buildEscort(server, overrides = {}) {
  const hospital = await createHospital(server);
  return {
    service: 'escort',
    appointmentTime: '09:30',
    hospitalId: hospital.id,
    department: 'cardiology',
    ...overrides,
  };
}

export function submitBooking(server, { relative, elder }, overrides = {}) {
  const input = { id: randomUUID(), elderId: elder.id, ...FULL_DAY, ...overrides };
  const expectedPrice = calculatePrice(server.context.config.rules, input).price;
  return server
    .request(relative)
    .post('/bookings')
    .send({ expectedPrice, ...input });
}

export function searchCarers(server, { relative, elder }, overrides = {}) {
  return server
    .request(relative)
    .get('/carers')
    .query({ elderId: elder.id, ...FULL_DAY, ...overrides });
}

export async function getBooking(server, { relative, booking }) {
  return getBody(await server.request(relative).get(`/bookings/${booking.id}`));
}

export function cancelBooking(server, { relative, booking }) {
  return server.request(relative).post(`/bookings/${booking.id}/cancel`);
}

export async function listOffers(server, carer) {
  return getBody(await server.request(carer).get('/offers')).items;
}

/** `answer` is `accept` or `decline`. Without `offer`, it answers the carer's first offer. */
export async function answerOffer(server, carer, answer, offer?) {
  const { id } = offer ?? (await listOffers(server, carer))[0];
  return server.request(carer).post(`/offers/${id}/${answer}`);
}

export function withdrawFromJob(server, { carer, booking }) {
  return server
    .request(carer)
    .post(`/jobs/${booking.id}/withdraw`)
    .send({ reason: 'I have a fever' });
}

export function recordStep(server, { carer, booking }, step, details = {}) {
  return server
    .request(carer)
    .post(`/jobs/${booking.id}/steps`)
    .send({ step, ...details });
}

export async function listStatusHistory(server, { booking }) {
  const rows = await server.database
    .select()
    .from(bookingHistory)
    .where(eq(bookingHistory.bookingId, booking.id))
    .orderBy(bookingHistory.id);
  return rows.map(row => row.status);
}

// Each factory below returns `{ relative, elder, booking }`, and `carer` once one has accepted.

export async function createPendingBooking(server, { family, ...input } = {}) {
  const { relative, elder } = family ?? (await createFamily(server));
  return {
    relative,
    elder,
    booking: getBody(await submitBooking(server, { relative, elder }, input)),
  };
}

export async function createAcceptedBooking(server, { carer: givenCarer, ...input } = {}) {
  const carer = givenCarer ?? (await createVerifiedCarer(server));
  const job = await createPendingBooking(server, { carerId: carer.id, ...input });
  const offer = (await listOffers(server, carer)).find(item => item.bookingId === job.booking.id);
  getBody(await answerOffer(server, carer, 'accept', offer));
  return { ...job, carer, booking: await getBooking(server, job) };
}

export async function createConfirmedBooking(server, input = {}) {
  const job = await createAcceptedBooking(server, input);
  const slipId = await createPendingSlip(server, { ...job, payment: job.booking.openPayment });
  getBody(await approveSlip(server, await createStaff(server), slipId));
  return { ...job, booking: await getBooking(server, job) };
}

/** Satisfies the rule that `done` needs a visit report. */
export async function markReported(server, { booking }) {
  await server.database
    .update(bookings)
    .set({ reportedAt: server.clock.now() })
    .where(eq(bookings.id, booking.id));
}

/** Moves the clock to the job's start and records every step up to `lastStep`. */
export async function createJobAtStep(server, lastStep, input = {}) {
  const job = await createConfirmedBooking(server, input);
  server.clock.set(job.booking.startsAt);
  const steps = SERVICE_STEPS[job.booking.service];
  for (const step of steps.slice(0, steps.indexOf(lastStep) + 1)) {
    if (step === 'done') await markReported(server, job);
    getBody(await recordStep(server, job, step));
  }
  return job;
}
