import { screen, waitFor } from '@testing-library/react-native';

import { createElder } from '../../../dev/fake-api/handlers/family';
import { fakeApi, pressButton, renderScreen, services } from '../../../dev/testing';

beforeEach(() => {
  fakeApi.tables.elders = [createElder()];
});

it('shares the export as a dated JSON file', async () => {
  const dataExport = { exportedAt: '2027-01-11T02:00:00.000Z', account: {}, elders: [] };
  fakeApi.respond('POST /me/export', dataExport);
  await renderScreen('Privacy');

  await pressButton(/Export my data/);
  await pressButton('Create the file');

  await waitFor(() => expect(screen.queryByText('Create the file')).toBeNull());
  const [file] = services.share.shareFile.mock.lastCall;
  expect(file.fileName).toBe('klaijai-2027-01-11.json');
  expect(JSON.parse(file.content)).toEqual(dataExport);
});

it('withdraws consent after a confirmation', async () => {
  fakeApi.respond('DELETE /elders/elder-1/consent', {});
  await renderScreen('Privacy');

  await pressButton(/Withdraw consent/);
  await pressButton('Withdraw and erase');

  expect(await screen.findByText('Health profile erased')).toBeOnTheScreen();
});

function renderViews(overrides) {
  const view = {
    id: 1,
    viewerName: 'Kanya',
    viewerRole: 'carer',
    viewCount: 2,
    visitDate: null,
    lastViewedAt: fakeApi.now,
    ...overrides,
  };
  fakeApi.respond('GET /elders/elder-1/views', { items: [view], nextCursor: null });
  return renderScreen('ProfileViews', { params: { elderId: 'elder-1' } });
}

it('lists a viewer whose account was deleted', async () => {
  await renderViews({ viewerName: '' });

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});

it('names the visit for which a carer viewed the profile', async () => {
  await renderViews({ visitDate: '2027-01-14' });

  expect(await screen.findByText(/For the visit on Thu 14 Jan/)).toBeOnTheScreen();
});

it('shows the notice in Thai', async () => {
  await renderScreen('PrivacyNotice', { language: 'th' });

  expect(await screen.findByText('สิทธิของคุณ')).toBeOnTheScreen();
});

it('signs out after the account is deleted', async () => {
  fakeApi.respond('DELETE /me', {});
  const { store } = await renderScreen('DeleteAccount');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Your account was deleted');
  expect(store.getState().session.token).toBeNull();
});

it('names the elder whose job blocks the deletion', async () => {
  const details = { elderName: 'Malee Wongsa' };
  fakeApi.fail('DELETE /me', 409, { code: 'account_has_active_job', details });
  await renderScreen('DeleteAccount');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/^Malee Wongsa has a booking/)).toBeOnTheScreen();
});
