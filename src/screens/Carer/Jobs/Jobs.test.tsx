import { fireEvent, screen } from '@testing-library/react-native';

import { createJob, createOffer } from '../../../../dev/fake-api/handlers/care';
import { fakeApi, pressButton, renderScreen, services } from '../../../../dev/testing';

const renderJobs = () => renderScreen('Jobs', { role: 'carer' });

it('says what to expect without jobs or offers', async () => {
  await renderJobs();

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

it('accepts an offer', async () => {
  fakeApi.tables.offers = [createOffer()];
  await renderJobs();

  await pressButton(/^Accept Home care/);

  expect(await screen.findByText('The job is yours')).toBeOnTheScreen();
  expect(fakeApi.listRequests('POST /offers/offer-1/accept')).toHaveLength(1);
});

it('says that another carer has taken the job', async () => {
  fakeApi.tables.offers = [createOffer()];
  fakeApi.fail('POST /offers/:offerId/accept', 409, { code: 'offer_taken' });
  await renderJobs();

  await pressButton(/^Accept Home care/);

  expect(await screen.findByText('Another carer has taken this job.')).toBeOnTheScreen();
});

it('declines an offer only after a confirmation', async () => {
  fakeApi.tables.offers = [createOffer()];
  await renderJobs();

  await pressButton(/^Decline Home care/);
  expect(fakeApi.listRequests('POST /offers/offer-1/decline')).toHaveLength(0);
  fireEvent.press(screen.getByLabelText('Decline'));

  expect(await screen.findByText('Offer declined')).toBeOnTheScreen();
});

it('accepts a request for a new time', async () => {
  const job = createJob();
  fakeApi.tables.jobs = [{ ...job, reschedule: { ...job, id: 'request-1', status: 'pending' } }];
  await renderJobs();

  await pressButton('Accept new time');

  expect(await screen.findByText('The job has moved to the new time')).toBeOnTheScreen();
  expect(fakeApi.listRequests('POST /jobs/booking-1/reschedules/request-1/accept')).toHaveLength(1);
});

it("shows a suspended carer staff's reason in place of the jobs", async () => {
  Object.assign(fakeApi.tables.carerAccount, { status: 'suspended', statusReason: 'No-show' });

  await renderJobs();

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
  expect(screen.queryByText('No jobs yet')).toBeNull();
});

it('lets a suspended carer call the staff', async () => {
  fakeApi.tables.carerAccount.status = 'suspended';
  await renderJobs();

  await pressButton('Call our staff');

  expect(services.linking.dialPhone).toHaveBeenCalledWith('02-000-0000');
});

it('disables both answers to an offer while offline, with one notice', async () => {
  fakeApi.tables.offers = [createOffer()];
  const { setOnline } = await renderJobs();
  await screen.findByText('New offers');

  setOnline(false);

  expect(screen.getAllByRole('button', { name: /^(Accept|Decline)/, disabled: true })).toHaveLength(
    2,
  );
  expect(screen.getAllByText('Connect to the internet to do this')).toHaveLength(1);
});
