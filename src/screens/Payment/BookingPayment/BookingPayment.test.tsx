import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg from 'react-native-svg';

import {
  createApprovedPayment,
  createBookingPayments,
  createPayment,
  createPaymentBooking,
  createRefund,
  createSlip,
} from '../../../../dev/fake-api/handlers/payment';
import { fakeApi, pressButton, renderScreen, services } from '../../../../dev/testing';

const ENDPOINT = 'GET /bookings/booking-1/payments';
const UNDER_REVIEW = createPayment({ status: 'slip_uploaded', slips: [createSlip()] });

const respondWith = overrides => fakeApi.respond(ENDPOINT, createBookingPayments(overrides));

function renderPayment(overrides = {}, options = {}) {
  respondWith(overrides);
  return renderScreen('Payment', { params: { bookingId: 'booking-1' }, ...options });
}

describe('a payment that is due', () => {
  it("shows the server's QR payload, the deadline and the breakdown", async () => {
    await renderPayment();

    expect(await screen.findByLabelText('PromptPay QR code for ฿450')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(createPayment().qrPayload);
    expect(screen.getByText(/^Pay by 08:41.* tomorrow$/)).toBeOnTheScreen();
    expect(screen.getByText('23 h 41 min')).toBeOnTheScreen();
    expect(screen.getByText('฿1,050')).toBeOnTheScreen();
  });

  it('can still be cancelled in a short window', async () => {
    const initialWindow = Dimensions.get('window');
    Dimensions.set({ window: { ...initialWindow, width: 320, height: 568, fontScale: 1 } });

    await renderPayment();

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
    act(() => Dimensions.set({ window: initialWindow }));
  });

  it('is in Thai for a Thai elder', async () => {
    await renderPayment({}, { role: 'elder', language: 'th' });

    expect(await screen.findByRole('heading', { name: 'ชำระเงินมัดจำ' })).toBeOnTheScreen();
  });

  it('copies the amount as bare digits', async () => {
    await renderPayment({ payments: [createPayment({ amount: 1050 })] });

    await pressButton('Copy amount');

    expect(await screen.findByText('Amount copied')).toBeOnTheScreen();
    expect(services.clipboard.copyText).toHaveBeenCalledWith('1050');
  });

  it('shares the QR as a PNG', async () => {
    await renderPayment();
    const qrCode = await screen.findByLabelText('PromptPay QR code for ฿450');
    qrCode.findByType(Svg).instance.toDataURL = callback => callback('UE5H');

    await pressButton('Save QR');

    expect(services.share.shareFile).toHaveBeenCalledWith({
      fileName: 'klaijai-K7M-4Q2-deposit.png',
      mimeType: 'image/png',
      content: 'UE5H',
      encoding: 'base64',
    });
  });

  it('asks the server again when the countdown ends', async () => {
    await renderPayment({ payments: [createPayment({ dueAt: fakeApi.now.toISOString() })] });

    await waitFor(() => expect(fakeApi.listRequests(ENDPOINT)).toHaveLength(2));
  });

  it('keeps an overdue balance payable', async () => {
    const balance = createPayment({ id: 'payment-2', part: 'balance', isOverdue: true });

    await renderPayment({ payments: [createApprovedPayment(), balance], canCancelBooking: false });

    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upload slip' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  });

  it('has no countdown while the booking waits for another carer', async () => {
    await renderPayment({ payments: [createPayment({ dueAt: null })] });

    expect(await screen.findByText('No deadline for now')).toBeOnTheScreen();
  });

  it("shows a rejection's reason and note, and allows a new slip", async () => {
    const slip = createSlip({
      status: 'rejected',
      rejectReason: 'wrong_amount',
      rejectNote: '<b>x</b>',
    });

    await renderPayment({ payments: [createPayment({ status: 'rejected', slips: [slip] })] });

    expect(await screen.findByText('Slip rejected: The amount is wrong')).toBeOnTheScreen();
    expect(screen.getByText('From our staff: “<b>x</b>”')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upload slip' })).toBeEnabled();
  });

  it('keeps the QR and disables the upload while offline', async () => {
    const { setOnline } = await renderPayment();
    await screen.findByText('PromptPay');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Upload slip' })).toBeDisabled();
    expect(screen.getByLabelText('PromptPay QR code for ฿450')).toBeOnTheScreen();
  });
});

describe('a slip under review', () => {
  it('replaces the QR at once when another relative sends it', async () => {
    const { emitChange } = await renderPayment();
    await screen.findByText('PromptPay');
    const slips = [createSlip({ uploadedBy: 'user-2', uploaderName: 'Ton' })];
    respondWith({ payments: [{ ...UNDER_REVIEW, slips }] });

    await emitChange(['Payments']);

    expect(await screen.findByText('Ton already sent a slip')).toBeOnTheScreen();
    expect(screen.queryByText('PromptPay')).toBeNull();
  });

  it('can be cancelled after a confirmation', async () => {
    await renderPayment({ payments: [UNDER_REVIEW] });
    await pressButton('Cancel payment');
    respondWith({});
    fakeApi.respond('POST /payments/payment-1/cancel', createBookingPayments());

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
    expect(await screen.findByText('PromptPay')).toBeOnTheScreen();
  });

  it('says why a cancellation was refused', async () => {
    await renderPayment({ payments: [UNDER_REVIEW] });
    fakeApi.fail('POST /payments/payment-1/cancel', 409, { code: 'payment_already_approved' });
    await pressButton('Cancel payment');

    await pressButton('Yes, cancel it');

    expect(await screen.findByText(/This is already paid/)).toBeOnTheScreen();
  });
});

describe('other states', () => {
  it('says that nothing is due before a match', async () => {
    await renderPayment({ payments: [] });

    expect(await screen.findByText('Nothing to pay yet')).toBeOnTheScreen();
  });

  it('does not call a balance of 0 paid', async () => {
    await renderPayment({ payments: [{ ...createApprovedPayment(), part: 'balance', amount: 0 }] });

    expect(await screen.findByText('Nothing more to pay')).toBeOnTheScreen();
  });

  it('leads from an approved deposit to its receipt', async () => {
    await renderPayment({ payments: [createApprovedPayment()] });
    await screen.findByText('Deposit received');

    await pressButton(/^Deposit/);

    expect(await screen.findByText('K7M-4Q2-D')).toBeOnTheScreen();
  });

  it.each([
    [createRefund(), 'Refund in progress'],
    [createRefund({ status: 'refunded', amount: 300, transferReference: 'TX42' }), 'TX42'],
    [createRefund({ status: 'declined', amount: 0, note: 'No transfer arrived' }), /No transfer/],
    [null, /There is nothing to pay/],
  ])("shows a cancelled booking's refund: %#", async (refund, expectedText) => {
    const booking = createPaymentBooking({ status: 'cancelled', cancelReason: 'family' });

    await renderPayment({ booking, payments: [createApprovedPayment()], refund });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a retry when the server is unreachable', async () => {
    fakeApi.disconnect(ENDPOINT);

    await renderScreen('Payment', { params: { bookingId: 'booking-1' } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
