import { skipToken } from '@reduxjs/toolkit/query';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { getApiError } from '../../../api/errors';
import { useGetBookingQuoteQuery } from '../../../api/generated';
import { Button, QueryView, Screen, SelectField, Skeleton } from '../../../components';
import { useCodeOptions } from '../../../hooks/useCodeOptions';
import { useFormat } from '../../../hooks/useFormat';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useTheme } from '../../../theme';
import { formatBaht } from '../../../utils/text';
import { RefusalNotice } from '../RefusalNotice';
import { ScheduleFields } from '../ScheduleFields';
import type { ScheduleChoice } from '../ScheduleFields';
import { useBookingOptions } from '../useBookingOptions';
import { useBookingText } from '../useBookingText';
import { getJob, useWizard } from './draft';
import type { BookingDraft, StepProps } from './draft';
import { FooterSummary } from './FooterSummary';
import { HospitalField } from './HospitalField';
import { findLowestPrice } from './prices';
import { useStepHeader } from './useStepHeader';

function findMissingField(
  draft: BookingDraft,
): 'date' | 'time' | 'hospital' | 'department' | undefined {
  if (!draft.date) {
    return 'date';
  }
  if (draft.service === 'home_care') {
    return draft.slot ? undefined : 'time';
  }
  if (!draft.appointmentTime) {
    return 'time';
  }
  if (!draft.hospital) {
    return 'hospital';
  }
  return draft.department ? undefined : 'department';
}

export function ScheduleStep({ navigation }: StepProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  const { formatTime } = useFormat();
  const { formatSchedule } = useBookingText();
  const { elder, draft, updateDraft } = useWizard();
  const stepHeader = useStepHeader('Schedule');
  const isReducedMotion = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const departmentOptions = useCodeOptions('department');
  const optionsQuery = useBookingOptions({ elderId: elder.id, date: draft.date });
  const job = getJob(elder.id, draft);
  // The quote is also the server's check of the lead time and of overlaps.
  const quoteQuery = useGetBookingQuoteQuery(job ?? skipToken);

  const options = optionsQuery.currentData;
  const refusal = job && !quoteQuery.isFetching ? quoteQuery.error : undefined;
  const quote = refusal ? undefined : quoteQuery.currentData;
  const missingField = findMissingField(draft);
  const retryAction = { label: t('common.retry'), onPress: quoteQuery.refetch };

  function changeSchedule(change: ScheduleChoice): void {
    updateDraft(change);
    // The calendar fills a small screen and hides the fields that come next.
    if (change.date && missingField) {
      scrollRef.current?.scrollToEnd({ animated: !isReducedMotion });
    }
  }

  const footer = options && (
    <>
      <RefusalNotice error={refusal} action={getApiError(refusal) ? undefined : retryAction} />
      {job && !refusal && (
        <FooterSummary
          label={formatSchedule(job)}
          price={t('booking.price.from', {
            amount: formatBaht(findLowestPrice(options, { service: job.service, slot: job.slot })),
          })}
        />
      )}
      {!(refusal && isShort) && (
        <Button
          label={t('common.continue')}
          isLoading={!missingField && !quote && !refusal}
          isDisabled={Boolean(refusal)}
          disabledReason={
            missingField && !refusal
              ? t(`booking.wizard.schedule.${missingField}Required`)
              : undefined
          }
          onPress={() => navigation.navigate('Requirements')}
        />
      )}
    </>
  );

  return (
    <Screen
      {...stepHeader}
      title={t(`booking.wizard.schedule.title.${draft.service}`)}
      footer={footer}
      scrollRef={scrollRef}
    >
      <QueryView query={optionsQuery} skeleton={<Skeleton heroHeight={340} cardCount={1} />}>
        {loadedOptions => (
          <ScheduleFields
            service={draft.service}
            options={loadedOptions}
            value={draft}
            timeHint={
              quote && t('booking.wizard.schedule.pickup', { time: formatTime(quote.startsAt) })
            }
            onChange={changeSchedule}
          />
        )}
      </QueryView>
      {draft.service === 'escort' && (
        <>
          <HospitalField />
          <SelectField
            label={t('booking.facts.department')}
            options={departmentOptions}
            value={draft.department}
            onChange={department => updateDraft({ department })}
          />
        </>
      )}
    </Screen>
  );
}
