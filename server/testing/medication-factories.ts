import { randomUUID } from 'node:crypto';
import { statusEvents } from '../src/bookings/bookings.tables.js';
import { getInstant } from '../src/time/thai-time.js';
import { setThaiTime } from './clock.js';
import { createVerifiedCarer, insertBooking } from './factories.js';

/** The test clock starts on Monday at 09:00, so a new medicine's first 08:00 dose is Tuesday's. */
export const MONDAY = '2027-11-08';
export const TUESDAY = '2027-11-09';
export const WEDNESDAY = '2027-11-10';

export const MEDICATION_INPUT = {
  name: 'Metformin 500 mg',
  dose: '1 tablet',
  mealTiming: 'after_food',
  notes: '',
  times: ['08:00'],
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  startDate: MONDAY,
  endDate: null,
};

export function postMedication(server, { relative, elder }, overrides = {}) {
  return server
    .request(relative)
    .post(`/elders/${elder.id}/medications`)
    .send({ id: randomUUID(), ...MEDICATION_INPUT, ...overrides });
}

export async function createMedication(server, family, overrides = {}) {
  return (await postMedication(server, family, overrides).expect(200)).body;
}

export function editMedication(server, { relative, elder }, medication, changes) {
  const fields = [...Object.keys(MEDICATION_INPUT), 'version'].map(key => [key, medication[key]]);
  return server
    .request(relative)
    .put(`/elders/${elder.id}/medications/${medication.id}`)
    .send({ ...Object.fromEntries(fields), ...changes });
}

export function deleteMedication(server, { relative, elder }, medication) {
  return server.request(relative).delete(`/elders/${elder.id}/medications/${medication.id}`);
}

export function buildDoseKey(medication, date, time) {
  return { medicationId: medication.id, scheduledAt: getInstant(date, time).toISOString() };
}

export function confirmDose(server, user, elder, doseKey, overrides = {}) {
  return server
    .request(user)
    .post(`/elders/${elder.id}/doses/confirm`)
    .send({ doses: [doseKey], outcome: 'taken', ...overrides });
}

export function undoDose(server, user, elder, doseKey) {
  return server
    .request(user)
    .post(`/elders/${elder.id}/doses/undo`)
    .send({ doses: [doseKey] });
}

export async function listDoses(server, { relative, elder }, date) {
  const request = server.request(relative).get(`/elders/${elder.id}/doses`).query({ date });
  return (await request.expect(200)).body.doses;
}

export async function getCalendar(server, { relative, elder }, month = '2027-11') {
  const request = server.request(relative).get(`/elders/${elder.id}/dose-calendar`);
  return (await request.query({ month }).expect(200)).body;
}

export async function listReminders(server, user) {
  return (await server.request(user).get('/me/dose-reminders').expect(200)).body.items;
}

export function enableReminders(server, { relative, elder }) {
  const request = server.request(relative).put(`/elders/${elder.id}/dose-reminders`);
  return request.send({ isEnabled: true }).expect(204);
}

/** Inserts a full-day job on Tuesday, whose carer arrives at `time`, and sets the clock to then. */
export async function insertArrivedVisit(server, family, time) {
  const carer = await createVerifiedCarer(server);
  const booking = await insertBooking(server, family, {
    date: TUESDAY,
    carerId: carer.id,
    status: 'in_progress',
    currentStep: 'arrived',
  });
  setThaiTime(server, TUESDAY, time);
  await server.database
    .insert(statusEvents)
    .values({ bookingId: booking.id, step: 'arrived', byUserId: carer.id, at: server.clock.now() });
  return { carer, booking };
}
