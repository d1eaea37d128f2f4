import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi, renderStaffScreen, services } from '../../../../dev/testing';

const ENDPOINT = 'GET /staff-api/payments/export';

it.each([
  ['This month', { from: '2027-01-01', to: '2027-01-11' }],
  ['Last month', { from: '2026-12-01', to: '2026-12-31' }],
])('requests the dates of "%s"', async (name, expectedRange) => {
  fakeApi.respond(ENDPOINT, 'Date');
  await renderStaffScreen('PaymentExport');
  fireEvent.press(await screen.findByRole('radio', { name }));

  fireEvent.press(screen.getByRole('button', { name: 'Download CSV' }));

  await screen.findByText('File downloaded');
  expect(fakeApi.listRequests(ENDPOINT)).toMatchObject([{ query: expectedRange }]);
});

it('saves no file when the download fails', async () => {
  fakeApi.disconnect(ENDPOINT);
  await renderStaffScreen('PaymentExport');

  fireEvent.press(await screen.findByRole('button', { name: 'Download CSV' }));

  expect(await screen.findByText(/We can’t reach Klaijai/)).toBeOnTheScreen();
  expect(services.share.shareFile).not.toHaveBeenCalled();
});
