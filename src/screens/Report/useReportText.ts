import { useTranslation } from 'react-i18next';

import type { NextAppointment, Readings, ReportSummary } from '../../api/generated';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';
import { formatDetails, joinDetails } from '../../utils/text';
import { formatValues, type Measure } from './measures';

interface ReportText {
  /** "Yesterday · By Kanya S.", on two lines at large text so that the name stays whole. */
  formatByline: (report: ReportSummary) => string;
  /** "128/82 mmHg" */
  formatMeasure: (measure: Measure, readings: Readings) => string;
  /** "09:30 · Cardiology", or an empty string when only the date is known. */
  formatAppointmentDetails: (appointment: NextAppointment) => string;
}

export function useReportText(): ReportText {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormat();
  const { isStacked } = useTheme();

  return {
    formatByline: ({ submittedAt, carerName }) =>
      formatDetails(
        [
          formatRelativeDay(submittedAt),
          t('report.by', { name: carerName || t('report.formerCarer') }),
        ],
        isStacked,
      ),
    formatMeasure: (measure, readings) =>
      `${formatValues(measure, readings)} ${t(`report.units.${measure.name}`)}`,
    formatAppointmentDetails: ({ time, department }) =>
      joinDetails(time && formatTime(time), department && t(`codes.department.${department}`)),
  };
}
