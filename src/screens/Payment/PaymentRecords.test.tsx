import { fireEvent, screen } from '@testing-library/react-native';

import {
  createApprovedPayment,
  createBookingPayments,
  createPayment,
  createPaymentBooking,
  createRefund,
} from '../../../dev/fake-api/handlers/payment';
import { fakeApi, renderScreen, services } from '../../../dev/testing';

function createHistoryItem(payment, overrides = {}) {
  const createdAt = '2027-01-10T02:00:00.000Z';
  return { ...payment, createdAt, booking: createPaymentBooking(), refund: null, ...overrides };
}

function renderHistory(items) {
  fakeApi.respond('GET /payments', { items, nextCursor: null });
  return renderScreen('PaymentHistory');
}

function renderReceipt(payment, options = {}) {
  fakeApi.respond(
    'GET /bookings/booking-1/payments',
    createBookingPayments({ payments: [payment] }),
  );
  return renderScreen('Receipt', {
    params: { bookingId: 'booking-1', paymentId: payment.id },
    ...options,
  });
}

describe('payment history', () => {
  it('says what to do when it is empty', async () => {
    await renderHistory([]);

    expect(await screen.findByRole('button', { name: 'Book care' })).toBeOnTheScreen();
  });

  it('has one heading for each month', async () => {
    await renderHistory([
      createHistoryItem(createPayment({ id: 'a' })),
      createHistoryItem(createPayment({ id: 'b' })),
      createHistoryItem(createPayment({ id: 'c' }), { createdAt: '2026-12-20T02:00:00.000Z' }),
    ]);

    const headings = await screen.findAllByRole('heading', { name: /202\d/ });

    expect(headings.map(heading => heading.props.children)).toEqual([
      'January 2027',
      'December 2026',
    ]);
  });

  it("shows a refund in place of the payment's status", async () => {
    const refund = createRefund({ status: 'refunded', amount: 300 });

    await renderHistory([createHistoryItem(createApprovedPayment(), { refund })]);

    expect(await screen.findByText('Refunded · ฿300')).toBeOnTheScreen();
  });

  it.each([
    ['Receipt', createApprovedPayment()],
    ['Payment', createPayment()],
  ])('opens the %s screen', async (expectedName, payment) => {
    const { getCurrentRoute } = await renderHistory([createHistoryItem(payment)]);

    fireEvent.press(await screen.findByRole('button', { name: /Deposit/ }));

    expect(getCurrentRoute()?.name).toBe(expectedName);
  });
});

describe('a receipt', () => {
  it('is shared with its amount, number and bank reference', async () => {
    await renderReceipt(createApprovedPayment());

    fireEvent.press(await screen.findByRole('button', { name: 'Share receipt' }));

    expect(services.share.shareText.mock.calls[0][0].split('\n')).toEqual(
      expect.arrayContaining([
        'Deposit: ฿450',
        'Receipt no.: K7M-4Q2-D',
        'Bank reference: 20270111ABCD12',
      ]),
    );
  });

  it('has Buddhist years in Thai', async () => {
    await renderReceipt(createApprovedPayment(), { language: 'th' });

    expect(await screen.findByText('14 ม.ค. 2570')).toBeOnTheScreen();
  });

  it('does not exist for an unapproved payment', async () => {
    await renderReceipt(createPayment());

    expect(await screen.findByText('No receipt yet')).toBeOnTheScreen();
  });
});
