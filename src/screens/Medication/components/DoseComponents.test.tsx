import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createDayDoses,
  createDose,
  createTakenDose,
} from '../../../../dev/fake-api/handlers/medication';
import { fakeApi, pressButton, renderComponent } from '../../../../dev/testing';
import type { DayDoses, Dose } from '../../../api/generated';
import { ElderDoseCard, TodayDoses, VisitDoseCheck } from '.';

const CONFIRM = 'POST /elders/elder-1/doses/confirm';
const MORNING_KEY = { medicationId: 'medication-1', scheduledAt: '2027-01-11T01:00:00.000Z' };
const ASPIRIN = { medicationId: 'medication-2', name: 'Aspirin 81 mg' };

describe('TodayDoses', () => {
  function renderToday(doses: Dose[], overrides?: Partial<DayDoses>) {
    return renderComponent(
      <TodayDoses elderId="elder-1" dayDoses={createDayDoses(doses, overrides)} />,
    );
  }

  it('counts the taken doses and says who confirmed them', async () => {
    await renderToday([createTakenDose({ note: 'With breakfast' }), createDose(ASPIRIN)]);

    expect(screen.getByText('1 of 2 taken')).toBeOnTheScreen();
    expect(screen.getByText(/confirmed by Kanya$/)).toBeOnTheScreen();
    expect(screen.getByText('“With breakfast”')).toBeOnTheScreen();
  });

  it('records a missed dose as taken late, with a note', async () => {
    await renderToday([createDose({ status: 'missed' })]);

    await pressButton(/Metformin/);
    fireEvent.changeText(screen.getByLabelText('Note'), 'After lunch');
    await pressButton(/Record as taken late/);

    await screen.findByText('Recorded as taken');
    expect(fakeApi.listRequests(CONFIRM)).toMatchObject([
      { body: { doses: [MORNING_KEY], outcome: 'taken', note: 'After lunch' } },
    ]);
  });

  it('warns against a double dose before a missed one is recorded', async () => {
    await renderToday([createDose({ status: 'missed' })]);

    await pressButton(/Metformin/);

    expect(screen.getByText(/Never double a dose/)).toBeOnTheScreen();
  });

  it('asks before a typed note is lost', async () => {
    await renderToday([createDose()]);
    await pressButton(/Metformin/);
    fireEvent.changeText(screen.getByLabelText('Note'), 'After lunch');

    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After lunch');
  });

  it('says who confirmed first', async () => {
    fakeApi.respond(CONFIRM, { items: [createTakenDose({ confirmedByName: 'Phum' })] });
    await renderToday([createDose()]);

    await pressButton(/Metformin/);
    await pressButton(/Confirm taken/);

    expect(await screen.findByText('Phum has already recorded this')).toBeOnTheScreen();
  });

  it('keeps the note when the confirmation fails', async () => {
    fakeApi.disconnect(CONFIRM);
    await renderToday([createDose()]);

    await pressButton(/Metformin/);
    fireEvent.changeText(screen.getByLabelText('Note'), 'After lunch');
    await pressButton(/Confirm taken/);

    await screen.findByText(/We can’t reach Klaijai/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('After lunch');
  });

  it('offers no confirmation while the carer is present', async () => {
    await renderToday([createDose({ canConfirm: false })], { presentCarerName: 'Kanya' });

    await pressButton(/Metformin/);

    expect(screen.queryByRole('button', { name: /Confirm taken/ })).toBeNull();
    expect(screen.getAllByText(/Kanya is visiting/)).not.toEqual([]);
  });

  it("does not promise that the visiting carer will confirm an earlier day's dose", async () => {
    const scheduledAt = '2027-01-06T01:00:00.000Z';
    const dose = createDose({ scheduledAt, status: 'missed', canConfirm: false });
    await renderToday([dose], { date: '2027-01-06', presentCarerName: 'Kanya' });

    await pressButton(/Metformin/);

    expect(screen.getByText(/You can record this dose once the visit ends/)).toBeOnTheScreen();
  });

  it("does not call a stored copy from yesterday today's", async () => {
    await renderToday([createDose()], { date: '2027-01-10' });

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });
});

describe('ElderDoseCard', () => {
  function renderCard(doses: Dose[], isOnline = true) {
    const card = <ElderDoseCard elderId="elder-1" dayDoses={createDayDoses(doses)} />;
    return renderComponent(card, { role: 'elder', isOnline });
  }
  const laterDose = createDose({ ...ASPIRIN, scheduledAt: '2027-01-11T03:00:00.000Z' });

  it('confirms all medicines of one time, and no later one, with one button', async () => {
    await renderCard([createDose(), createDose(ASPIRIN), laterDose]);

    await pressButton('I’ve taken them all');

    await screen.findByText('Recorded as taken');
    expect(fakeApi.listRequests(CONFIRM)).toMatchObject([
      { body: { doses: [MORNING_KEY, { ...MORNING_KEY, medicationId: 'medication-2' }] } },
    ]);
  });

  it('undoes the confirmation', async () => {
    await renderCard([createTakenDose({ isOwn: true })]);

    await pressButton('Undo, not taken yet');

    await screen.findByText('Undone');
    expect(fakeApi.listRequests('POST /elders/elder-1/doses/undo')).toMatchObject([
      { body: { doses: [MORNING_KEY] } },
    ]);
  });

  it('does not offer a later dose straight after a confirmation', async () => {
    await renderCard([createTakenDose({ isOwn: true }), laterDose]);

    expect(screen.queryByRole('button', { name: 'I’ve taken it' })).toBeNull();
  });

  it('does not ask for a dose that became overdue while offline', async () => {
    fakeApi.now = new Date('2027-01-11T15:00:00+07:00');

    await renderCard([createDose()], false);

    expect(screen.getByText('1 dose today isn’t recorded as taken')).toBeOnTheScreen();
  });

  it("does not report yesterday's stored doses as today's", async () => {
    fakeApi.now = new Date('2027-01-12T09:00:00+07:00');

    await renderCard([createTakenDose()], false);

    expect(screen.getByText('Connect to the internet to see today’s medicine')).toBeOnTheScreen();
  });

  it('disables the button while offline', async () => {
    await renderCard([createDose()], false);

    expect(screen.getByRole('button', { name: 'I’ve taken it' })).toBeDisabled();
  });

  it.each([
    [[createTakenDose()], 'You’ve taken all of today’s medicine'],
    [[createDose({ status: 'missed' })], '1 dose today isn’t recorded as taken'],
    [[], 'No doses today'],
  ])('sums up a day with no pending dose (%#)', async (doses, expectedText) => {
    await renderCard(doses);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('VisitDoseCheck', () => {
  function renderCheck() {
    return renderComponent(<VisitDoseCheck bookingId="booking-1" elderId="elder-1" />, {
      role: 'carer',
    });
  }

  it.each([
    ['Confirm taken', 'taken', 'Recorded as taken'],
    ['Mark missed', 'missed', 'Recorded as missed. The family has been told.'],
  ])('sends "%s" in one tap', async (label, outcome, expectedMessage) => {
    fakeApi.tables.doses = [createDose({ canMarkMissed: true })];
    await renderCheck();

    await pressButton(new RegExp(label));

    await screen.findByText(expectedMessage);
    expect(fakeApi.listRequests(CONFIRM)).toMatchObject([{ body: { outcome } }]);
  });

  it('says when no dose falls during the job', async () => {
    await renderCheck();

    expect(await screen.findByText('No doses fall during this job')).toBeOnTheScreen();
  });

  it('refetches when time alone changes a dose', async () => {
    const endpoint = 'GET /bookings/booking-1/doses';
    const refreshAt = new Date(fakeApi.now.getTime() + 3000).toISOString();
    const stopResponding = fakeApi.respond(endpoint, {
      doses: [],
      isCarerPresent: true,
      refreshAt,
    });
    await renderCheck();
    await waitFor(() => expect(fakeApi.listRequests(endpoint)).toHaveLength(1));

    stopResponding();
    fakeApi.tables.doses = [createDose()];

    expect(await screen.findByText('Metformin 500 mg')).toBeOnTheScreen();
  });
});
