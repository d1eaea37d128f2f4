import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, Text } from '../../../components';
import { createResolver } from '../../../utils/forms';
import { FormDialog } from './FormDialog';
import { useFormSubmit } from './useFormSubmit';

const reasonSchema = z.object({ reason: z.string().trim().min(1) });

interface ReasonDialogProps {
  title: string;
  /** States the consequence, and who sees the reason. */
  message: string;
  fieldLabel?: string;
  submitLabel: string;
  isDestructive?: boolean;
  successMessage: string;
  send: (body: { reason: string }) => Promise<{ error?: unknown }>;
  onClose: () => void;
}

/** Confirms an action that needs a written reason. */
export function ReasonDialog({
  message,
  fieldLabel,
  successMessage,
  send,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: createResolver(reasonSchema), defaultValues: { reason: '' } });
  const submit = useFormSubmit(form, { send, successMessage, onSuccess: dialogProps.onClose });

  return (
    <FormDialog isDestructive {...dialogProps} {...submit}>
      <Text color="secondary">{message}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={fieldLabel ?? t('staff.reason')}
        multiline
      />
    </FormDialog>
  );
}
