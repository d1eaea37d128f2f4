import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, useGetCarerProfileQuery } from '../../api/generated';
import { BottomSheet, PagedList, QueryView, SectionHeader, Skeleton, Text } from '../../components';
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

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('booking.carer.title')}
      footer={footer}
      onClose={onClose}
    >
      <View style={profileQuery.currentData ? styles.loaded : styles.pending}>
        <QueryView query={profileQuery} skeleton={<Skeleton heroHeight={120} />}>
          {carer => (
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
          )}
        </QueryView>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  loaded: { flex: 1 },
  pending: { flex: 1, padding: spacing.screen, overflow: 'hidden' },
});
