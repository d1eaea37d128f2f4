import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database-admin.js';
import {
  buildEscort,
  cancelBooking,
  createConfirmedBooking,
  createJobAtStep,
  createPendingBooking,
  getBooking,
  listOffers,
} from '../booking-factories.js';
import { reportIncident, submitReport, uploadAppointmentCard } from '../care-factories.js';
import {
  createElder,
  createFamily,
  createJpeg,
  createRelative,
  createStaff,
  createUser,
  createVerifiedCarer,
} from '../factories.js';
import { addRelative } from '../family-factories.js';
import { createMedication } from '../medication-factories.js';
import { createPendingSlip } from '../payment-factories.js';
import { createTestDatabase, TestServer } from '../test-server.js';

async function findId(server, query) {
  return (await server.database.$client.query(query)).rows[0].id;
}

/** One family with a record of every kind, and a caller for each relation to it. */
async function createScenario(server) {
  const family = await createFamily(server);
  const { relative, elder } = family;
  const formerRelative = await addRelative(server, elder);
  await server
    .request(formerRelative)
    .delete(`/elders/${elder.id}/links/${formerRelative.id}`)
    .expect(204);
  const sibling = await addRelative(server, elder);

  const finishedJob = await createJobAtStep(server, 'done', {
    family,
    ...(await buildEscort(server)),
  });
  const escort = await buildEscort(server, { date: '2027-11-15' });
  const job = await createJobAtStep(server, 'arrived', { family, ...escort });
  await uploadAppointmentCard(server, job);
  await submitReport(server, job);
  await reportIncident(server, job);

  const { carer } = job;
  await cancelBooking(
    server,
    await createConfirmedBooking(server, { family, carer, date: '2027-11-20' }),
  );
  const movedJob = await createConfirmedBooking(server, { family, carer, date: '2027-11-22' });
  const reschedule = { id: randomUUID(), date: '2027-11-23', slot: 'full_day' };
  await server
    .request(relative)
    .post(`/bookings/${movedJob.booking.id}/reschedules`)
    .send(reschedule)
    .expect(200);
  await createPendingBooking(server, { family, carerId: carer.id, date: '2027-11-25' });
  const timeOff = { id: randomUUID(), startDate: '2027-12-20', endDate: '2027-12-21' };
  await server.request(carer).post('/me/carer/time-off').send(timeOff);

  const { openPayment } = await getBooking(server, finishedJob);
  const medication = await createMedication(server, family);
  await server
    .request(relative)
    .put(`/elders/${elder.id}/medications/${medication.id}/photo`)
    .attach('file', await createJpeg(), 'pack.jpg');
  const otherElder = await createUser(server, 'elder');
  await createElder(server, otherElder, {
    name: 'Somchai',
    health: null,
    address: server.context.cipher.encrypt('7 Sathon Road'),
  });
  const findFileId = kind => findId(server, `SELECT id FROM files WHERE kind = '${kind}'`);

  return {
    now: server.clock.now(),
    callers: {
      anonymous: undefined,
      unrelatedRelative: await createRelative(server),
      formerRelative,
      otherElder,
      unassignedCarer: await createVerifiedCarer(server),
      carerAfterJob: finishedJob.carer,
      staff: await createStaff(server),
      assignedCarer: carer,
      owner: relative,
    },
    ids: {
      elderId: elder.id,
      userId: sibling.id,
      bookingId: job.booking.id,
      finishedBookingId: finishedJob.booking.id,
      movedBookingId: movedJob.booking.id,
      rescheduleId: reschedule.id,
      offerId: (await listOffers(server, carer))[0].id,
      carerId: carer.id,
      hospitalId: escort.hospitalId,
      paymentId: openPayment.id,
      slipId: await createPendingSlip(server, { relative, payment: openPayment }),
      refundId: await findId(server, 'SELECT id FROM refunds'),
      incidentId: await findId(server, 'SELECT id FROM incidents'),
      medicationId: medication.id,
      timeOffId: timeOff.id,
      notificationId: await findId(
        server,
        `SELECT id FROM notifications WHERE user_id = '${relative.id}'`,
      ),
      category: 'payments',
      fileId: await findFileId('slip'),
      medicationPhotoId: await findFileId('medication_photo'),
      appointmentCardId: await findFileId('appointment_card'),
    },
  };
}

/** Builds the scenario once, and gives each test a server on its own copy of that database. */
export function useScenario(environment = {}) {
  const scenario = {};
  let templateUrl;

  beforeAll(async () => {
    templateUrl = await createTestDatabase();
    const server = new TestServer();
    await server.start(templateUrl);
    Object.assign(scenario, await createScenario(server));
    await server.stop();
  });
  beforeEach(async () => {
    await createDatabaseIfMissing(`${templateUrl}_copy`, new URL(templateUrl).pathname.slice(1));
    scenario.server = new TestServer();
    scenario.server.clock.set(scenario.now);
    await scenario.server.start(`${templateUrl}_copy`, environment);
  });
  afterEach(async () => {
    await scenario.server.stop();
    await dropDatabase(`${templateUrl}_copy`);
  });
  afterAll(() => dropDatabase(templateUrl));
  return scenario;
}

/** Starts a request for `route`. The carer whose job has ended addresses that job. */
export function startRequest({ server, callers, ids }, route, callerName, params = {}) {
  const bookingId = callerName === 'carerAfterJob' ? ids.finishedBookingId : ids.bookingId;
  const values = { ...ids, bookingId, ...params };
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(values[name]));
  return server.request(callers[callerName])[route.method](path);
}

export function sendRequest(scenario, route, callerName, { params, query = {}, body, file }) {
  const request = startRequest(scenario, route, callerName, params).query(query);
  return route.upload
    ? request.field(body ?? {}).attach('file', file, 'upload')
    : request.send(body);
}
