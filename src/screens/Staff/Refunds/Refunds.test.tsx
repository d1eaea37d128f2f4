import { fireEvent, screen } from '@testing-library/react-native';

import { createRefundCase, createSlip } from '../../../../dev/fake-api/handlers/payment';
import { fakeApi, pressButton, renderStaffScreen } from '../../../../dev/testing';

const SETTLE_ENDPOINT = 'POST /staff-api/refunds/refund-1/settle';

function renderRefunds(refund = createRefundCase()) {
  fakeApi.respond('GET /staff-api/refunds', { items: [refund], nextCursor: null });
  fakeApi.respond('GET /staff-api/refunds/refund-1', refund);
  fakeApi.respond(SETTLE_ENDPOINT, {});
  return renderStaffScreen('Refunds');
}

async function recordRefund(amount) {
  await pressButton('Record a refund');
  fireEvent.changeText(screen.getByLabelText('Amount refunded (baht)'), amount);
  fireEvent.changeText(screen.getByLabelText('Transfer reference'), 'TX42');
  await pressButton('Record refund');
}

it.each(['1050', '1,050', '฿1,050.00', '๑๐๕๐'])('records %s as 1050 baht', async amount => {
  await renderRefunds();

  await recordRefund(amount);

  await screen.findByText('No refund to settle');
  expect(fakeApi.listRequests(SETTLE_ENDPOINT)).toMatchObject([
    { body: { status: 'refunded', amount: 1050, transferReference: 'TX42' } },
  ]);
});

it.each([
  ['10,50', 'Enter whole baht, such as 450'],
  ['450.50', 'Enter whole baht, such as 450'],
  ['1051', 'This is more than the family paid'],
])('refuses the amount %s', async (amount, expectedMessage) => {
  await renderRefunds();

  await recordRefund(amount);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('requires a note to decline', async () => {
  await renderRefunds();
  await pressButton('Decline with a reason');

  await pressButton('Decline refund');

  expect(await screen.findByText('Please fill this in')).toBeOnTheScreen();
});

it('warns that a slip was never approved', async () => {
  await renderRefunds(createRefundCase({ slip: createSlip({ status: 'cancelled' }) }));

  expect(await screen.findByText(/This slip was never approved/)).toBeOnTheScreen();
});

it('says when a colleague settled the case first', async () => {
  await renderRefunds();
  fakeApi.fail(SETTLE_ENDPOINT, 409, { code: 'refund_already_settled' });

  await recordRefund('450');

  expect(await screen.findByText(/This case is already settled/)).toBeOnTheScreen();
});
