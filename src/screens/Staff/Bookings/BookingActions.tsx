import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCancelStaffBookingMutation,
  useWriteOffBalanceMutation,
  type StaffBooking,
} from '../../../api/generated';
import { Button, Row } from '../../../components';
import { formatBaht } from '../../../utils/text';
import { ReasonDialog, useStaffNavigation } from '../components';
import { DirectDialog } from './DirectDialog';
import { EndJobForm } from './EndJobForm';

export function BookingActions({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStaffNavigation();
  const [cancelBooking] = useCancelStaffBookingMutation();
  const [writeOffBalance] = useWriteOffBalanceMutation();
  const [dialog, setDialog] = useState<'direct' | 'cancel' | 'end' | 'writeOff' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { id: bookingId, actions } = booking;

  return (
    <Row gap="sm" isWrapping>
      {actions.canDirect && (
        <Button
          label={t('staff.bookings.direct.open')}
          icon="send"
          size="compact"
          onPress={() => setDialog('direct')}
        />
      )}
      {actions.canEnd && (
        <Button
          label={t('staff.bookings.end.submit')}
          variant="dangerTinted"
          size="compact"
          onPress={() => setDialog('end')}
        />
      )}
      {actions.canWriteOff && (
        <Button
          label={t('staff.bookings.writeOff.submit')}
          variant="dangerTinted"
          size="compact"
          onPress={() => setDialog('writeOff')}
        />
      )}
      {actions.canCancel && (
        <Button
          label={t('staff.bookings.cancel.submit')}
          variant="dangerTinted"
          size="compact"
          onPress={() => setDialog('cancel')}
        />
      )}
      <Button
        label={t('staff.activity')}
        icon="list"
        variant="tinted"
        size="compact"
        onPress={() => navigation.push('AuditLog', { bookingId })}
      />

      {dialog === 'direct' && <DirectDialog booking={booking} onClose={closeDialog} />}
      {dialog === 'end' && <EndJobForm booking={booking} onClose={closeDialog} />}
      {dialog === 'writeOff' && (
        <ReasonDialog
          title={t('staff.bookings.writeOff.title', {
            amount: formatBaht(booking.balance),
            reference: booking.reference,
          })}
          message={t('staff.bookings.writeOff.message')}
          submitLabel={t('staff.bookings.writeOff.submit')}
          successMessage={t('staff.bookings.writeOff.done')}
          send={body => writeOffBalance({ bookingId, body })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'cancel' && (
        <ReasonDialog
          title={t('staff.bookings.cancel.title', { reference: booking.reference })}
          message={t(
            booking.cancellationOpensRefund
              ? 'staff.bookings.cancel.refundMessage'
              : 'staff.bookings.cancel.message',
          )}
          submitLabel={t('staff.bookings.cancel.submit')}
          successMessage={t('staff.bookings.cancel.done')}
          send={body => cancelBooking({ bookingId, body })}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}
