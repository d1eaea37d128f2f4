export const paymentErrors = {
  payment_closed: 409,
  payment_already_approved: 409,
  payment_deadline_passed: 409,
  balance_not_overdue: 409,
  slip_replaced: 409,
  slip_withdrawn: 409,
  slip_already_decided: 409,
  refund_already_settled: 409,
  refund_amount_too_large: 400,
  date_range_reversed: 400,
} as const;
