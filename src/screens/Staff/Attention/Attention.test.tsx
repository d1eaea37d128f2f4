import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi, renderStaffScreen } from '../../../../dev/testing';

function createItem(overrides) {
  return {
    id: 'item-1',
    kind: 'unmatched',
    urgency: 'today',
    at: '2027-01-11T07:00:20.000Z',
    amount: null,
    booking: { id: 'booking-1', reference: 'K7M-4Q2', service: 'home_care' },
    elderName: 'Malee Wongsa',
    carerName: null,
    ...overrides,
  };
}

it.each([
  [{ kind: 'unmatched' }, 'Find a carer', { name: 'Bookings', params: { bookingId: 'booking-1' } }],
  [{ kind: 'slip' }, 'Review the slip', { name: 'Slips', params: { slipId: 'item-1' } }],
  [
    { kind: 'license', booking: null },
    'Update licence',
    { name: 'Carers', params: { carerId: 'item-1' } },
  ],
])('leads from %j to its action', async (overrides, label, expectedRoute) => {
  fakeApi.tables.attentionItems = [createItem(overrides)];
  const { getCurrentRoute } = await renderStaffScreen('Attention');

  fireEvent.press(await screen.findByText(label));

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it('says how soon a job starts', async () => {
  fakeApi.tables.attentionItems = [createItem({ at: '2027-01-11T07:30:50.000Z' })];

  await renderStaffScreen('Attention');

  expect(await screen.findByText('Starts in 5 h 30 min')).toBeOnTheScreen();
});

it('updates the list and the sidebar when the server announces a change', async () => {
  const { emitChange } = await renderStaffScreen('Attention');
  await screen.findByText('All clear');
  fakeApi.tables.attentionItems = [createItem({})];
  fakeApi.tables.queueCounts.attention = 1;

  await emitChange(['Attention']);

  expect(await screen.findByText('No carer yet')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Needs attention, 1 waiting' }),
  ).toBeOnTheScreen();
});

it('offers a retry when the server is unreachable', async () => {
  fakeApi.disconnect('GET /staff-api/attention');

  await renderStaffScreen('Attention');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
