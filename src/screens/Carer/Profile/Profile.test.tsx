import { fireEvent, screen } from '@testing-library/react-native';

import { createJob } from '../../../../dev/fake-api/handlers/care';
import { fakeApi, renderScreen } from '../../../../dev/testing';

it("opens a month with only that month's completed jobs", async () => {
  const month = { month: '2027-01', jobCount: 1, totalAmount: 1500 };
  const jobs = [createJob({ status: 'awaiting_balance' }), createJob({ id: 'b-2', price: 600 })];
  fakeApi.respond('GET /me/carer/months', { items: [month] });
  fakeApi.tables.agendaDays = [{ date: '2027-01-14', availability: 'working', jobs }];
  await renderScreen('Profile', { role: 'carer' });

  fireEvent.press(await screen.findByRole('button', { name: /^January 2027/ }));

  expect(await screen.findByText('Home care · Malee Wongsa')).toBeOnTheScreen();
  expect(screen.queryByText('฿600')).toBeNull();
});
