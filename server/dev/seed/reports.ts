import { randomUUID } from 'node:crypto';
import { and, desc, eq, inArray } from 'drizzle-orm';
import sharp from 'sharp';
import { COMPLETED_STATUSES } from '../../src/bookings/bookings.codes.js';
import { bookings, type BookingRow } from '../../src/bookings/bookings.tables.js';
import { carerTimeOff } from '../../src/carers/carers.tables.js';
import type { Transaction } from '../../src/database/transaction.js';
import { storeFile } from '../../src/files/files.service.js';
import type { ReportContent } from '../../src/reports/reports.schemas.js';
import { appointmentCards, visitReports } from '../../src/reports/reports.tables.js';
import { formatDateTime } from '../../src/time/format.js';
import { addMinutes, getInstant, getThaiDate, shiftDate } from '../../src/time/thai-time.js';
import { SEED_BOOKING_IDS, SEED_ELDER_IDS, TEST_LOGINS } from './test-logins.js';
import { getCyclic } from './work-history.js';

const APPOINTMENT_TIME = '09:30';

/** Newest first: systolic, diastolic, pulse, temperature and glucose. */
const READINGS = [
  [128, 78, 72, 36.6, 118],
  [131, 80, 75, 36.5, 126],
  [126, 77, 70, 36.7, 121],
  [136, 84, 82, 37.2, 139],
  [134, 81, 76, 36.6, 132],
  [142, 86, 78, 36.8, 148],
  [139, 85, 74, 36.5, 141],
  [146, 88, 80, 36.7, 156],
];

const VISITS: Pick<ReportContent, 'mood' | 'meals' | 'help' | 'note'>[] = [
  {
    mood: 'cheerful',
    meals: 'ate_well',
    help: ['mobility', 'medicine', 'company'],
    note: 'วันนี้อารมณ์ดี คุยเก่ง ระหว่างรอหมอทานข้าวต้มหมดชามค่ะ',
  },
  {
    mood: 'calm',
    meals: 'ate_well',
    help: ['bathing', 'dressing', 'exercise'],
    note: 'เดินรอบสวนหน้าบ้านได้ 15 นาทีโดยใช้ไม้เท้า',
  },
  { mood: 'cheerful', meals: 'ate_some', help: ['meals', 'housework', 'company'], note: '' },
  {
    mood: 'tired',
    meals: 'ate_little',
    help: ['bathing', 'toileting', 'medicine'],
    note: 'เมื่อคืนนอนไม่ค่อยหลับ ช่วงบ่ายจึงงีบนานกว่าปกติ ให้จิบน้ำบ่อย ๆ แล้วค่ะ',
  },
  {
    mood: 'calm',
    meals: 'ate_well',
    help: ['exercise', 'company'],
    note: 'ช่วยบริหารข้อเข่าตามท่าที่นักกายภาพสอน',
  },
];

function drawAppointmentCard(date: string): Promise<Buffer> {
  const rows = [
    ['Patient', 'Sample Patient'],
    ['Clinic', 'Internal medicine, building 2'],
    ['Date', formatDateTime(getInstant(date, APPOINTMENT_TIME), 'en')],
    ['Before', 'Fast for 8 hours (blood test)'],
  ].map(
    ([label, value], index) => `
      <text x="90" y="${250 + index * 78}" font-size="24" fill="#64748B">${label}</text>
      <text x="220" y="${250 + index * 78}" font-size="28" font-weight="bold">${value}</text>
      <path d="M220 ${264 + index * 78}h490" stroke="#CBD5E1" stroke-width="2"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" font-family="sans-serif" fill="#1E293B">
    <rect width="800" height="600" fill="#C9B79C"/>
    <g transform="rotate(-1.5 400 300)">
      <rect x="50" y="60" width="700" height="480" rx="10" fill="#FFFEFA"/>
      <path d="M50 170h700" stroke="#15803D" stroke-width="4"/>
      <path d="M112 92v48M88 116h48" stroke="#15803D" stroke-width="16"/>
      <text x="160" y="128" font-size="32" font-weight="bold" fill="#15803D">Sample appointment card</text>
      ${rows.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

async function seedReport(
  transaction: Transaction,
  booking: BookingRow,
  index: number,
): Promise<void> {
  const { database, cipher } = transaction;
  const { id: bookingId, elderId, department } = booking;
  const [systolic, diastolic, pulse, temperature, glucose] = getCyclic(READINGS, index);
  const isEscort = booking.service === 'escort';
  // The latest escort's appointment can be booked now; the earlier one's needs a reminder.
  const date = shiftDate(booking.date, bookingId === SEED_BOOKING_IDS.closed ? 28 : 112);
  const content: ReportContent = {
    ...getCyclic(VISITS, index),
    readings: { systolic, diastolic, pulse, temperature, glucose },
    doctorInstructions: isEscort ? 'กินยาเดิมต่อ ลดอาหารเค็ม และงดอาหาร 8 ชั่วโมงก่อนเจาะเลือดครั้งหน้า' : '',
    nextAppointment: isEscort ? { date, time: APPOINTMENT_TIME, department } : null,
  };
  const submittedAt = addMinutes(booking.endsAt, -15);
  await database
    .insert(visitReports)
    .values({ bookingId, elderId, content: cipher.encrypt(content), submittedAt });
  await database
    .update(bookings)
    .set({ reportedAt: submittedAt })
    .where(eq(bookings.id, bookingId));
  if (isEscort) {
    const image = await drawAppointmentCard(date);
    const fileId = await storeFile(transaction, { kind: 'appointment_card', elderId, image });
    await database.insert(appointmentCards).values({ bookingId, fileId });
  }
}

/** Reports on the completed visits of the test logins' elders, and the carer login's time off. */
export async function seedReports(transaction: Transaction): Promise<void> {
  const { database, clock } = transaction;
  for (const elderId of Object.values(SEED_ELDER_IDS)) {
    const visits = await database
      .select()
      .from(bookings)
      .where(and(eq(bookings.elderId, elderId), inArray(bookings.status, COMPLETED_STATUSES)))
      .orderBy(desc(bookings.startsAt));
    for (const [index, booking] of visits.entries()) await seedReport(transaction, booking, index);
  }

  const today = getThaiDate(clock.now());
  await database.insert(carerTimeOff).values({
    id: randomUUID(),
    carerId: TEST_LOGINS.carer.id,
    startDate: shiftDate(today, 24),
    endDate: shiftDate(today, 26),
  });
}
