import { lt } from 'drizzle-orm';
import type { Slot } from '../../src/codes/booking.codes.js';
import type { Transaction } from '../../src/database/transaction.js';
import { notifications } from '../../src/notifications/notifications.tables.js';
import {
  addDays,
  addHours,
  addMinutes,
  getThaiDate,
  getThaiTime,
} from '../../src/time/thai-time.js';
import { BookingScenario, type ScenarioJob } from './booking-scenario.js';
import { RATED_SEED_CARERS } from './carers.js';
import { seedCustomers, type SeedFamily } from './customers.js';
import { SEED_HOSPITAL_IDS } from './hospitals.js';
import { REVIEW_TEXTS } from './review-texts.js';
import { SEED_BOOKING_IDS, SEED_ELDER_IDS, TEST_LOGINS } from './test-logins.js';
import { getCyclic, seedWorkHistory } from './work-history.js';

const MALEE: SeedFamily = { relative: TEST_LOGINS.relative, elderId: SEED_ELDER_IDS.malee };
const SOMCHAI: SeedFamily = { relative: TEST_LOGINS.relative, elderId: SEED_ELDER_IDS.somchai };
const HALF_HOUR_MS = 1_800_000;

/** The test login's carer has index 0. */
function chooseCarer(carerIndex: number): Pick<ScenarioJob, 'carerId' | 'carerKind'> {
  const { id, kind } = getCyclic(RATED_SEED_CARERS, carerIndex);
  return { carerId: id, carerKind: kind };
}

function buildHomeCare(
  { clock }: Transaction,
  dayOffset: number,
  slot: Slot,
  carerIndex: number,
): ScenarioJob {
  const date = getThaiDate(addDays(clock.now(), dayOffset));
  return { service: 'home_care', date, slot, ...chooseCarer(carerIndex) };
}

/** The appointment is on the last half hour before `instant`. */
function buildEscort(instant: Date, carerIndex: number): ScenarioJob {
  const appointmentAt = new Date(Math.floor(instant.getTime() / HALF_HOUR_MS) * HALF_HOUR_MS);
  return {
    service: 'escort',
    date: getThaiDate(appointmentAt),
    appointmentTime: getThaiTime(appointmentAt),
    hospitalId: SEED_HOSPITAL_IDS.lerdsin,
    department: 'cardiology',
    ...chooseCarer(carerIndex),
  };
}

function buildMorningEscort(
  { clock }: Transaction,
  dayOffset: number,
  carerIndex: number,
): ScenarioJob {
  return { ...buildEscort(addDays(clock.now(), dayOffset), carerIndex), appointmentTime: '09:00' };
}

async function submit(
  transaction: Transaction,
  family: SeedFamily,
  job: ScenarioJob,
  submittedAt?: Date,
): Promise<BookingScenario> {
  const scenario = new BookingScenario(transaction, family, job);
  await scenario.submit(submittedAt);
  return scenario;
}

async function accept(
  transaction: Transaction,
  family: SeedFamily,
  job: ScenarioJob,
): Promise<BookingScenario> {
  const scenario = await submit(transaction, family, job);
  await scenario.answerOffer('accept');
  return scenario;
}

async function confirm(
  transaction: Transaction,
  family: SeedFamily,
  job: ScenarioJob,
): Promise<BookingScenario> {
  const scenario = await accept(transaction, family, job);
  await scenario.pay('deposit', 'approved');
  return scenario;
}

async function complete(
  transaction: Transaction,
  family: SeedFamily,
  job: ScenarioJob,
): Promise<BookingScenario> {
  const scenario = await confirm(transaction, family, job);
  await scenario.runUntil('done');
  return scenario;
}

async function seedPastVisits(transaction: Transaction): Promise<void> {
  const jobs = [
    buildHomeCare(transaction, -41, 'morning', 0),
    buildHomeCare(transaction, -35, 'morning', 1),
    buildMorningEscort(transaction, -28, 0),
    buildHomeCare(transaction, -21, 'full_day', 1),
    buildHomeCare(transaction, -17, 'afternoon', 1),
    buildHomeCare(transaction, -13, 'morning', 0),
    buildHomeCare(transaction, -10, 'afternoon', 0),
    {
      ...buildMorningEscort(transaction, -6, 0),
      department: 'internal_medicine' as const,
      id: SEED_BOOKING_IDS.closed,
    },
  ];
  for (const [index, job] of jobs.entries()) {
    const visit = await complete(transaction, MALEE, job);
    await visit.pay('balance', 'approved');
    await visit.review(getCyclic(REVIEW_TEXTS[5], index));
  }
}

async function seedLoginBookings(transaction: Transaction): Promise<void> {
  const ids = SEED_BOOKING_IDS;
  const liveEscort = buildEscort(addMinutes(transaction.clock.now(), -15), 0);
  const live = await confirm(transaction, MALEE, { ...liveEscort, id: ids.live });
  await live.runUntil('seeing_doctor', { registered: 'ได้คิวที่ 14 คุณมาลีทานข้าวเช้าแล้วค่ะ' });

  await confirm(transaction, MALEE, {
    ...buildHomeCare(transaction, 3, 'morning', 0),
    id: ids.confirmed,
  });
  await accept(transaction, MALEE, {
    ...buildHomeCare(transaction, 5, 'full_day', 1),
    id: ids.awaitingDeposit,
  });
  await submit(transaction, SOMCHAI, {
    ...buildMorningEscort(transaction, 8, 0),
    hospitalId: SEED_HOSPITAL_IDS.chulalongkorn,
    department: 'orthopedics',
    id: ids.offered,
  });
  await complete(transaction, SOMCHAI, {
    ...buildHomeCare(transaction, -2, 'evening', 2),
    id: ids.awaitingBalance,
  });

  const declined = await submit(transaction, SOMCHAI, {
    ...buildHomeCare(transaction, 12, 'afternoon', 3),
    id: ids.declined,
  });
  await declined.answerOffer('decline');
  const cancelled = await confirm(transaction, SOMCHAI, {
    ...buildHomeCare(transaction, 1, 'full_day', 4),
    id: ids.cancelled,
  });
  await cancelled.cancel();
}

/** Gives the console's queues, and the carer login's offers, something of every kind. */
async function seedCustomerBookings(
  transaction: Transaction,
  families: SeedFamily[],
): Promise<void> {
  const getFamily = (index: number): SeedFamily => getCyclic(families, index);
  const now = transaction.clock.now();

  const paidBalance = await complete(
    transaction,
    getFamily(0),
    buildHomeCare(transaction, -2, 'full_day', 5),
  );
  const reusedReference = await paidBalance.pay('balance', 'pending');
  await (
    await complete(transaction, getFamily(1), buildMorningEscort(transaction, -1, 6))
  ).pay('balance', 'pending');
  await complete(transaction, getFamily(2), buildHomeCare(transaction, -5, 'morning', 7));

  for (const [index, slot] of (
    ['morning', 'full_day', 'afternoon', 'evening'] as const
  ).entries()) {
    const deposit = await accept(
      transaction,
      getFamily(index),
      buildHomeCare(transaction, 3 + index, slot, 8 + index),
    );
    await deposit.pay('deposit', 'pending', index === 0 ? reusedReference : undefined);
  }
  await (
    await accept(transaction, getFamily(4), buildMorningEscort(transaction, 6, 12))
  ).pay('deposit', 'rejected');

  await (
    await confirm(transaction, getFamily(5), buildEscort(addMinutes(now, 80), 13))
  ).runUntil('departed');
  await (
    await confirm(transaction, getFamily(6), buildEscort(addHours(now, -7), 14))
  ).runUntil('medicine');

  const unmatchedJob: ScenarioJob = {
    ...buildHomeCare(transaction, 2, 'full_day', 0),
    carerId: undefined,
    traits: ['overnight', 'own_vehicle'],
    languages: ['khmer'],
  };
  await submit(transaction, getFamily(7), unmatchedJob, addHours(now, -14));
  await submit(transaction, getFamily(8), buildHomeCare(transaction, 4, 'full_day', 0));
  const moving = await confirm(
    transaction,
    getFamily(9),
    buildHomeCare(transaction, 2, 'afternoon', 0),
  );
  await moving.requestReschedule(getThaiDate(addDays(now, 6)));
}

export async function seedBookings(transaction: Transaction): Promise<void> {
  const now = transaction.clock.now();
  const families = await seedCustomers({
    ...transaction,
    clock: { now: () => addDays(now, -240) },
  });
  await seedWorkHistory(transaction, families);
  await seedPastVisits(transaction);
  await seedLoginBookings(transaction);
  await seedCustomerBookings(transaction, families);
  await transaction.database
    .update(notifications)
    .set({ readAt: now })
    .where(lt(notifications.createdAt, addHours(now, -2)));
}
