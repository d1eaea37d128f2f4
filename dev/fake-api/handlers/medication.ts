import { Router } from 'express';

import type {
  Adherence,
  CarerVisitDoses,
  DayDoses,
  Dose,
  DoseCalendar,
  ElderReminders,
  Medication,
  MedicationWarnings,
} from '../../../src/api/generated';

interface MedicationTables {
  medications: Medication[];
  /** The doses of every day and of every job. */
  doses: Dose[];
  calendarDays: DoseCalendar['days'];
  medicationWarnings: MedicationWarnings;
  doseReminders: ElderReminders[];
}

export const ADHERENCE: Adherence = { takenCount: 17, lateCount: 2, missedCount: 1, percent: 94 };

const LABEL = {
  name: 'Metformin 500 mg',
  dose: '1 tablet',
  mealTiming: 'after_food',
  notes: '',
  photoFileId: null,
} as const;

export function createMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    id: 'medication-1',
    version: 1,
    status: 'active',
    ...LABEL,
    times: ['08:00', '18:00'],
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startDate: '2027-01-04',
    endDate: null,
    changeStartsAt: null,
    updatedByName: 'Ploy',
    updatedAt: '2027-01-04T02:00:00.000Z',
    ...overrides,
  };
}

/** A dose that is due: 08:00 on the tests' default day. */
export function createDose(overrides: Partial<Dose> = {}): Dose {
  return {
    medicationId: 'medication-1',
    scheduledAt: '2027-01-11T01:00:00.000Z',
    ...LABEL,
    status: 'pending',
    log: null,
    opensAt: '2027-01-10T23:00:00.000Z',
    dueUntil: '2027-01-11T03:00:00.000Z',
    canConfirm: true,
    canMarkMissed: false,
    canUndo: false,
    ...overrides,
  };
}

export function createTakenDose(log: Partial<NonNullable<Dose['log']>> = {}): Dose {
  return createDose({
    status: 'taken',
    canConfirm: false,
    canUndo: log.isOwn ?? false,
    log: {
      confirmedByName: 'Kanya Srisuk',
      isOwn: false,
      confirmedAt: '2027-01-11T01:55:00.000Z',
      note: null,
      ...log,
    },
  });
}

export function createDayDoses(doses: Dose[], overrides: Partial<DayDoses> = {}): DayDoses {
  return { date: '2027-01-11', doses, presentCarerName: null, refreshAt: null, ...overrides };
}

export function createMedicationTables(): MedicationTables {
  return {
    medications: [],
    doses: [],
    calendarDays: [],
    medicationWarnings: { matchingAllergies: [], matchingMedications: [], repeatsDoseToday: false },
    doseReminders: [],
  };
}

export function createMedicationHandlers(tables: MedicationTables): Router {
  return Router()
    .get('/elders/:elderId/medications', (_request, response) =>
      response.json({ items: tables.medications }),
    )
    .post('/elders/:elderId/medications', (request, response) =>
      response.json(createMedication(request.body)),
    )
    .put('/elders/:elderId/medications/:medicationId', (request, response) =>
      response.json(createMedication(request.body)),
    )
    .delete('/elders/:elderId/medications/:medicationId{/photo}', (_request, response) =>
      response.sendStatus(204),
    )
    .post('/elders/:elderId/medication-warnings', (_request, response) =>
      response.json(tables.medicationWarnings),
    )
    .get('/elders/:elderId/dose-calendar', (request, response) =>
      response.json({
        month: String(request.query.month),
        hasMedications: tables.medications.length > 0,
        adherence: ADHERENCE,
        days: tables.calendarDays,
        today: createDayDoses(tables.doses),
      } satisfies DoseCalendar),
    )
    .get('/elders/:elderId/doses', (request, response) =>
      response.json(createDayDoses(tables.doses, { date: String(request.query.date) })),
    )
    .post('/elders/:elderId/doses/confirm', (_request, response) =>
      response.json({ items: [createTakenDose({ isOwn: true })] }),
    )
    .post('/elders/:elderId/doses/undo', (_request, response) => response.sendStatus(204))
    .get('/bookings/:bookingId/doses', (_request, response) =>
      response.json({
        doses: tables.doses,
        refreshAt: null,
        isCarerPresent: true,
        unresolvedCount: 0,
        elderId: 'elder-1',
        offlineExpiresAt: null,
      } satisfies CarerVisitDoses),
    )
    .get('/me/dose-reminders', (_request, response) =>
      response.json({ items: tables.doseReminders }),
    )
    .put('/elders/:elderId/dose-reminders', (request, response) => {
      const reminders = tables.doseReminders.find(item => item.elderId === request.params.elderId);
      Object.assign(reminders ?? {}, request.body);
      response.sendStatus(204);
    });
}
