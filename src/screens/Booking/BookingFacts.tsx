import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Department, SpokenLanguage, Trait } from '../../api/generated';
import { Card, KeyValueRow, Stack } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useBookingText } from './useBookingText';
import type { HospitalNames } from './useBookingText';

interface BookingFactsProps {
  elderName: string;
  facts: {
    date: string;
    startsAt: string;
    endsAt: string;
    appointmentTime?: string | null;
    hospital?: HospitalNames | null;
    department?: Department | null;
    traits: Trait[];
    languages: SpokenLanguage[];
  };
  /** Further `KeyValueRow`s. */
  children?: ReactNode;
}

export function BookingFacts({ elderName, facts, children }: BookingFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatTime, formatTimeRange } = useFormat();
  const { getHospitalName } = useBookingText();
  const { date, startsAt, endsAt, appointmentTime, hospital, department, traits, languages } =
    facts;

  return (
    <Card title={t('booking.facts.title')}>
      <Stack gap="sm">
        <KeyValueRow label={t('booking.facts.elder')} value={elderName} />
        <KeyValueRow label={t('booking.facts.date')} value={formatFullDate(date)} />
        {appointmentTime ? (
          <>
            <KeyValueRow label={t('booking.facts.pickup')} value={formatTime(startsAt)} />
            <KeyValueRow
              label={t('booking.facts.appointment')}
              value={formatTime(appointmentTime)}
            />
          </>
        ) : (
          <KeyValueRow label={t('booking.facts.time')} value={formatTimeRange(startsAt, endsAt)} />
        )}
        {hospital && (
          <KeyValueRow label={t('booking.facts.hospital')} value={getHospitalName(hospital)} />
        )}
        {department && (
          <KeyValueRow
            label={t('booking.facts.department')}
            value={t(`codes.department.${department}`)}
          />
        )}
        {traits.length > 0 && (
          <KeyValueRow
            label={t('booking.facts.requirements')}
            value={traits.map(trait => t(`codes.trait.${trait}`)).join(', ')}
          />
        )}
        <KeyValueRow
          label={t('booking.carer.languages')}
          value={languages.map(language => t(`codes.spokenLanguage.${language}`)).join(', ')}
        />
        {children}
      </Stack>
    </Card>
  );
}
