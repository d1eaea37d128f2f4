import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { api, useGetCarerProfileQuery } from '../../api/generated';
import {
  BottomSheet,
  PagedList,
  QueryError,
  SectionHeader,
  Skeleton,
  Text,
} from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import { CarerProfileSummary } from './CarerProfileSummary';
import { ReviewCard } from './ReviewCard';

interface CarerProfileSheetProps {
  carerId: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** A carer's profile and reviews. It is open while it is mounted. */
export function CarerProfileSheet({
  carerId,
  footer,
  onClose,
}: CarerProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useGetCarerProfileQuery({ carerId });
  const reviewsQuery = usePagedQuery(api.endpoints.listCarerReviews, { carerId });
  const carer = profileQuery.currentData;

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('booking.carer.title')}
      footer={footer}
      onClose={onClose}
    >
      {carer ? (
        <PagedList
          query={reviewsQuery}
          header={
            <>
              <CarerProfileSummary carer={carer} />
              <SectionHeader title={t('booking.carer.reviews')} />
            </>
          }
          getKey={review => review.id}
          renderItem={review => <ReviewCard review={review} />}
          empty={<Text color="secondary">{t('booking.carer.noReviews')}</Text>}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.pending}>
          {profileQuery.error ? <QueryError query={profileQuery} /> : <Skeleton heroHeight={120} />}
        </ScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  pending: { padding: spacing.screen, paddingTop: spacing.xs },
});
