import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getApiError, getErrorCode, setFieldErrors } from '../../../api/errors';
import {
  useSubmitReportMutation,
  type Job,
  type JobReports,
  type Readings,
} from '../../../api/generated';
import { useToast } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  draftSaved,
  draftSubmitted,
  type ReportFormValues,
} from '../../../store/reportDraftsSlice';
import { parseReading, READING_NAMES, toFormValues, toReportInput } from './reportValues';

interface ReportFormState {
  form: UseFormReturn<ReportFormValues>;
  hasDraft: boolean;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  /** The readings that the server asked the carer to confirm. */
  unusualNames: (keyof Readings)[];
  dismissUnusual: () => void;
  submitForm: (areReadingsConfirmed: boolean) => Promise<void>;
}

/** Restores the draft, saves each edit to it, and deletes it once the report is sent. */
export function useReportForm(
  job: Job,
  { elderId, content, canRecordHealth }: JobReports,
  onSubmitted: () => void,
): ReportFormState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const now = useServerNow();
  const bookingId = job.id;
  const draft = useAppSelector(state => state.reportDrafts.byBookingId[bookingId]);
  const form = useForm<ReportFormValues>({
    defaultValues: draft?.values ?? toFormValues(content, job),
  });
  const [submitReport, { isLoading, error }] = useSubmitReportMutation();
  const [unusualNames, setUnusualNames] = useState<(keyof Readings)[]>([]);

  const saveDraft = useEffectEvent((values: ReportFormValues) => {
    // The store freezes its state, and the form goes on mutating `values`.
    const savedDraft = { elderId, savedAt: now.getTime(), values: structuredClone(values) };
    dispatch(draftSaved({ bookingId, draft: savedDraft }));
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form],
  );

  async function sendValues(
    values: ReportFormValues,
    areReadingsConfirmed: boolean,
  ): Promise<void> {
    const invalidNames = READING_NAMES.filter(
      name => canRecordHealth && Number.isNaN(parseReading(values.readings[name])),
    );
    invalidNames.forEach((name, index) =>
      form.setError(
        `readings.${name}`,
        { message: t('report.form.notNumber') },
        { shouldFocus: index === 0 },
      ),
    );
    if (!values.mood || invalidNames.length > 0) {
      return;
    }

    const input = toReportInput(values, canRecordHealth);
    const reportInput = { ...input, mood: values.mood, areReadingsConfirmed };
    const result = await submitReport({ bookingId, reportInput });
    const fields = getApiError(result.error)?.fields;
    const isUnusual = getErrorCode(result.error) === 'reading_unusual';
    setUnusualNames(READING_NAMES.filter(name => isUnusual && fields?.[`readings.${name}`]));
    if (!result.error) {
      dispatch(draftSubmitted(bookingId));
      showSuccess(t('report.form.sent'));
      onSubmitted();
    } else if (!isUnusual) {
      setFieldErrors(result.error, form);
    }
  }

  return {
    form,
    hasDraft: draft !== undefined,
    isSubmitting: isLoading,
    error: getApiError(error)?.fields ? undefined : error,
    unusualNames,
    dismissUnusual() {
      setUnusualNames([]);
      setFieldErrors(error, form);
    },
    submitForm: areReadingsConfirmed =>
      form.handleSubmit(values => sendValues(values, areReadingsConfirmed))(),
  };
}
