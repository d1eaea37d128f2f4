import { eq } from 'drizzle-orm';
import type { Context } from '../context.js';
import { getElderRow } from '../elders/elders.service.js';
import { listCurrentMedications } from '../medications/medications.queries.js';
import { medications } from '../medications/medications.tables.js';
import { getThaiDate, getWeekday, shiftDate } from '../time/thai-time.js';
import { calculateAdherence, getDayStatus, getDoseStatus } from './dose-rules.js';
import { getDatePeriod, getMonthPeriod, type Period } from './dose-schedule.js';
import { loadDoses } from './doses.queries.js';
import type { DoctorSummary, DoseCalendar, DoseStatus, WeeklyAdherence } from './doses.schemas.js';
import { listDayDoses } from './doses.service.js';

interface DatedStatus {
  medicationId: string;
  date: string;
  status: DoseStatus;
}

async function listStatuses(
  context: Context,
  elderId: string,
  period: Period,
): Promise<DatedStatus[]> {
  const now = context.clock.now();
  const { doses } = await loadDoses(context, elderId, period);
  return doses.map(dose => ({
    medicationId: dose.version.medicationId,
    date: getThaiDate(dose.scheduledAt),
    status: getDoseStatus(dose, now, context.config.rules),
  }));
}

function selectStatuses(
  doses: DatedStatus[],
  isSelected: (dose: DatedStatus) => boolean = () => true,
): DoseStatus[] {
  return doses.filter(isSelected).map(dose => dose.status);
}

export async function getDoseCalendar(
  context: Context,
  userId: string,
  elderId: string,
  month: string,
): Promise<DoseCalendar> {
  const doses = await listStatuses(context, elderId, getMonthPeriod(month));
  const dates = [...new Set(doses.map(dose => dose.date))];
  return {
    month,
    hasMedications:
      doses.length > 0 ||
      (await context.database.$count(medications, eq(medications.elderId, elderId))) > 0,
    adherence: calculateAdherence(selectStatuses(doses)),
    days: dates.map(date => ({
      date,
      status: getDayStatus(selectStatuses(doses, dose => dose.date === date)),
    })),
    today: await listDayDoses(context, userId, elderId),
  };
}

/** Returns `weekCount` weeks from Monday to Sunday, oldest first and ending with this week. */
export async function listWeeklyAdherence(
  context: Context,
  elderId: string,
  weekCount: number,
): Promise<WeeklyAdherence[]> {
  const today = getThaiDate(context.clock.now());
  const daysSinceMonday = (getWeekday(today) + 6) % 7;
  const firstMonday = shiftDate(today, -daysSinceMonday - 7 * (weekCount - 1));
  const doses = await listStatuses(context, elderId, getDatePeriod(firstMonday, 7 * weekCount));

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = shiftDate(firstMonday, 7 * weekIndex);
    const weekEnd = shiftDate(weekStart, 6);
    const statuses = selectStatuses(doses, ({ date }) => date >= weekStart && date <= weekEnd);
    return { weekStart, ...calculateAdherence(statuses) };
  });
}

export async function getDoctorSummary(
  context: Context,
  elderId: string,
): Promise<Omit<DoctorSummary, 'offlineExpiresAt'>> {
  const date = getThaiDate(context.clock.now());
  const adherenceDayCount = context.config.rules.doctorSummaryDays;
  const period = getDatePeriod(shiftDate(date, 1 - adherenceDayCount), adherenceDayCount);
  const elder = await getElderRow(context, elderId);
  const currentMedications = await listCurrentMedications(context, elderId);
  const doses = await listStatuses(context, elderId, period);
  return {
    date,
    elderName: elder.name,
    birthDate: elder.birthDate,
    health: context.cipher.decryptNullable(elder.health),
    adherenceDayCount,
    adherence: calculateAdherence(selectStatuses(doses)),
    medications: currentMedications.map(medication => ({
      medication,
      adherence: calculateAdherence(
        selectStatuses(doses, dose => dose.medicationId === medication.id),
      ),
    })),
  };
}
