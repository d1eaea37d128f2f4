import { fireEvent, screen } from '@testing-library/react-native';

import { createJob } from '../../../../dev/fake-api/handlers/care';
import { fakeApi, pressButton, renderScreen } from '../../../../dev/testing';

const TIME_OFF = 'POST /me/carer/time-off';

const renderWeek = () => renderScreen('Week', { role: 'carer' });

it('opens a job from the agenda', async () => {
  fakeApi.tables.jobs = [createJob()];
  fakeApi.tables.agendaDays = [
    { date: '2027-01-14', availability: 'working', jobs: [createJob()] },
  ];
  const { getCurrentRoute } = await renderWeek();

  await pressButton(/Malee Wongsa/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Job', params: { bookingId: 'booking-1' } });
});

it('saves the working weekdays', async () => {
  await renderWeek();
  await pressButton(/^Working days/);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));
  await pressButton('Save');

  await screen.findByText('Working days saved');
  expect(fakeApi.listRequests('PUT /me/carer/weekdays')[0]?.body).toEqual({ weekdays: [1, 2, 0] });
});

it('asks before changed weekdays are lost', async () => {
  await renderWeek();
  await pressButton(/^Working days/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }));

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('adds time off over an accepted job only after the warning', async () => {
  const removeFailure = fakeApi.fail(TIME_OFF, 409, {
    code: 'time_off_has_jobs',
    details: { jobCount: 1 },
  });
  await renderWeek();
  await pressButton('Add time off');
  await pressButton('Save');
  await screen.findByText(/Accepted jobs on these days: 1/);
  removeFailure();

  await pressButton('Add it and keep the jobs');

  await screen.findByText('Time off added');
  expect(fakeApi.listRequests(TIME_OFF).map(({ body }) => body)).toMatchObject([
    { areJobsAcknowledged: false },
    { areJobsAcknowledged: true },
  ]);
});
