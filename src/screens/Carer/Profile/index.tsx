import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useGetCarerAccountQuery } from '../../../api/generated';
import {
  ListGroup,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { ReviewCard } from '../../Booking/ReviewCard';
import { AccountCard } from './AccountCard';
import { WorkMonths } from './WorkMonths';

export function CarerProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useGetCarerAccountQuery();
  const reviews = usePagedQuery(api.endpoints.listCarerReviews, { carerId: useCurrentUser().id });
  const refetch = (): Promise<unknown> => Promise.all([account.refetch(), reviews.refetch()]);

  return (
    <Screen title={t('carer.profile.title')} query={account} isScrollable={!account.currentData}>
      {account.currentData ? (
        <PagedList
          query={{ ...reviews, refetch }}
          getKey={review => review.id}
          renderItem={review => <ReviewCard review={review} />}
          header={
            <>
              <AccountCard account={account.currentData} />
              <WorkMonths />
              <SectionHeader title={t('carer.profile.reviews')} />
            </>
          }
          empty={
            <ListGroup>
              <ListRow
                icon="star"
                tone="neutral"
                title={t('carer.profile.noReviews')}
                subtitle={t('carer.profile.noReviewsHint')}
              />
            </ListGroup>
          }
        />
      ) : (
        <QueryView query={account} skeleton={<Skeleton heroHeight={320} />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
