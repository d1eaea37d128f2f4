import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { setFieldErrors } from '../../../api/errors';
import { useRecordStepMutation, type NextStep } from '../../../api/generated';
import {
  BottomSheet,
  Button,
  Checkbox,
  ErrorNotice,
  FormTextField,
  Text,
  useToast,
} from '../../../components';
import { createResolver } from '../../../utils/forms';
import { MAX_NOTE_CHARACTERS } from '../limits';

const stepFormSchema = z
  .object({ isNotNeeded: z.boolean(), note: z.string().trim() })
  .refine(({ isNotNeeded, note }) => !isNotNeeded || note !== '', {
    path: ['note'],
    error: 'required',
  });

interface StepSheetProps {
  bookingId: string;
  /** The step as it was when the sheet opened, so that a retry never records the following one. */
  nextStep: NextStep;
  onClose: () => void;
}

export function StepSheet({ bookingId, nextStep, onClose }: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [recordStep, { isLoading, error }] = useRecordStepMutation();
  const form = useForm({
    resolver: createResolver(stepFormSchema),
    defaultValues: { isNotNeeded: false, note: '' },
  });
  const isNotNeeded = useWatch({ control: form.control, name: 'isNotNeeded' });
  const { step, isSkippable } = nextStep;

  const submitStep = form.handleSubmit(async ({ note }) => {
    const outcome = isNotNeeded ? 'not_needed' : 'done';
    const result = await recordStep({
      bookingId,
      newStep: { step, outcome, note: note || undefined },
    });
    if (result.error) {
      setFieldErrors(result.error, form);
      return;
    }
    showSuccess(t('carer.step.recorded'));
    onClose();
  });

  return (
    <BottomSheet
      isVisible
      title={t(`codes.step.${step}`)}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t(isNotNeeded ? 'carer.step.confirmNotNeeded' : 'carer.step.confirm')}
            icon="check"
            requiresConnection
            isLoading={isLoading}
            onPress={submitStep}
          />
        </>
      }
    >
      <Text color="secondary">
        {t(step === 'done' ? 'carer.step.doneHint' : 'carer.step.sendHint')}
      </Text>
      {isSkippable && (
        <Controller
          control={form.control}
          name="isNotNeeded"
          render={({ field }) => (
            <Checkbox
              label={t('carer.step.notNeeded')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t(isNotNeeded ? 'carer.step.reason' : 'carer.step.note')}
        hint={isNotNeeded ? t('carer.step.reasonHint') : undefined}
        isOptional={!isNotNeeded}
        multiline
        maxCharacterCount={MAX_NOTE_CHARACTERS}
      />
    </BottomSheet>
  );
}
