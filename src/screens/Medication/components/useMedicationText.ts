import { useTranslation } from 'react-i18next';

import type { Dose, DoseLog, Medication } from '../../../api/generated';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { toThaiDate } from '../../../utils/thaiTime';

interface MedicationText {
  /** "1 tablet after food" */
  describeAmount: (medication: Pick<Medication, 'dose' | 'mealTiming'>) => string;
  /** "Every day · 08:00, 18:00" */
  describeSchedule: (medication: Pick<Medication, 'times' | 'weekdays'>) => string;
  /** The amount, and the schedule on a second line. */
  describeMedication: (medication: Medication) => string;
  /** "Since 4 Jan 2027 · Until 18 Jan 2027" */
  describeDates: (medication: Medication) => string;
  /** "08:00", or "Yesterday 23:00" for a dose outside `listDate`. */
  describeDoseTime: (dose: Dose, listDate?: string) => string;
  getAuthorName: (log: DoseLog) => string;
}

export function useMedicationText(): MedicationText {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateTime, weekdayNames } = useFormat();

  const describeAmount: MedicationText['describeAmount'] = ({ dose, mealTiming }) =>
    mealTiming ? `${dose} ${t(`medication.mealTiming.${mealTiming}`)}` : dose;

  const describeSchedule: MedicationText['describeSchedule'] = ({ times, weekdays }) =>
    joinDetails(
      weekdays.length === weekdayNames.length
        ? t('medication.schedule.everyDay')
        : weekdays.map(weekday => weekdayNames[weekday]).join(', '),
      // The last time carries the unit and the time zone label for the whole list.
      times.map((time, index) => (index < times.length - 1 ? time : formatTime(time))).join(', '),
    );

  return {
    describeAmount,
    describeSchedule,
    describeMedication: medication =>
      `${describeAmount(medication)}\n${describeSchedule(medication)}`,
    describeDates: ({ status, startDate, endDate }) =>
      joinDetails(
        status !== 'ended' &&
          t(`medication.schedule.${status === 'upcoming' ? 'starts' : 'since'}`, {
            date: formatDate(startDate),
          }),
        endDate &&
          t(`medication.schedule.${status === 'ended' ? 'ended' : 'until'}`, {
            date: formatDate(endDate),
          }),
      ),
    describeDoseTime: ({ scheduledAt }, listDate) =>
      listDate && toThaiDate(scheduledAt) !== listDate
        ? formatDateTime(scheduledAt)
        : formatTime(scheduledAt),
    getAuthorName: log => log.confirmedByName || t('medication.dose.formerUser'),
  };
}
