import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  answerOffer,
  createAcceptedBooking,
  createPendingBooking,
  JOB_DATE,
  searchCarers,
} from '../../testing/booking-factories.js';
import {
  createElder,
  createFamily,
  createRelative,
  createVerifiedCarer,
  insertBooking,
  SILOM,
} from '../../testing/factories.js';
import { useTestServer } from '../../testing/test-server.js';
import { carerTimeOff } from '../carers/carers.tables.js';

const server = useTestServer({ CARER_COUNT_LIMIT: '4' });

const locateNorth = distanceKm => ({ lat: SILOM.lat + distanceKm / 111.2 });
const rate = ratingAverage => ({ ratingAverage, ratingCount: 10 });

async function search(query = {}, family?) {
  return (await searchCarers(server, family ?? (await createFamily(server)), query).expect(200))
    .body;
}

async function listIds(query?, family?) {
  return (await search(query, family)).items.map(carer => carer.id);
}

describe('candidates', () => {
  it.each([
    ['is not verified', { status: 'pending' }],
    ['is of another kind', { kind: 'nurse' }],
    ['shares no language', { languages: ['english'] }],
    ['lives beyond their radius', { ...locateNorth(11), radiusKm: 10 }],
    ['does not work on that weekday', { workingWeekdays: [0, 1, 2, 3, 5, 6] }],
    ['has a licence that expires before the job', { licenseExpiresOn: '2027-11-10' }],
  ])('exclude a carer who %s', async (_name, overrides) => {
    await createVerifiedCarer(server, overrides);
    expect(await listIds()).toEqual([]);
  });

  it.each([
    ['covers the pin with a 50 km radius', { ...locateNorth(49), radiusKm: 50, province: 'TH-14' }],
    ['works only on that weekday', { workingWeekdays: [4] }],
    ["has a licence that expires on the job's day", { licenseExpiresOn: JOB_DATE }],
  ])('include a carer who %s', async (_name, overrides) => {
    const carer = await createVerifiedCarer(server, overrides);
    expect(await listIds()).toEqual([carer.id]);
  });

  it('have every requested trait', async () => {
    await createVerifiedCarer(server, { traits: ['vaccinated'] });
    const carer = await createVerifiedCarer(server, { traits: ['vaccinated', 'overnight'] });
    expect(await listIds({ traits: 'overnight,vaccinated' })).toEqual([carer.id]);
  });

  it('share at least one requested language', async () => {
    const carer = await createVerifiedCarer(server, { languages: ['isan'] });
    expect(await listIds({ languages: ['english', 'isan'] })).toEqual([carer.id]);
  });

  it('exclude a carer on time off, and only that carer', async () => {
    const absentCarer = await createVerifiedCarer(server);
    const carer = await createVerifiedCarer(server);
    await server.database.insert(carerTimeOff).values({
      id: randomUUID(),
      carerId: absentCarer.id,
      startDate: '2027-11-09',
      endDate: JOB_DATE,
    });
    expect(await listIds()).toEqual([carer.id]);
  });

  it('exclude a carer only while an accepted job overlaps', async () => {
    const { carer } = await createAcceptedBooking(server, { slot: 'morning' });
    expect(await listIds({ slot: 'full_day' })).toEqual([]);
    expect(await listIds({ slot: 'afternoon' })).toEqual([carer.id]);
  });

  it('are in the same province when the elder has no pin', async () => {
    const relative = await createRelative(server);
    const elder = await createElder(server, relative, { lat: null, lng: null });
    await createVerifiedCarer(server, { province: 'TH-12' });
    const carer = await createVerifiedCarer(server, locateNorth(45));
    expect((await search({}, { relative, elder })).items).toMatchObject([
      { id: carer.id, distanceKm: null },
    ]);
  });

  it('exclude a carer who declined the booking being matched again', async () => {
    const carer = await createVerifiedCarer(server);
    const job = await createPendingBooking(server);
    await answerOffer(server, carer, 'decline');
    expect(await listIds({ bookingId: job.booking.id }, job)).toEqual([]);
  });
});

describe('results', () => {
  async function createRankedCarers(count) {
    const carers = [];
    for (let index = 0; index < count; index++)
      carers.push(await createVerifiedCarer(server, rate(5 - index / 10)));
    return carers.map(carer => carer.id);
  }

  it('rank by rating, then distance, with unrated carers last', async () => {
    await createVerifiedCarer(server, locateNorth(1));
    await createVerifiedCarer(server, { ...rate(4.5), ...locateNorth(5.8) });
    await createVerifiedCarer(server, { ...rate(4.5), ...locateNorth(2.4) });
    await createVerifiedCarer(server, { ...rate(4.9), ...locateNorth(20) });
    expect((await search()).items.map(carer => carer.distanceKm)).toEqual([20, 2.4, 5.8, 1]);
  });

  it('are paged beyond the count limit', async () => {
    const expectedIds = await createRankedCarers(7);
    const firstPage = await search({ limit: 3 });
    const lastPage = await search({ limit: 4, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...lastPage.items].map(carer => carer.id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each([
    [4, false],
    [5, true],
  ])('count %i carers up to the limit', async (carerCount, isCountCapped) => {
    await createRankedCarers(carerCount);
    expect(await search({ limit: 1 })).toMatchObject({ totalCount: 4, isCountCapped });
  });

  it('put a preferred carer first without calling them the best match', async () => {
    const [bestId, preferredCarerId] = await createRankedCarers(2);
    expect((await search({ preferredCarerId })).items).toMatchObject([
      { id: preferredCarerId, isBestMatch: false },
      { id: bestId, isBestMatch: true },
    ]);
  });

  it('leave out a preferred carer who is busy', async () => {
    const { carer } = await createAcceptedBooking(server);
    expect(await listIds({ preferredCarerId: carer.id })).toEqual([]);
  });

  it('mark the carers who have visited this elder', async () => {
    const [visitorId, otherId] = await createRankedCarers(2);
    const family = await createFamily(server);
    await insertBooking(server, family, {
      date: '2027-11-01',
      status: 'closed',
      carerId: visitorId,
    });
    await insertBooking(server, family, {
      date: '2027-11-02',
      status: 'cancelled',
      carerId: otherId,
    });
    expect((await search({}, family)).items.map(carer => carer.hasVisitedBefore)).toEqual([
      true,
      false,
    ]);
  });
});

describe('suggestions', () => {
  it('name each single change that finds carers, most carers first', async () => {
    await createVerifiedCarer(server, { traits: ['vaccinated'] });
    await createVerifiedCarer(server, { traits: ['vaccinated'] });
    await createVerifiedCarer(server, { traits: ['vaccinated', 'own_vehicle'], kind: 'nurse' });
    await createVerifiedCarer(server);

    const { suggestions } = await search({ traits: 'own_vehicle,vaccinated' });

    expect(suggestions).toMatchObject([
      { change: { type: 'remove_trait', trait: 'own_vehicle' }, carerCount: 2 },
      { change: { type: 'change_kind', carerKind: 'nurse' }, carerCount: 1 },
    ]);
  });

  it('offer the next day when the only carer is busy', async () => {
    await createAcceptedBooking(server);
    expect((await search()).suggestions).toMatchObject([
      { change: { type: 'change_date', date: '2027-11-12' } },
    ]);
  });

  it('offer only filter changes for a submitted booking', async () => {
    await createVerifiedCarer(server);
    await createVerifiedCarer(server, { kind: 'nurse', languages: ['khmer'] });
    const job = await createPendingBooking(server, { languages: ['khmer'] });
    const { suggestions } = await search({ languages: 'khmer', bookingId: job.booking.id }, job);
    expect(suggestions).toMatchObject([{ change: { type: 'add_language', language: 'thai' } }]);
  });
});

it('shows no profile of a carer who is not verified', async () => {
  const carer = await createVerifiedCarer(server, { status: 'pending' });
  await server
    .request(await createRelative(server))
    .get(`/carers/${carer.id}`)
    .expect(404);
});
