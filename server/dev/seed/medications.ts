import { randomUUID } from 'node:crypto';
import { and, eq, isNotNull } from 'drizzle-orm';
import sharp from 'sharp';
import { bookings } from '../../src/bookings/bookings.tables.js';
import type { Transaction } from '../../src/database/transaction.js';
import { loadDoses, type StoredDose } from '../../src/doses/doses.queries.js';
import { doseLogs } from '../../src/doses/doses.tables.js';
import type { MedicationInput } from '../../src/medications/medications.schemas.js';
import { createMedication, setMedicationPhoto } from '../../src/medications/medications.service.js';
import {
  addDays,
  addMinutes,
  getInstant,
  getThaiDate,
  getThaiTime,
  shiftDate,
} from '../../src/time/thai-time.js';
import { SEED_ELDER_IDS, TEST_LOGINS } from './test-logins.js';

const HISTORY_DAYS = 44;

type SeedMedication = Pick<MedicationInput, 'name' | 'times'> &
  Partial<MedicationInput> & { startDaysAgo?: number; dayCount?: number; tabletColor?: string };

const MALEE_MEDICATIONS: SeedMedication[] = [
  { name: 'เมตฟอร์มิน 500 มก.', times: ['08:00', '18:00'], notes: 'ยาเบาหวาน ห้ามกินตอนท้องว่าง' },
  { name: 'แอสไพริน 81 มก.', times: ['12:00'] },
  { name: 'แอมโลดิปีน 5 มก.', times: ['18:00'], notes: 'ยาลดความดัน', tabletColor: '#F9A8B8' },
  { name: 'วิตามินดี 20,000 ยูนิต', dose: '1 แคปซูล', times: ['08:00'], weekdays: [0] },
  {
    name: 'โอเมพราโซล 20 มก.',
    dose: '1 แคปซูล',
    mealTiming: 'before_food',
    times: ['07:00'],
    startDaysAgo: 30,
    dayCount: 14,
  },
];

const SOMCHAI_MEDICATIONS: SeedMedication[] = [
  { name: 'อัลโลพูรินอล 100 มก.', times: ['08:00'], notes: 'ดื่มน้ำตามมาก ๆ', tabletColor: '#FDE68A' },
  { name: 'อะทอร์วาสแตติน 20 มก.', dose: 'ครึ่งเม็ด', mealTiming: null, times: ['21:00'] },
];

/** The doses that were not taken on time, as `daysAgo time`. */
const MISSED_DOSES = ['5 12:00', '12 18:00', '19 21:00', '23 08:00', '24 12:00', '37 18:00'];
const LATE_DOSES = ['2 18:00', '8 08:00', '16 12:00', '29 21:00'];

function drawBlisterPack(tabletColor: string): Promise<Buffer> {
  const tablets = Array.from({ length: 10 }, (_, index) => {
    const center = `cx="${180 + 110 * (index % 5)}" cy="${index < 5 ? 185 : 315}"`;
    return `<circle ${center} r="44" fill="#F1F5F9"/><circle ${center} r="32" fill="${tabletColor}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="500">
    <rect width="800" height="500" fill="#E7D8C3"/>
    <g transform="rotate(-6 400 250)">
      <rect x="100" y="100" width="600" height="300" rx="32" fill="#B6C0CC"/>${tablets.join('')}
    </g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function seedElderMedications(
  transaction: Transaction,
  elderId: string,
  seedMedications: SeedMedication[],
  confirmedBy: string,
): Promise<void> {
  const { database, cipher, clock } = transaction;
  const today = getThaiDate(clock.now());
  for (const { startDaysAgo = HISTORY_DAYS, dayCount, tabletColor, ...input } of seedMedications) {
    const startDate = shiftDate(today, -startDaysAgo);
    const backdated = { ...transaction, clock: { now: () => getInstant(startDate, '06:30') } };
    const { id } = await createMedication(backdated, TEST_LOGINS.relative, elderId, {
      id: randomUUID(),
      dose: '1 เม็ด',
      mealTiming: 'after_food',
      notes: '',
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      startDate,
      endDate: dayCount ? shiftDate(startDate, dayCount - 1) : null,
      ...input,
    });
    if (tabletColor) {
      const image = await drawBlisterPack(tabletColor);
      await setMedicationPhoto(
        backdated,
        TEST_LOGINS.relative,
        { elderId, medicationId: id },
        image,
      );
    }
  }

  const isListed = (labels: string[], { scheduledAt }: StoredDose): boolean =>
    labels.some(label => {
      const [daysAgo, time] = label.split(' ');
      const date = shiftDate(today, -Number(daysAgo));
      return getThaiDate(scheduledAt) === date && getThaiTime(scheduledAt) === time;
    });
  const { doses } = await loadDoses(transaction, elderId, {
    from: addDays(getInstant(today), -HISTORY_DAYS),
    until: addMinutes(clock.now(), -90),
  });
  const visits = await database
    .select()
    .from(bookings)
    .where(and(eq(bookings.elderId, elderId), isNotNull(bookings.currentStep)));
  const logs = doses
    .filter(dose => !isListed(MISSED_DOSES, dose))
    .map((dose, index) => {
      const isLate = isListed(LATE_DOSES, dose);
      const visit = visits.find(
        ({ startsAt, endsAt }) => dose.scheduledAt >= startsAt && dose.scheduledAt < endsAt,
      );
      return {
        elderId,
        medicationId: dose.version.medicationId,
        version: dose.version.version,
        scheduledAt: dose.scheduledAt,
        outcome: 'taken' as const,
        isLate,
        note: isLate ? cipher.encrypt('ออกไปข้างนอก กลับมาแล้วจึงกิน') : null,
        confirmedBy: visit?.carerId ?? (isLate ? TEST_LOGINS.relative.id : confirmedBy),
        confirmedAt: addMinutes(dose.scheduledAt, isLate ? 150 : 5 + (index % 20)),
      };
    });
  await database.insert(doseLogs).values(logs);
}

/** Six weeks of doses, with a few missed and a few taken late. */
export async function seedMedications(transaction: Transaction): Promise<void> {
  const { malee, somchai } = SEED_ELDER_IDS;
  await seedElderMedications(transaction, malee, MALEE_MEDICATIONS, TEST_LOGINS.elder.id);
  await seedElderMedications(transaction, somchai, SOMCHAI_MEDICATIONS, TEST_LOGINS.relative.id);
}
