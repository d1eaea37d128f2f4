import type { Job, Readings, ReportContent, ReportInput } from '../../../api/generated';
import type { ReportFormValues } from '../../../store/reportDraftsSlice';
import { normalizeDigits } from '../../../utils/text';

export const READING_NAMES = ['systolic', 'diastolic', 'pulse', 'temperature', 'glucose'] as const;

/** Reads Thai digits and a decimal comma. Returns undefined for empty text and NaN for other text. */
export function parseReading(text: string): number | undefined {
  const digits = normalizeDigits(text).trim().replace(',', '.');
  if (digits === '') {
    return undefined;
  }
  return /^\d{1,4}(\.\d{0,2})?$/.test(digits) ? Number(digits) : NaN;
}

export function toFormValues(content: ReportContent | null, job: Job): ReportFormValues {
  const formatReading = (name: keyof Readings): string => String(content?.readings[name] ?? '');
  return {
    mood: content?.mood ?? null,
    meals: content?.meals ?? null,
    help: content?.help ?? [],
    readings: {
      systolic: formatReading('systolic'),
      diastolic: formatReading('diastolic'),
      pulse: formatReading('pulse'),
      temperature: formatReading('temperature'),
      glucose: formatReading('glucose'),
    },
    note: content?.note ?? '',
    doctorInstructions: content?.doctorInstructions ?? '',
    nextAppointment: content?.nextAppointment ?? {
      date: null,
      time: null,
      department: job.department,
    },
  };
}

/** Leaves out the health data that the form hides when `canRecordHealth` is false. */
export function toReportInput(
  values: ReportFormValues,
  canRecordHealth: boolean,
): Omit<ReportInput, 'mood'> {
  const { meals, help, note, doctorInstructions, nextAppointment } = values;
  const { date } = nextAppointment;
  const readings = Object.fromEntries(
    READING_NAMES.map(name => [name, parseReading(values.readings[name])]),
  );
  return {
    meals,
    help,
    note,
    nextAppointment: date ? { ...nextAppointment, date } : null,
    ...(canRecordHealth && { readings, doctorInstructions }),
  };
}
