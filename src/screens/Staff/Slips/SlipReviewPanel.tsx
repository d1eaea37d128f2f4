import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSlipReviewQuery } from '../../../api/generated';
import type { SlipReview } from '../../../api/generated';
import { KeyValue, Notice, QueryView, Stack } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { formatBaht, joinDetails } from '../../../utils/text';
import { usePaymentText } from '../../Payment/usePaymentText';
import { SlipDecision } from './SlipDecision';
import { AmountFact, BankReferenceFact, BookingFact } from './SlipFacts';
import { SlipLayout, SlipLayoutSkeleton } from './SlipLayout';

interface SlipReviewPanelProps {
  slipId: string;
  onDone: () => void;
  onOpenSlip: (slipId: string) => void;
}

interface ReuseNoticesProps {
  review: SlipReview;
}

export function SlipReviewPanel({ slipId, ...handlers }: SlipReviewPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getUploaderName } = usePaymentText();
  const query = useGetSlipReviewQuery({ slipId });
  const [isImageLoaded, setIsImageLoaded] = useState(false);

  return (
    <QueryView query={query} skeleton={<SlipLayoutSkeleton />}>
      {review => (
        <SlipLayout
          fileId={review.slip.fileId}
          onImageLoad={() => setIsImageLoaded(true)}
          footer={<SlipDecision review={review} isImageLoaded={isImageLoaded} {...handlers} />}
        >
          <AmountFact
            label={t('staffPayments.slips.expectedAmount')}
            amount={review.amount}
            detail={t('staffPayments.slips.expectedPayee', {
              part: t(`codes.paymentPart.${review.part}`),
              payeeName: review.payeeName,
            })}
          />
          <ReuseNotices review={review} />
          <BookingFact booking={review.booking} />
          <KeyValue
            label={t('staffPayments.uploaded')}
            value={t('staffPayments.timeByName', {
              time: formatDateTime(review.slip.uploadedAt),
              name: getUploaderName(review.slip),
            })}
          />
          <BankReferenceFact slip={review.slip} />
        </SlipLayout>
      )}
    </QueryView>
  );
}

function ReuseNotices({ review: { slip, reuses } }: ReuseNoticesProps): ReactElement {
  const { t } = useTranslation();
  if (reuses.length === 0) {
    return slip.transactionReference ? (
      <Notice tone="success" message={t('staffPayments.slips.notReused')} />
    ) : (
      <Notice tone="warning" message={t('staffPayments.slips.unverifiable')} />
    );
  }

  return (
    <Stack gap="sm">
      {reuses.map(reuse => (
        <Notice
          key={reuse.slipId}
          tone="danger"
          title={t(`staffPayments.slips.reusedTitle.${reuse.matchedBy}`)}
          message={joinDetails(
            reuse.bookingReference,
            t(`codes.paymentPart.${reuse.part}`),
            formatBaht(reuse.amount),
            t(`codes.slipStatus.${reuse.slipStatus}`),
          )}
        />
      ))}
    </Stack>
  );
}
