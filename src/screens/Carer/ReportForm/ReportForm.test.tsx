import { cleanup, fireEvent, screen } from '@testing-library/react-native';

import { createArrivedJob } from '../../../../dev/fake-api/handlers/care';
import { fakeApi, openStore, pressButton, renderScreen } from '../../../../dev/testing';
import { dropElderReads, dropExpiredReads } from '../../../store/readCacheThunks';
import { draftSaved } from '../../../store/reportDraftsSlice';
import { signedOut } from '../../../store/sessionSlice';
import { parseReading, toFormValues } from './reportValues';

const REPORT = 'PUT /jobs/booking-1/report';

function renderForm() {
  fakeApi.tables.jobs = [createArrivedJob()];
  return renderScreen('VisitReport', { role: 'carer', params: { bookingId: 'booking-1' } });
}

async function renderCalmForm() {
  const rendering = await renderForm();
  fireEvent.press(await screen.findByRole('radio', { name: 'Calm' }));
  return rendering;
}

it.each([
  ['๓๖.๖', 36.6],
  [' 36,6 ', 36.6],
  ['', undefined],
  ['120/80', NaN],
  ['1,000', NaN],
])('reads the reading "%s" as %s', (text, expectedValue) => {
  expect(parseReading(text)).toBe(expectedValue);
});

it('sends a report with only a mood, and deletes its draft', async () => {
  const { store } = await renderCalmForm();

  await pressButton('Send to the family');

  await screen.findByText('The family has your report');
  expect(fakeApi.listRequests(REPORT)[0]?.body).toMatchObject({ mood: 'calm', readings: {} });
  expect(store.getState().reportDrafts.byBookingId).toEqual({});
});

it('shows an impossible reading beside its field', async () => {
  const code = 'reading_impossible';
  fakeApi.fail(REPORT, 422, { code, fields: { 'readings.pulse': code } });
  await renderCalmForm();
  fireEvent.changeText(screen.getByLabelText('Pulse'), '720');

  await pressButton('Send to the family');

  expect(await screen.findByText(/This can’t be right/)).toBeOnTheScreen();
});

it('sends an unusual reading again once it is confirmed', async () => {
  const code = 'reading_unusual';
  const removeFailure = fakeApi.fail(REPORT, 422, { code, fields: { 'readings.pulse': code } });
  await renderCalmForm();
  fireEvent.changeText(screen.getByLabelText('Pulse'), '172');
  await pressButton('Send to the family');
  await screen.findByText('Are these readings right?');
  removeFailure();

  await pressButton('Yes, send the report');

  await screen.findByText('The family has your report');
  expect(fakeApi.listRequests(REPORT)[1]?.body).toMatchObject({
    readings: { pulse: 172 },
    areReadingsConfirmed: true,
  });
});

it('leaves out the readings without consent', async () => {
  fakeApi.tables.jobReports.canRecordHealth = false;

  await renderCalmForm();

  expect(screen.queryByLabelText('Pulse')).toBeNull();
});

it('restores the draft after a restart', async () => {
  const { persistor } = await renderCalmForm();
  fireEvent.changeText(screen.getByLabelText('Pulse'), '70');
  cleanup();
  await persistor.flush();

  await renderForm();

  expect(await screen.findByRole('radio', { name: 'Calm' })).toBeChecked();
  expect(screen.getByLabelText('Pulse')).toHaveDisplayValue('70');
});

it.each([
  ['access to the elder ends', dropElderReads('elder-1')],
  ['it is over a day old', dropExpiredReads(new Date('2027-01-12T03:00:00Z'))],
  ['the carer signs out', signedOut()],
])('deletes the draft when %s', async (_description, action) => {
  const { store } = await openStore();
  const values = toFormValues(null, createArrivedJob());
  const draft = { elderId: 'elder-1', savedAt: fakeApi.now.getTime(), values };
  store.dispatch(draftSaved({ bookingId: 'booking-1', draft }));

  store.dispatch(action);

  expect(store.getState().reportDrafts.byBookingId).toEqual({});
});
