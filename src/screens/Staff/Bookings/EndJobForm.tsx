import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useEndJobMutation, type StaffBooking } from '../../../api/generated';
import { FormTextField, KeyValueRow, Stack, Text } from '../../../components';
import { createResolver } from '../../../utils/forms';
import { formatBaht } from '../../../utils/text';
import { FormDialog, useFormSubmit } from '../components';
import { integerTextSchema } from '../components/fieldSchemas';

const jobEndSchema = z.object({ reason: z.string().trim().min(1), balance: integerTextSchema });

interface EndJobFormProps {
  booking: StaffBooking;
  onClose: () => void;
}

/** Staff enter the balance that the family owes, from which the signed adjustment follows. */
export function EndJobForm({ booking, onClose }: EndJobFormProps): ReactElement {
  const { t } = useTranslation();
  const [endJob] = useEndJobMutation();
  const form = useForm({
    resolver: createResolver(jobEndSchema),
    defaultValues: { reason: '', balance: String(booking.balance) },
  });
  const calculateAdjustment = (balance: number): number =>
    booking.deposit + balance - booking.price;
  const typedBalance = integerTextSchema.safeParse(
    useWatch({ control: form.control, name: 'balance' }),
  ).data;
  const submit = useFormSubmit(form, {
    send: ({ reason, balance }) =>
      endJob({
        bookingId: booking.id,
        jobEnd: { reason, adjustment: calculateAdjustment(balance) },
      }),
    successMessage: t('staff.bookings.end.done'),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      {...submit}
      title={t('staff.bookings.end.title', { reference: booking.reference })}
      submitLabel={t('staff.bookings.end.submit')}
      isDestructive
      onClose={onClose}
    >
      <Text color="secondary">{t('staff.bookings.end.message')}</Text>
      <FormTextField control={form.control} name="reason" label={t('staff.reason')} multiline />
      <FormTextField
        control={form.control}
        name="balance"
        label={t('staff.bookings.end.balance')}
        inputMode="numeric"
      />
      <Stack gap="xs">
        <KeyValueRow label={t('staff.bookings.price')} value={formatBaht(booking.price)} />
        <KeyValueRow label={t('codes.paymentPart.deposit')} value={formatBaht(booking.deposit)} />
        <KeyValueRow
          label={t('staff.bookings.adjustment')}
          value={typedBalance === undefined ? '–' : formatBaht(calculateAdjustment(typedBalance))}
          isEmphasized
        />
      </Stack>
    </FormDialog>
  );
}
