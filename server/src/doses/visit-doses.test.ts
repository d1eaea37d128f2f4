import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { setThaiTime } from '../../testing/clock.js';
import {
  createFamily,
  createVerifiedCarer,
  insertBooking,
  listNotificationTypes,
} from '../../testing/factories.js';
import {
  buildDoseKey,
  confirmDose,
  createMedication,
  getCalendar,
  insertArrivedVisit,
  MONDAY,
  TUESDAY,
  undoDose,
} from '../../testing/medication-factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { bookings } from '../bookings/bookings.tables.js';
import { assertDosesResolved } from './visit-doses.service.js';

const server = useTestServer();
let family, medication, noonDose, carer, booking;
beforeEach(async () => {
  family = await createFamily(server);
  medication = await createMedication(server, family, { times: ['07:00', '12:00', '21:00'] });
  noonDose = buildDoseKey(medication, TUESDAY, '12:00');
});

function getVisitDoses(user = carer) {
  return server.request(user).get(`/bookings/${booking.id}/doses`);
}

function recordNoonDose(outcome, note?) {
  return confirmDose(server, carer, family.elder, noonDose, { outcome, note });
}

describe('before the carer arrives', () => {
  beforeEach(async () => {
    carer = await createVerifiedCarer(server);
    booking = await insertBooking(server, family, {
      date: TUESDAY,
      carerId: carer.id,
      status: 'in_progress',
      currentStep: 'departed',
    });
    setThaiTime(server, TUESDAY, '11:00');
  });

  it('shows the carer the doses of the booked hours, without actions', async () => {
    const { body } = await getVisitDoses().expect(200);

    expect(body.doses).toMatchObject([{ ...noonDose, canConfirm: false, canMarkMissed: false }]);
  });

  it('does not let the carer confirm', async () => {
    expect((await recordNoonDose('taken')).body.code).toBe('dose_outside_visit');
  });

  it('lets the family confirm', async () => {
    await confirmDose(server, family.relative, family.elder, noonDose).expect(200);
  });
});

describe('while the carer is present', () => {
  beforeEach(async () => {
    ({ carer, booking } = await insertArrivedVisit(server, family, '08:00'));
    setThaiTime(server, TUESDAY, '12:05');
  });

  it('does not let the family confirm', async () => {
    const response = await confirmDose(server, family.relative, family.elder, noonDose);

    expect(response.body.code).toBe('dose_carer_present');
  });

  it('tells the family who confirms', async () => {
    const { today } = await getCalendar(server, family);

    expect(today.presentCarerName).toBe('Kanya Srisuk');
    expect(today.doses.some(dose => dose.canConfirm)).toBe(false);
  });

  it('offers the carer a dose that was still pending at arrival', async () => {
    const { body } = await getVisitDoses();

    expect(body.doses).toMatchObject([buildDoseKey(medication, TUESDAY, '07:00'), noonDose]);
  });

  it('does not let the carer confirm a dose from before the visit', async () => {
    const mondayDose = buildDoseKey(medication, MONDAY, '21:00');

    const response = await confirmDose(server, carer, family.elder, mondayDose);

    expect(response.body.code).toBe('dose_outside_visit');
  });

  it('alerts the family at once when the carer marks a dose missed', async () => {
    const { body } = await recordNoonDose('missed', 'She felt sick');

    expect(body.items).toMatchObject([{ status: 'missed', log: { note: 'She felt sick' } }]);
    expect(await listNotificationTypes(server, family.relative)).toEqual(['dose_missed']);
  });

  it('shows a dose that was marked missed and then taken as taken late', async () => {
    await recordNoonDose('missed');

    expect((await recordNoonDose('taken')).body.items).toMatchObject([{ status: 'taken_late' }]);
  });

  it('restores the missed record and its note when the late confirmation is undone', async () => {
    await recordNoonDose('missed', 'She felt sick');
    await recordNoonDose('taken');

    await undoDose(server, carer, family.elder, noonDose).expect(204);

    const { body } = await getVisitDoses();
    expect(body.doses[1]).toMatchObject({ status: 'missed', log: { note: 'She felt sick' } });
  });

  it('does not turn a taken dose into a missed one', async () => {
    await recordNoonDose('taken');

    expect((await recordNoonDose('missed')).body.items).toMatchObject([{ status: 'taken' }]);
  });

  it.each(['12:05', '19:00'])('blocks done at %s while a due dose has no outcome', async time => {
    setThaiTime(server, TUESDAY, time);

    await expect(assertDosesResolved(server.context, booking)).rejects.toMatchObject({
      code: 'doses_unresolved',
      options: { details: { unresolvedCount: 1 } },
    });
  });

  it.each(['taken', 'missed'])('allows done once the due dose is %s', async outcome => {
    await recordNoonDose(outcome).expect(200);

    await expect(assertDosesResolved(server.context, booking)).resolves.toBeUndefined();
  });

  it('needs an outcome for a dose that falls due during an overrun', async () => {
    await recordNoonDose('taken');
    setThaiTime(server, TUESDAY, '21:00');

    expect((await getVisitDoses()).body.unresolvedCount).toBe(1);
  });

  it("lets the carer read the doctor's summary, with an offline expiry", async () => {
    const path = `/elders/${family.elder.id}/doctor-summary`;

    const { body } = await server.request(carer).get(path).expect(200);

    expect(body.offlineExpiresAt).toBe('2027-11-09T15:00:00.000Z');
  });

  it('refuses another carer', async () => {
    await getVisitDoses(await createVerifiedCarer(server)).expect(403);
  });
});

describe('after the job', () => {
  beforeEach(async () => {
    ({ carer, booking } = await insertArrivedVisit(server, family, '08:00'));
    await server.database
      .update(bookings)
      .set({ status: 'awaiting_balance', currentStep: 'done' })
      .where(eq(bookings.id, booking.id));
    setThaiTime(server, TUESDAY, '12:05');
  });

  it('refuses the carer', async () => {
    await getVisitDoses().expect(403);
    await recordNoonDose('taken').expect(403);
  });

  it('lets the family confirm again', async () => {
    await confirmDose(server, family.relative, family.elder, noonDose).expect(200);
  });
});
