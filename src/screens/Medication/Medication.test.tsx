import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createElder } from '../../../dev/fake-api/handlers/family';
import {
  ADHERENCE,
  createDayDoses,
  createDose,
  createMedication,
} from '../../../dev/fake-api/handlers/medication';
import { fakeApi, renderScreen, services } from '../../../dev/testing';
import type { DoctorSummary } from '../../api/generated';

const CALENDAR = 'GET /elders/elder-1/dose-calendar';
const params = { elderId: 'elder-1' };

beforeEach(() => {
  fakeApi.tables.elders = [createElder()];
  fakeApi.tables.medications = [createMedication()];
  fakeApi.tables.doses = [createDose()];
});

describe('the calendar', () => {
  it("shows the month, its adherence and today's doses from one request", async () => {
    fakeApi.tables.calendarDays = [{ date: '2027-01-06', status: 'missed' }];

    await renderScreen('Medicines');

    expect(await screen.findByText('Metformin 500 mg')).toBeOnTheScreen();
    expect(screen.getByText('Malee · 94% taken this month')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday 6 January 2027, Missed')).toBeOnTheScreen();
    expect(fakeApi.listRequests(CALENDAR)).toHaveLength(1);
    expect(fakeApi.listRequests('GET /elders/elder-1/doses')).toEqual([]);
  });

  it("shows an elder today's doses above the month", async () => {
    await renderScreen('Medicines', { role: 'elder' });

    const [firstMatch] = await screen.findAllByText(/^(January 2027|Metformin 500 mg)$/);

    expect(firstMatch).toHaveTextContent('Metformin 500 mg');
  });

  it('shows the Buddhist year in Thai', async () => {
    await renderScreen('Medicines', { language: 'th' });

    expect(await screen.findByText('มกราคม 2570')).toBeOnTheScreen();
  });

  it('loads the day that is tapped', async () => {
    fakeApi.respond('GET /elders/elder-1/doses', { date: '2027-01-20', doses: [] });
    await renderScreen('Medicines');

    fireEvent.press(await screen.findByLabelText('Wednesday 20 January 2027'));

    expect(await screen.findByText('No doses on this day')).toBeOnTheScreen();
  });

  it("shows another month's adherence", async () => {
    await renderScreen('Medicines');

    fireEvent.press(await screen.findByLabelText('Previous month'));

    expect(await screen.findByText(/94% taken in December 2026/)).toBeOnTheScreen();
  });

  it("does not show the previous elder's doses while the next elder's load", async () => {
    fakeApi.tables.elders.push(createElder({ id: 'elder-2', name: 'Somchai Wongsa' }));
    fakeApi.delay('GET /elders/elder-2/dose-calendar');
    await renderScreen('Medicines');
    await screen.findByText('Metformin 500 mg');

    fireEvent.press(screen.getByRole('radio', { name: 'Somchai Wongsa' }));

    await waitFor(() => expect(screen.queryByText('Metformin 500 mg')).toBeNull());
  });

  it('closes an open dose whose medicine was deleted', async () => {
    const { emitChange } = await renderScreen('Medicines');
    fireEvent.press(await screen.findByRole('button', { name: /Metformin/ }));
    fakeApi.tables.doses = [];

    emitChange(['Doses']);

    await screen.findByText('No doses on this day');
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('leads to the form when there is no medicine', async () => {
    fakeApi.tables.medications = [];
    const { getCurrentRoute } = await renderScreen('Medicines');

    fireEvent.press(await screen.findByRole('button', { name: 'Add a medicine' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'MedicationForm', params });
  });

  it('loads after a retry', async () => {
    const reconnect = fakeApi.disconnect(CALENDAR);
    await renderScreen('Medicines');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    reconnect();

    fireEvent.press(retryButton);

    expect(await screen.findByText('Metformin 500 mg')).toBeOnTheScreen();
  });
});

describe('the calendar on returning to the foreground', () => {
  async function renderPastDay() {
    const dose = createDose({
      name: 'Aspirin 81 mg',
      scheduledAt: '2027-01-06T01:00:00.000Z',
      status: 'missed',
    });
    fakeApi.respond('GET /elders/elder-1/doses', createDayDoses([dose], { date: '2027-01-06' }));
    jest.mocked(AppState.addEventListener).mockClear();
    await renderScreen('Medicines');
    fireEvent.press(await screen.findByLabelText('Wednesday 6 January 2027'));
    return screen.findByRole('button', { name: /Aspirin/ });
  }

  function returnToForeground() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    return act(async () => calls.forEach(([, listener]) => listener('active')));
  }

  it("shows today's doses", async () => {
    await renderPastDay();

    await returnToForeground();

    expect(await screen.findByText('Metformin 500 mg')).toBeOnTheScreen();
  });

  it("keeps the note being typed on another day's dose, and sends it for that dose", async () => {
    fireEvent.press(await renderPastDay());
    fireEvent.changeText(screen.getByLabelText('Note'), 'After lunch');

    await returnToForeground();
    fireEvent.press(screen.getByRole('button', { name: /Record as taken late/ }));

    await screen.findByText('Recorded as taken');
    expect(fakeApi.listRequests('POST /elders/elder-1/doses/confirm')).toMatchObject([
      { body: { doses: [{ scheduledAt: '2027-01-06T01:00:00.000Z' }], note: 'After lunch' } },
    ]);
  });
});

describe('the medicine list', () => {
  it('offers no retry when access is refused', async () => {
    fakeApi.fail('GET /elders/elder-1/medications', 403, { code: 'forbidden' });

    await renderScreen('MedicationList', { params });

    await screen.findByText('You have no access to this.');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('shows chosen weekdays and a finished course', async () => {
    fakeApi.tables.medications = [
      createMedication({ weekdays: [1, 5] }),
      createMedication({ id: 'medication-2', status: 'ended', endDate: '2027-01-08' }),
    ];

    await renderScreen('MedicationList', { params });

    expect(await screen.findByText(/^Monday, Friday · 08:00, 18:00/)).toBeOnTheScreen();
    expect(screen.getByText('Ended 8 Jan 2027')).toBeOnTheScreen();
  });
});

describe("the doctor's summary", () => {
  function respondWithSummary(overrides: Partial<DoctorSummary> = {}) {
    fakeApi.respond<DoctorSummary>('GET /elders/elder-1/doctor-summary', {
      date: '2027-01-11',
      elderName: 'Malee Wongsa',
      birthDate: '1948-02-29',
      health: { drugAllergies: ['Penicillin'], conditions: [], otherConditions: [] },
      adherenceDayCount: 30,
      adherence: ADHERENCE,
      medications: [{ medication: createMedication(), adherence: ADHERENCE }],
      offlineExpiresAt: null,
      ...overrides,
    });
  }

  it('shares allergies, medicines and adherence as text', async () => {
    respondWithSummary();
    await renderScreen('DoctorSummary');

    fireEvent.press(await screen.findByRole('button', { name: 'Share this list' }));

    expect(services.share.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Penicillin[^]*1\. Metformin 500 mg\n1 tablet[^]*17 of 18 taken/),
    );
  });

  it('lets a carer show it but not share it', async () => {
    respondWithSummary();

    await renderScreen('DoctorSummary', { params, role: 'carer' });

    await screen.findByText('Drug allergies: Penicillin');
    expect(screen.queryByRole('button', { name: 'Share this list' })).toBeNull();
  });

  it('shows "No access" to a carer whose job has ended', async () => {
    fakeApi.fail('GET /elders/elder-1/doctor-summary', 403, { code: 'forbidden' });

    await renderScreen('DoctorSummary', { params, role: 'carer' });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  it('does not claim that there are no allergies when they are unknown', async () => {
    respondWithSummary({ health: null });

    await renderScreen('DoctorSummary', { params });

    expect(await screen.findByText(/Drug allergies unknown/)).toBeOnTheScreen();
  });
});

describe('the reminder choice', () => {
  const SET_REMINDERS = 'PUT /elders/elder-1/dose-reminders';

  async function turnRemindersOn() {
    fakeApi.tables.doseReminders = [{ ...params, elderName: 'Malee', isEnabled: false, times: [] }];
    await renderScreen('DoseReminders');
    fireEvent.press(await screen.findByRole('switch', { name: 'Malee' }));
  }

  afterEach(() => jest.restoreAllMocks());

  it('is saved for one elder', async () => {
    await turnRemindersOn();

    await waitFor(() =>
      expect(fakeApi.listRequests(SET_REMINDERS)).toMatchObject([{ body: { isEnabled: true } }]),
    );
  });

  it('returns to off when it cannot be saved', async () => {
    fakeApi.disconnect(SET_REMINDERS);

    await turnRemindersOn();

    await screen.findByText(/We can’t reach Klaijai/);
    expect(screen.getByRole('switch', { name: 'Malee' })).not.toBeChecked();
  });

  it('explains exact alarms on Android only', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

    await turnRemindersOn();

    await screen.findByText('On');
    expect(screen.queryAllByText(/Alarms & reminders/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});
