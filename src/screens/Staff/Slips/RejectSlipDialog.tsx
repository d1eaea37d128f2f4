import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SlipRejection, SlipRejectReason } from '../../../api/generated';
import { ChipGroup, FormTextField } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { createResolver } from '../../../utils/forms';
import { FormDialog, useFormSubmit } from '../components';
import { NOTE_MAX_CHARACTER_COUNT, noteSchema } from './noteSchema';

interface RejectSlipDialogProps {
  reference: string;
  send: (rejection: SlipRejection) => Promise<{ error?: unknown }>;
  onSuccess: () => void;
  onClose: () => void;
}

const rejectionSchema = z.object({
  reason: z.custom<SlipRejectReason>(Boolean, 'choice_required'),
  note: noteSchema,
});

export function RejectSlipDialog({
  reference,
  send,
  onSuccess,
  onClose,
}: RejectSlipDialogProps): ReactElement {
  const { t } = useTranslation();
  const reasonOptions = useCodeOptions('slipRejectReason');
  const form = useForm({
    resolver: createResolver(rejectionSchema),
    defaultValues: { reason: undefined, note: '' },
  });
  const successMessage = t('staffPayments.slips.rejected', { reference });
  const submit = useFormSubmit(form, { send, successMessage, onSuccess });

  return (
    <FormDialog
      isDestructive
      title={t('staffPayments.slips.rejectTitle', { reference })}
      submitLabel={t('staffPayments.slips.confirmRejection')}
      onClose={onClose}
      {...submit}
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChipGroup
            label={t('staffPayments.slips.reason')}
            options={reasonOptions}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('staffPayments.note')}
        isOptional
        multiline
        maxCharacterCount={NOTE_MAX_CHARACTER_COUNT}
      />
    </FormDialog>
  );
}
