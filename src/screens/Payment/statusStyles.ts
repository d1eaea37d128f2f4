import type { PaymentStatus, RefundStatus, SlipStatus } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

interface StatusStyle {
  icon: IconName;
  tone: Tone;
}

export const PAYMENT_STATUS_STYLES: Record<PaymentStatus, StatusStyle> = {
  awaiting: { icon: 'credit-card', tone: 'warning' },
  slip_uploaded: { icon: 'clock', tone: 'primary' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'alert-triangle', tone: 'danger' },
  cancelled: { icon: 'slash', tone: 'neutral' },
};

export const SLIP_STATUS_STYLES: Record<SlipStatus, StatusStyle> = {
  pending: PAYMENT_STATUS_STYLES.slip_uploaded,
  approved: PAYMENT_STATUS_STYLES.approved,
  rejected: PAYMENT_STATUS_STYLES.rejected,
  replaced: { icon: 'repeat', tone: 'neutral' },
  cancelled: PAYMENT_STATUS_STYLES.cancelled,
};

export const REFUND_STATUS_STYLES: Record<RefundStatus, StatusStyle> = {
  open: { icon: 'rotate-ccw', tone: 'warning' },
  refunded: { icon: 'rotate-ccw', tone: 'success' },
  declined: { icon: 'slash', tone: 'neutral' },
};
