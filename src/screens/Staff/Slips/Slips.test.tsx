import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  createPaymentBooking,
  createSlip,
  createSlipReview,
} from '../../../../dev/fake-api/handlers/payment';
import { fakeApi, renderStaffScreen, services } from '../../../../dev/testing';

const SECOND_REVIEW = createSlipReview({
  slip: createSlip({ id: 'slip-2', transactionReference: 'SECOND' }),
  booking: createPaymentBooking({ reference: 'B2X-9TD' }),
});

const pressKey = code => act(() => services.keyboard.pressKey(code));
const getButton = name => screen.getByRole('button', { name });
const listApprovals = id => fakeApi.listRequests(`POST /staff-api/slips/${id}/approve`);

function respondWith(reviews) {
  const items = reviews.map(review => ({ ...review, id: review.slip.id }));
  fakeApi.respond('GET /staff-api/slips', { items, nextCursor: null });
  reviews.forEach(review => fakeApi.respond(`GET /staff-api/slips/${review.slip.id}`, review));
}

async function renderSlips(firstReview = createSlipReview()) {
  respondWith([firstReview, SECOND_REVIEW]);
  fakeApi.respond('POST /staff-api/slips/:slipId/:decision', {});
  const view = await renderStaffScreen('Slips');
  await screen.findByText('Expected amount');
  return view;
}

const loadImage = () =>
  act(() => screen.UNSAFE_getByType(Image).props.onLoad({ source: { width: 900, height: 1600 } }));

async function viewSlip() {
  loadImage();
  await waitFor(() => expect(getButton('Approve')).toBeEnabled());
}

it('opens the first slip with its bank reference', async () => {
  await renderSlips();

  expect(screen.getByText('Bank 014 · ref 20270111ABCD12')).toBeOnTheScreen();
  expect(screen.getByText('Not used on another payment')).toBeOnTheScreen();
});

it('approves with A and opens the next slip', async () => {
  await renderSlips();
  await viewSlip();

  pressKey('KeyA');

  expect(await screen.findByText('Bank 014 · ref SECOND')).toBeOnTheScreen();
  expect(listApprovals('slip-1')).toHaveLength(1);
});

it('disables rejection while offline', async () => {
  const { setOnline } = await renderSlips();

  await setOnline(false);

  expect(getButton('Reject with a reason')).toBeDisabled();
});

it('ignores A until the image has been on screen', async () => {
  await renderSlips();

  pressKey('KeyA');
  loadImage();
  pressKey('KeyA');

  await waitFor(() => expect(getButton('Approve')).toBeEnabled());
  expect(listApprovals('slip-1')).toEqual([]);
});

it('keeps the open slip when a more urgent one arrives', async () => {
  const { emitChange } = await renderSlips();
  const booking = createPaymentBooking({ reference: 'NEW-001' });
  respondWith([
    createSlipReview({ slip: createSlip({ id: 'slip-0' }), booking }),
    createSlipReview(),
  ]);

  await emitChange(['Payments']);

  await screen.findByText('NEW-001');
  expect(getButton('Open booking K7M-4Q2')).toBeOnTheScreen();
});

it('asks before approving a reused slip', async () => {
  const reuse = {
    slipId: 'slip-9',
    slipStatus: 'approved',
    matchedBy: 'reference',
    bookingReference: 'W8P-6JA',
    part: 'deposit',
    amount: 900,
  };
  await renderSlips(createSlipReview({ reuses: [reuse] }));
  expect(screen.getByText('W8P-6JA · Deposit · ฿900 · Approved')).toBeOnTheScreen();
  await viewSlip();

  pressKey('KeyA');

  expect(screen.getByText('Approve a reused slip?')).toBeOnTheScreen();
  expect(listApprovals('slip-1')).toEqual([]);
});

it('rejects with a reason and a note', async () => {
  await renderSlips();
  pressKey('KeyR');
  fireEvent.press(screen.getByRole('radio', { name: 'The amount is wrong' }));
  fireEvent.changeText(screen.getByLabelText('Note to the family'), 'We received 400');

  fireEvent.press(getButton('Reject slip'));

  await screen.findByText('Rejected K7M-4Q2');
  expect(fakeApi.listRequests('POST /staff-api/slips/slip-1/reject')).toMatchObject([
    { body: { reason: 'wrong_amount', note: 'We received 400' } },
  ]);
});

it('requires a reason to reject', async () => {
  await renderSlips();
  pressKey('KeyR');

  fireEvent.press(getButton('Reject slip'));

  expect(await screen.findByText('Please choose one')).toBeOnTheScreen();
});

it('names the colleague who decided first', async () => {
  await renderSlips();
  await viewSlip();
  fakeApi.fail('POST /staff-api/slips/slip-1/approve', 409, { code: 'slip_already_decided' });
  respondWith([
    createSlipReview({ slip: createSlip({ status: 'rejected' }), deciderName: 'Orathai' }),
  ]);

  pressKey('KeyA');

  expect(await screen.findByText('Orathai already rejected this slip')).toBeOnTheScreen();
});

it('leads from a replaced slip to the new one', async () => {
  const slip = createSlip({ status: 'replaced' });
  await renderSlips(createSlipReview({ slip, replacementSlipId: 'slip-2' }));

  fireEvent.press(getButton('Open the new slip'));

  expect(await screen.findByText('Bank 014 · ref SECOND')).toBeOnTheScreen();
});

it('says when the queue is empty', async () => {
  respondWith([]);

  await renderStaffScreen('Slips');

  expect(await screen.findByText('All slips are checked')).toBeOnTheScreen();
});
