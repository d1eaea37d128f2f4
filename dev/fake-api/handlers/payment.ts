import type {
  BookingPayments,
  Payment,
  PaymentBooking,
  RefundCase,
  RefundSummary,
  Slip,
  SlipReview,
} from '../../../src/api/generated';

export function createPaymentBooking(overrides: Partial<PaymentBooking> = {}): PaymentBooking {
  return {
    id: 'booking-1',
    reference: 'K7M-4Q2',
    status: 'awaiting_deposit',
    cancelReason: null,
    service: 'home_care',
    slot: 'full_day',
    startsAt: '2027-01-14T01:00:00.000Z',
    elderId: 'elder-1',
    elderName: 'Malee Wongsa',
    price: 1500,
    deposit: 450,
    adjustment: 0,
    ...overrides,
  };
}

export function createSlip(overrides: Partial<Slip> = {}): Slip {
  return {
    id: 'slip-1',
    fileId: 'file-1',
    status: 'pending',
    bankCode: '014',
    transactionReference: '20270111ABCD12',
    rejectReason: null,
    rejectNote: null,
    uploadedBy: 'user-1',
    uploaderName: 'Ploy',
    uploadedAt: '2027-01-11T01:30:00.000Z',
    decidedAt: null,
    ...overrides,
  };
}

export function createPayment(overrides: Partial<Payment> = {}): Payment {
  return {
    id: 'payment-1',
    part: 'deposit',
    amount: 450,
    status: 'awaiting',
    dueAt: '2027-01-12T01:41:30.000Z',
    isOverdue: false,
    approvedAt: null,
    qrPayload:
      '00020101021229370016A0000006770101110113006681234567853037645802TH5406450.006304A49F',
    receiptNumber: null,
    canUploadSlip: true,
    canCancel: true,
    slips: [],
    ...overrides,
  };
}

export function createApprovedPayment(overrides: Partial<Payment> = {}): Payment {
  return createPayment({
    status: 'approved',
    dueAt: null,
    approvedAt: '2027-01-11T01:45:00.000Z',
    qrPayload: null,
    receiptNumber: 'K7M-4Q2-D',
    canUploadSlip: false,
    canCancel: false,
    slips: [createSlip({ status: 'approved' })],
    ...overrides,
  });
}

export function createBookingPayments(overrides: Partial<BookingPayments> = {}): BookingPayments {
  return {
    booking: createPaymentBooking(),
    balance: 1050,
    payeeName: 'Klaijai Co., Ltd.',
    supportPhone: '020000000',
    payments: [createPayment()],
    refund: null,
    canCancelBooking: true,
    ...overrides,
  };
}

export function createRefund(overrides: Partial<RefundSummary> = {}): RefundSummary {
  return {
    id: 'refund-1',
    status: 'open',
    amount: null,
    transferReference: null,
    note: null,
    createdAt: '2027-01-11T01:50:00.000Z',
    settledAt: null,
    ...overrides,
  };
}

export function createRefundCase(overrides: Partial<RefundCase> = {}): RefundCase {
  return {
    ...createRefund(),
    booking: createPaymentBooking({ status: 'cancelled', cancelReason: 'family' }),
    slip: createSlip({ status: 'approved' }),
    payerPhone: '+66812345678',
    depositAmount: 1050,
    maxAmount: 1050,
    settlerName: null,
    ...overrides,
  };
}

export function createSlipReview(overrides: Partial<SlipReview> = {}): SlipReview {
  return {
    slip: createSlip(),
    part: 'deposit',
    amount: 450,
    booking: createPaymentBooking(),
    payeeName: 'Klaijai Co., Ltd.',
    deciderName: null,
    replacementSlipId: null,
    reuses: [],
    ...overrides,
  };
}
