import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createAcceptedBooking, createJobAtStep } from '../../testing/booking-factories.js';
import { reportIncident } from '../../testing/care-factories.js';
import { createRelative, createStaff, createVerifiedCarer } from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';

const server = useTestServer();

const listIncidents = (user, { booking }) =>
  server.request(user).get(`/bookings/${booking.id}/incidents`);

async function listAlerts(user) {
  return (await server.listPushes(user)).filter(push => push.title.startsWith('Urgent'));
}

it('alerts the family and staff without naming what happened', async () => {
  const job = await createJobAtStep(server, 'arrived');
  const staff = await createStaff(server);

  await reportIncident(server, job).expect(204);

  const alerts = [...(await listAlerts(job.relative)), ...(await listAlerts(staff))];
  expect(alerts).toHaveLength(2);
  expect(JSON.stringify(alerts)).not.toMatch(/fall|Slipped/);
});

it('records a retried incident once', async () => {
  const job = await createJobAtStep(server, 'departed');
  const id = randomUUID();

  await Promise.all([reportIncident(server, job, { id }), reportIncident(server, job, { id })]);

  expect((await listIncidents(job.relative, job)).body.items).toMatchObject([{ id, kind: 'fall' }]);
  expect(await listAlerts(job.relative)).toHaveLength(1);
});

it('refuses an incident before the job is confirmed', async () => {
  const job = await createAcceptedBooking(server);

  expect((await reportIncident(server, job)).body.code).toBe('booking_state_changed');
});

it('refuses another carer and another family', async () => {
  const job = await createJobAtStep(server, 'arrived');
  const carer = await createVerifiedCarer(server);

  const responses = [
    await reportIncident(server, { ...job, carer }),
    await listIncidents(carer, job),
    await listIncidents(await createRelative(server), job),
  ];

  expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
});

it("shows the family staff's first resolution", async () => {
  const job = await createJobAtStep(server, 'arrived');
  const id = randomUUID();
  await reportIncident(server, job, { id });
  const staff = await createStaff(server);

  for (const note of ['No injury', 'A second note']) {
    await server.request(staff).post(`/staff-api/incidents/${id}/resolve`).send({ note });
  }

  expect((await listIncidents(job.relative, job)).body.items[0].resolution).toBe('No injury');
});
