import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SlipRejection, SlipRejectReason } from '../../../api/generated';
import { BottomSheet, Button, ChipGroup, ErrorNotice, FormTextField } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { createResolver } from '../../../utils/forms';
import { NOTE_MAX_CHARACTER_COUNT, noteSchema } from './noteSchema';

interface RejectSlipDialogProps {
  bookingReference: string;
  isLoading: boolean;
  error: unknown;
  onSubmit: (rejection: SlipRejection) => void;
  onClose: () => void;
}

const rejectionSchema = z.object({
  reason: z.custom<SlipRejectReason>(Boolean, 'reject_reason_missing'),
  note: noteSchema,
});

export function RejectSlipDialog({
  bookingReference,
  isLoading,
  error,
  onSubmit,
  onClose,
}: RejectSlipDialogProps): ReactElement {
  const { t } = useTranslation();
  const reasonOptions = useCodeOptions('slipRejectReason');
  const { control, handleSubmit } = useForm({
    resolver: createResolver(rejectionSchema),
    defaultValues: { reason: undefined, note: '' },
  });

  return (
    <BottomSheet
      isVisible
      title={t('staffPayments.slips.rejectTitle', { reference: bookingReference })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('staffPayments.slips.confirmRejection')}
            variant="danger"
            isLoading={isLoading}
            requiresConnection
            onPress={handleSubmit(rejection => onSubmit(rejection))}
          />
        </>
      }
    >
      <Controller
        control={control}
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
        control={control}
        name="note"
        label={t('staffPayments.note')}
        isOptional
        multiline
        maxCharacterCount={NOTE_MAX_CHARACTER_COUNT}
      />
    </BottomSheet>
  );
}
