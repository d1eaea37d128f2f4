import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createId } from '../../../api/createId';
import { getApiError, getErrorCode } from '../../../api/errors';
import { useCreateBookingMutation, useGetBookingQuoteQuery } from '../../../api/generated';
import { Button, ConfirmDialog, Screen, Skeleton, useToast } from '../../../components';
import { useTheme } from '../../../theme';
import { formatBaht } from '../../../utils/text';
import { useCarerListRefresh } from '../CarerSearch/useCarerListRefresh';
import { RefusalNotice } from '../RefusalNotice';
import { getJob, useWizard } from './draft';
import type { StepProps } from './draft';
import { FooterSummary } from './FooterSummary';
import { SummaryContent } from './SummaryContent';
import { useStepHeader } from './useStepHeader';

const changedPriceSchema = z.object({ price: z.number(), deposit: z.number() });

export function SummaryStep({ route, navigation }: StepProps<'Summary'>): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  const { showSuccess } = useToast();
  const { elder, draft, openCreatedBooking } = useWizard();
  const stepHeader = useStepHeader('Summary');
  const [id] = useState(createId);
  const [createBooking, request] = useCreateBookingMutation();
  const job = getJob(elder.id, draft);
  const quoteQuery = useGetBookingQuoteQuery(job ?? skipToken);
  useCarerListRefresh(request.error);

  const { carer } = route.params;
  const quote = quoteQuery.currentData;
  const changedPrice = changedPriceSchema.safeParse(getApiError(request.error)?.details).data;
  const error = request.error ?? (quote ? undefined : quoteQuery.error);

  async function submitBooking(expectedPrice: number): Promise<void> {
    if (!job) {
      return;
    }
    const { traits, languages, hospital, department } = draft;
    const destination = job.service === 'escort' && { hospitalId: hospital?.id, department };
    const result = await createBooking({
      newBooking: {
        id,
        ...job,
        ...destination,
        traits,
        languages,
        carerId: carer?.id,
        expectedPrice,
      },
    });
    if (result.data) {
      showSuccess(t('booking.wizard.summary.sent'));
      openCreatedBooking(result.data.id);
    } else if (getApiError(result.error)) {
      // The refusal may mean that the quoted time or price, which earlier steps show, is stale.
      void quoteQuery.refetch();
    }
  }

  function getRecoveryAction(): { label: string; onPress: () => void } | undefined {
    switch (getErrorCode(error)) {
      case 'booking_too_soon':
      case 'booking_too_far':
        return {
          label: t('booking.wizard.summary.changeTime'),
          onPress: () => navigation.popTo('Schedule'),
        };
      case 'hospital_inactive':
        return {
          label: t('booking.wizard.summary.changeHospital'),
          onPress: () => navigation.popTo('Schedule'),
        };
      case 'carer_unavailable':
        return { label: t('booking.detail.chooseCarer'), onPress: navigation.goBack };
      default:
        return quote ? undefined : { label: t('common.retry'), onPress: quoteQuery.refetch };
    }
  }

  const recoveryAction = getRecoveryAction();
  const footer = (
    <>
      {!changedPrice && <RefusalNotice error={error} action={recoveryAction} />}
      {quote && !error && (
        <FooterSummary
          label={t('booking.wizard.summary.nothingNow')}
          price={formatBaht(quote.price)}
        />
      )}
      {!(error && recoveryAction && isShort) && (
        <Button
          label={t('booking.wizard.summary.submit')}
          icon="send"
          requiresConnection
          isDisabled={!quote}
          isLoading={request.isLoading}
          onPress={() => quote && submitBooking(quote.price)}
        />
      )}
    </>
  );

  return (
    <Screen {...stepHeader} title={t('booking.wizard.summary.title')} footer={footer}>
      {job && quote ? (
        <SummaryContent job={job} quote={quote} carer={carer} />
      ) : (
        !error && <Skeleton />
      )}
      {changedPrice && (
        <ConfirmDialog
          isVisible
          icon="tag"
          title={t('booking.wizard.summary.priceChangedTitle')}
          message={t('booking.wizard.summary.priceChangedMessage', {
            price: formatBaht(changedPrice.price),
            deposit: formatBaht(changedPrice.deposit),
          })}
          confirmLabel={t('booking.wizard.summary.acceptPrice', {
            price: formatBaht(changedPrice.price),
          })}
          requiresConnection
          onConfirm={() => submitBooking(changedPrice.price)}
          onCancel={request.reset}
        />
      )}
    </Screen>
  );
}
