import { Router } from 'express';

import type {
  AgendaDay,
  Availability,
  CarerAccount,
  EmergencyCard,
  Job,
  JobReports,
  Offer,
  ReportContent,
  VisitReport,
} from '../../../src/api/generated';
import { createBooking, createCarerMatch } from './booking';
import { createElder } from './family';
import { createMedication } from './medication';

interface CareTables {
  carerAccount: CarerAccount;
  offers: Offer[];
  jobs: Job[];
  jobReports: JobReports;
  agendaDays: AgendaDay[];
  availability: Availability;
}

/** The carer's view of `createBooking()`, ready to depart. */
export function createJob(overrides: Partial<Job> = {}): Job {
  return {
    ...createBooking(),
    nextStep: { step: 'departed', isSkippable: false, blocker: null },
    departureOpensAt: '2027-01-13T22:00:00.000Z',
    canWithdraw: true,
    offlineExpiresAt: null,
    ...overrides,
  };
}

export function createArrivedJob(overrides: Partial<Job> = {}): Job {
  return createJob({
    status: 'in_progress',
    currentStep: 'arrived',
    recordedStepCount: 2,
    nextStep: { step: 'done', isSkippable: false, blocker: null },
    canWithdraw: false,
    ...overrides,
  });
}

export function createOffer(): Offer {
  const { id, service, date, slot, appointmentTime, startsAt, endsAt, price } = createBooking();
  return {
    id: 'offer-1',
    bookingId: id,
    source: 'best_match',
    service,
    date,
    slot,
    appointmentTime,
    startsAt,
    endsAt,
    hospital: null,
    distanceKm: 3,
    price,
    createdAt: '2027-01-11T01:00:00.000Z',
  };
}

export function createVisitReport(
  content: Partial<ReportContent> = {},
  overrides: Partial<VisitReport> = {},
): VisitReport {
  return {
    bookingId: 'booking-1',
    elderId: 'elder-1',
    service: 'home_care',
    carerName: 'Kanya S.',
    submittedAt: '2027-01-10T09:00:00.000Z',
    appointmentCardFileId: null,
    doses: [],
    followUp: null,
    content: {
      mood: 'calm',
      meals: null,
      help: [],
      readings: {},
      note: '',
      doctorInstructions: '',
      nextAppointment: null,
      ...content,
    },
    ...overrides,
  };
}

function createEmergencyCard(elderId: string): EmergencyCard {
  return {
    ...createElder(),
    elderId,
    medications: [createMedication({ name: 'Warfarin 3 mg' })],
    contacts: [{ userId: 'user-2', name: 'Poom', phone: '+66810000005', role: 'relative' }],
  };
}

export function createCareTables(): CareTables {
  return {
    carerAccount: {
      ...createCarerMatch(),
      status: 'verified',
      statusReason: null,
      supportPhone: '02-000-0000',
      isIdentityChecked: true,
      isBackgroundChecked: true,
      licenseExpiresOn: null,
      province: 'TH-10',
      radiusKm: 30,
    },
    offers: [],
    jobs: [],
    jobReports: {
      elderId: 'elder-1',
      content: null,
      appointmentCardFileId: null,
      lastReport: null,
      canRecordHealth: true,
      offlineExpiresAt: null,
    },
    agendaDays: [],
    availability: { workingWeekdays: [1, 2], timeOff: [] },
  };
}

export function createCareHandlers(tables: CareTables): Router {
  return Router()
    .get('/me/carer', (_request, response) => response.json(tables.carerAccount))
    .get('/me/carer/agenda', (_request, response) => response.json({ items: tables.agendaDays }))
    .get('/me/carer/availability', (_request, response) => response.json(tables.availability))
    .get('/offers', (_request, response) =>
      response.json({ items: tables.offers, nextCursor: null }),
    )
    .get('/jobs', (_request, response) => response.json({ items: tables.jobs, nextCursor: null }))
    .get('/jobs/:bookingId', (_request, response) => response.json(tables.jobs[0]))
    .get('/jobs/:bookingId/reports', (_request, response) => response.json(tables.jobReports))
    .get('/bookings/:bookingId/incidents', (_request, response) =>
      response.json({ elderId: 'elder-1', items: [], offlineExpiresAt: null }),
    )
    .get('/me/emergency-cards', (_request, response) =>
      response.json({ items: [createEmergencyCard('elder-1')] }),
    )
    .get('/elders/:elderId/emergency-card', (request, response) =>
      response.json(createEmergencyCard(request.params.elderId)),
    )
    .all(['/offers/*action', '/jobs/*action', '/me/carer/*action'], (request, response, next) =>
      request.method === 'GET' ? next() : response.sendStatus(204),
    );
}
