import { useTranslation } from 'react-i18next';

import type { Adherence, DoctorSummary } from '../../../api/generated';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { calculateAge } from '../../../utils/thaiTime';
import { useMedicationText } from '../components/useMedicationText';

interface SummaryText {
  personDetails: string;
  allergies: string;
  conditions: string;
  adherenceTitle: string;
  adherence: string;
  medications: { id: string; name: string; instructions: string[]; details: string[] }[];
  /** The whole summary as plain text, for the share sheet. */
  message: string;
}

/** The summary's wording, which the screen and the shared message have in common. */
export function useSummaryText(): (summary: DoctorSummary) => SummaryText {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeAmount, describeSchedule, describeDates } = useMedicationText();

  function describeAdherence({ takenCount, lateCount, missedCount, percent }: Adherence): string {
    if (percent === null) {
      return t('medication.summary.noAdherence');
    }
    const lines = [
      t('medication.summary.takenOf', { takenCount, dueCount: takenCount + missedCount }),
      joinDetails(
        lateCount > 0 && t('medication.summary.lateCount', { lateCount }),
        missedCount > 0 && t('medication.summary.missedCount', { missedCount }),
      ),
    ];
    return lines.filter(Boolean).join('\n');
  }

  function describeAllergies({ health }: DoctorSummary): string {
    if (!health) {
      return t('medication.summary.unknownAllergies');
    }
    return health.drugAllergies.length > 0
      ? t('medication.summary.allergies', { names: health.drugAllergies.join(', ') })
      : t('medication.summary.noAllergies');
  }

  return summary => {
    const { date, elderName, birthDate, health } = summary;
    const text = {
      personDetails: t('medication.summary.details', {
        age: calculateAge(birthDate, date),
        birthDate: formatDate(birthDate),
      }),
      allergies: describeAllergies(summary),
      conditions: [
        ...(health?.conditions.map(code => t(`codes.condition.${code}`)) ?? []),
        ...(health?.otherConditions ?? []),
      ].join(', '),
      adherenceTitle: t('medication.summary.adherence', { dayCount: summary.adherenceDayCount }),
      adherence: describeAdherence(summary.adherence),
      medications: summary.medications.map(({ medication, adherence }) => ({
        id: medication.id,
        name: medication.name,
        instructions: [describeAmount(medication), describeSchedule(medication)],
        details: [
          medication.notes,
          describeDates(medication),
          adherence.percent === null
            ? ''
            : t('medication.summary.recentRecord', {
                dayCount: summary.adherenceDayCount,
                record: describeAdherence(adherence),
              }),
        ].filter(Boolean),
      })),
    };
    const paragraphs = [
      [elderName, text.personDetails, t('medication.summary.asOf', { date: formatDate(date) })],
      [
        text.allergies,
        text.conditions && `${t('medication.summary.conditions')}: ${text.conditions}`,
      ],
      [t(`medication.summary.${text.medications.length > 0 ? 'medicines' : 'noMedicines'}`)],
      ...text.medications.map(({ name, instructions, details }, index) => [
        `${index + 1}. ${name}`,
        ...instructions,
        ...details,
      ]),
      [text.adherenceTitle, text.adherence],
      [t('medication.summary.source')],
    ];
    return {
      ...text,
      message: paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n'),
    };
  };
}
