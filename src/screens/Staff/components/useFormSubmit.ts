import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { setFieldErrors } from '../../../api/errors';
import { useToast } from '../../../components';

interface FormSubmitOptions<Output> {
  send: (values: Output) => Promise<{ error?: unknown }>;
  successMessage: string;
  onSuccess: () => void;
}

interface FormSubmit {
  onSubmit: () => void;
  /** A failure that no field shows. */
  error: unknown;
  formState: { isDirty: boolean; isSubmitting: boolean };
}

/** Validates and sends `form`, and shows the server's errors beside their fields. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { send, successMessage, onSuccess }: FormSubmitOptions<Output>,
): FormSubmit {
  const toast = useToast();
  const [error, setError] = useState<unknown>();
  const { isDirty, isSubmitting } = form.formState;

  const onSubmit = form.handleSubmit(async values => {
    setError(undefined);
    const result = await send(values);
    if (!result.error) {
      toast.showSuccess(successMessage);
      onSuccess();
    } else if (!setFieldErrors(result.error, form)) {
      setError(result.error);
    }
  });
  return { onSubmit, error, formState: { isDirty, isSubmitting } };
}
