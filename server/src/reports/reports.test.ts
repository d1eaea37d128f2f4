import { describe, expect, it } from 'vitest';
import {
  buildEscort,
  createAcceptedBooking,
  createJobAtStep,
  recordStep,
} from '../../testing/booking-factories.js';
import {
  getVisitReport,
  reportIncident,
  submitReport,
  uploadAppointmentCard,
} from '../../testing/care-factories.js';
import {
  createElder,
  createRelative,
  createVerifiedCarer,
  listNotificationTypes,
} from '../../testing/factories.js';
import { buildDoseKey, confirmDose, createMedication } from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { files } from '../files/files.tables.js';
import { incidents } from '../incidents/incidents.tables.js';
import { appointmentCards, visitReports } from './reports.tables.js';

const server = useTestServer();

const createArrivedJob = (input?) => createJobAtStep(server, 'arrived', input);
const createArrivedEscort = async () => createArrivedJob(await buildEscort(server));

describe('submitting', () => {
  it('gives the family the report with only a mood', async () => {
    const job = await createArrivedJob();

    await submitReport(server, job).expect(204);

    expect((await getVisitReport(server, job)).body).toMatchObject({
      carerName: 'Kanya S.',
      content: { mood: 'calm', help: [], readings: {}, note: '' },
      followUp: null,
    });
  });

  it('refuses done without a report', async () => {
    const job = await createArrivedJob();

    expect((await recordStep(server, job, 'done')).body.code).toBe('report_required');
  });

  it('allows done after the report', async () => {
    const job = await createArrivedJob();
    await submitReport(server, job);

    expect((await recordStep(server, job, 'done')).body.status).toBe('awaiting_balance');
  });

  it('refuses a report before arrival', async () => {
    const job = await createJobAtStep(server, 'departed');

    expect((await submitReport(server, job)).body.code).toBe('report_before_arrival');
  });

  it('refuses a change after done', async () => {
    const job = await createJobAtStep(server, 'done');

    expect((await submitReport(server, job)).status).toBe(403);
  });

  it('replaces the report on a second submission and notifies once', async () => {
    const job = await createArrivedJob();
    await submitReport(server, job);

    await submitReport(server, job, { mood: 'tired' });

    const types = await listNotificationTypes(server, job.relative);
    expect((await getVisitReport(server, job)).body.content.mood).toBe('tired');
    expect(types.filter(type => type === 'report_submitted')).toHaveLength(1);
  });

  it('refuses an impossible reading even when confirmed', async () => {
    const job = await createArrivedJob();

    const { body } = await submitReport(server, job, {
      readings: { temperature: 366 },
      areReadingsConfirmed: true,
    });

    expect(body.fields).toEqual({ 'readings.temperature': 'reading_impossible' });
  });

  it('stores an unusual reading only once it is confirmed', async () => {
    const job = await createArrivedJob();
    const readings = { pulse: 150 };

    const firstAttempt = await submitReport(server, job, { readings });
    await submitReport(server, job, { readings, areReadingsConfirmed: true });

    expect(firstAttempt.body.code).toBe('reading_unusual');
    expect((await getVisitReport(server, job)).body.content.readings).toEqual(readings);
  });

  it('refuses readings without consent to health data', async () => {
    const relative = await createRelative(server);
    const elder = await createElder(server, relative, { health: null });
    const job = await createArrivedJob({ family: { relative, elder } });

    const { body } = await submitReport(server, job, { readings: { pulse: 70 } });

    expect(body.code).toBe('report_consent_required');
  });

  it("refuses doctor's instructions for home care", async () => {
    const job = await createArrivedJob();

    const { body } = await submitReport(server, job, { doctorInstructions: 'Rest' });

    expect(body.fields).toEqual({ doctorInstructions: 'invalid' });
  });

  it("refuses a next appointment on the visit's own date", async () => {
    const job = await createArrivedEscort();
    const nextAppointment = { date: job.booking.date, time: null, department: null };

    const { body } = await submitReport(server, job, { nextAppointment });

    expect(body.code).toBe('appointment_not_in_future');
  });

  it('keeps only the latest photo of the appointment card', async () => {
    const job = await createArrivedEscort();
    await uploadAppointmentCard(server, job);
    await uploadAppointmentCard(server, job);
    await submitReport(server, job);

    const fileId = (await getVisitReport(server, job)).body.appointmentCardFileId;

    const cards = (await server.database.select().from(files)).filter(
      file => file.kind === 'appointment_card',
    );
    expect(cards.map(file => file.id)).toEqual([fileId]);
    await server.request(job.relative).get(`/files/${fileId}`).expect(200);
  });
});

describe('reading', () => {
  it("includes the visit's doses", async () => {
    const job = await createArrivedJob();
    const medication = await createMedication(server, job, { times: ['09:00'] });
    await confirmDose(
      server,
      job.carer,
      job.elder,
      buildDoseKey(medication, '2027-11-11', '09:00'),
    );
    await submitReport(server, job);

    expect((await getVisitReport(server, job)).body.doses).toMatchObject([{ status: 'taken' }]);
  });

  it('shows the last report to the next assigned carer', async () => {
    const job = await createArrivedJob();
    await submitReport(server, job, { note: 'Likes her tea warm' });
    await recordStep(server, job, 'done');
    const nextJob = await createAcceptedBooking(server, { family: job, date: '2027-11-15' });

    const { body } = await server.request(nextJob.carer).get(`/jobs/${nextJob.booking.id}/reports`);

    expect(body).toMatchObject({
      content: null,
      lastReport: { content: { note: 'Likes her tea warm' } },
    });
  });

  it('refuses another family and another carer', async () => {
    const job = await createArrivedJob();
    await submitReport(server, job);
    const relative = await createRelative(server);
    const carer = await createVerifiedCarer(server);

    const responses = [
      await getVisitReport(server, { ...job, relative }),
      await server.request(relative).get(`/elders/${job.elder.id}/reports`),
      await server.request(relative).get(`/elders/${job.elder.id}/wellbeing`),
      await server.request(carer).get(`/jobs/${job.booking.id}/reports`),
      await submitReport(server, { ...job, carer }),
    ];

    expect(responses.map(response => response.status)).toEqual([403, 403, 403, 403, 403]);
  });

  async function createTwoReports() {
    const job = await createArrivedJob();
    await submitReport(server, job, { readings: { pulse: 70 } });
    await recordStep(server, job, 'done');
    const nextJob = await createArrivedJob({ family: job, date: '2027-11-15' });
    await submitReport(server, nextJob, { readings: { pulse: 80 } });
    return job;
  }

  it('pages reports, newest first', async () => {
    const { relative, elder } = await createTwoReports();
    const listPage = async query =>
      (await server.request(relative).get(`/elders/${elder.id}/reports`).query(query)).body;

    const firstPage = await listPage({ limit: 1 });
    const secondPage = await listPage({ limit: 1, cursor: firstPage.nextCursor });

    const reports = [...firstPage.items, ...secondPage.items];
    expect(reports.map(report => report.content.readings.pulse)).toEqual([80, 70]);
  });

  it('gives wellbeing the readings, oldest first', async () => {
    const { relative, elder } = await createTwoReports();

    const { body } = await server.request(relative).get(`/elders/${elder.id}/wellbeing`);

    expect(body.measurements.map(({ readings }) => readings.pulse)).toEqual([70, 80]);
  });
});

describe('privacy', () => {
  async function createRecords() {
    const job = await createArrivedEscort();
    await submitReport(server, job, { note: 'Dizzy at noon' });
    await uploadAppointmentCard(server, job);
    await reportIncident(server, job);
    return job;
  }

  async function listRows() {
    const tables = [visitReports, appointmentCards, incidents];
    return (await Promise.all(tables.map(table => server.database.select().from(table)))).flat();
  }

  it('stores no plaintext', async () => {
    await createRecords();

    const rows = await listRows();

    expect(rows).toHaveLength(3);
    expect(JSON.stringify(rows)).not.toMatch(/Dizzy|"calm|Slipped|"fall/);
  });

  it("exports reports and incidents with the family's data", async () => {
    const { relative } = await createRecords();

    const { text } = await server.request(relative).post('/me/export');

    expect(text).toContain('Dizzy at noon');
    expect(text).toContain('Slipped in the bathroom');
  });

  it('deletes them with the profile', async () => {
    const { relative, elder } = await createRecords();
    await server.database.execute(`UPDATE bookings SET status = 'closed'`);

    await server.request(relative).delete(`/elders/${elder.id}`).expect(204);

    expect(await listRows()).toEqual([]);
  });
});
