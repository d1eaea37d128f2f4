import { fireEvent, screen } from '@testing-library/react-native';

import { createArrivedJob, createJob } from '../../../../dev/fake-api/handlers/care';
import { fakeApi, pressButton, renderScreen } from '../../../../dev/testing';
import type { Job } from '../../../api/generated';

const STEPS = 'POST /jobs/booking-1/steps';

function renderJob(job: Job, unresolvedCount = 0) {
  fakeApi.tables.jobs = [job];
  fakeApi.respond('GET /bookings/:bookingId/doses', { doses: [], unresolvedCount });
  return renderScreen('Job', { role: 'carer', params: { bookingId: job.id } });
}

it("shows the elder's allergy", async () => {
  await renderJob(createJob());

  expect(await screen.findByText(/^Allergic to/)).toBeOnTheScreen();
});

it('shows "No access" when the profile is refused', async () => {
  fakeApi.fail('GET /elders/:elderId/emergency-card', 403, { code: 'forbidden' });

  await renderJob(createJob());

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

it.each([
  ['deposit_not_approved', /once the family’s deposit is approved/],
  ['departure_too_early', /You can set off from Thu 14 Jan 05:00/],
] as const)('says why it cannot depart for %s', async (blocker, expectedReason) => {
  await renderJob(createJob({ nextStep: { step: 'departed', isSkippable: false, blocker } }));

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Next status/ })).toBeDisabled();
});

it('asks for the report before done', async () => {
  await renderJob(createArrivedJob());

  expect(await screen.findByRole('button', { name: 'Write the visit report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Next status/ })).toBeNull();
});

it('asks for the due doses before done', async () => {
  await renderJob(createArrivedJob({ hasReport: true }), 2);

  expect(await screen.findByText('Record 2 doses first')).toBeOnTheScreen();
});

it('retries the same step after a lost response, although the job has advanced', async () => {
  await renderJob(createJob());
  await pressButton('Next status: Carer set off');
  const reconnect = fakeApi.disconnect(STEPS);
  const nextStep = { step: 'arrived', isSkippable: false, blocker: null } as const;
  fakeApi.tables.jobs = [createJob({ currentStep: 'departed', nextStep })];
  await pressButton('Update status');
  await screen.findByText(/can’t reach Klaijai/);
  await screen.findByText('Now: Carer set off', { includeHiddenElements: true });
  reconnect();

  await pressButton('Update status');

  await screen.findByText('The family has been told');
  expect(fakeApi.listRequests(STEPS).map(({ body }) => body)).toMatchObject([
    { step: 'departed' },
    { step: 'departed' },
  ]);
});

it('records a step as not needed only with a reason', async () => {
  const nextStep = { step: 'medicine', isSkippable: true, blocker: null } as const;
  await renderJob(createArrivedJob({ nextStep }));
  await pressButton(/^Next status/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'This step wasn’t needed' }));

  await pressButton('Record as not needed');
  await screen.findByText('Please fill this in');
  fireEvent.changeText(screen.getByLabelText('Why wasn’t it needed?'), 'Admitted');
  await pressButton('Record as not needed');

  await screen.findByText('The family has been told');
  expect(fakeApi.listRequests(STEPS).map(({ body }) => body)).toEqual([
    { step: 'medicine', outcome: 'not_needed', note: 'Admitted' },
  ]);
});

it('withdraws with a reason and returns to the jobs', async () => {
  const { getCurrentRoute } = await renderJob(createJob());
  await pressButton('Withdraw from this job');

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Fever');
  await pressButton('Withdraw');

  await screen.findByText('You have withdrawn from the job');
  expect(fakeApi.listRequests('POST /jobs/booking-1/withdraw')[0]?.body).toEqual({
    reason: 'Fever',
  });
  expect(getCurrentRoute()?.name).toBe('Jobs');
});

it('reports an incident', async () => {
  await renderJob(createArrivedJob());
  await pressButton(/^Report an incident/);

  fireEvent.press(screen.getByRole('radio', { name: 'A fall' }));
  await pressButton('Alert the family and staff');

  await screen.findByText('The family and our staff have been alerted');
  expect(fakeApi.listRequests('POST /jobs/booking-1/incidents')[0]?.body).toMatchObject({
    kind: 'fall',
  });
});

it('keeps the reason to withdraw when its dialog is closed', async () => {
  await renderJob(createJob());
  await pressButton('Withdraw from this job');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Fever');

  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  await pressButton('Withdraw from this job');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Fever');
});

it('keeps the next step available when the doses cannot load', async () => {
  fakeApi.tables.jobs = [createJob()];
  fakeApi.disconnect('GET /bookings/:bookingId/doses');

  await renderScreen('Job', { role: 'carer', params: { bookingId: 'booking-1' } });

  await screen.findByText('We couldn’t load the doses');
  expect(screen.getByRole('button', { name: /^Next status/ })).toBeEnabled();
});
