import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import { Button, EmptyState, PagedList, SectionHeader, Text } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useOpenTarget } from '../../../navigation/useOpenTarget';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';
import { JobCard } from '../JobCard';
import { RescheduleRequest } from '../RescheduleRequest';
import { NextJobHero } from './NextJobHero';
import { OfferCard } from './OfferCard';

/** The next job, then what waits for an answer, then the later jobs. */
export function JobList(): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const jobs = usePagedQuery(api.endpoints.listJobs, { scope: 'upcoming' });
  const offers = usePagedQuery(api.endpoints.listOffers, {});
  const [nextJob, ...laterJobs] = jobs.items;
  const hasOffers = offers.items.length > 0;
  const isOffersPending = !offers.currentData && !offers.error;

  const header = (
    <>
      <NotificationPermissionBanner />
      {nextJob && <NextJobHero job={nextJob} />}
      {jobs.items.map(job => (
        <RescheduleRequest key={job.id} job={job} />
      ))}
      {hasOffers && <SectionHeader title={t('carer.jobs.offers')} />}
      {offers.items.map(offer => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
      {offers.hasMore && (
        <Button label={t('carer.jobs.moreOffers')} variant="text" onPress={offers.loadMore} />
      )}
      {hasOffers && (
        <Text variant="caption" color="secondary">
          {t('carer.offer.privacy')}
        </Text>
      )}
      {laterJobs.length > 0 && <SectionHeader title={t('carer.jobs.upcoming')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      illustration="calendar"
      title={t('carer.jobs.emptyTitle')}
      message={t('carer.jobs.emptyMessage')}
    >
      <Button
        label={t('carer.jobs.emptyAction')}
        variant="secondary"
        onPress={() => openTarget({ screen: 'carerWeek' })}
      />
    </EmptyState>
  );

  return (
    <PagedList
      query={{
        ...jobs,
        currentData: isOffersPending && !nextJob ? undefined : jobs.currentData,
        items: laterJobs,
        error: jobs.error ?? offers.error,
        refetch: () => Promise.all([jobs.refetch(), offers.refetch()]),
      }}
      getKey={job => job.id}
      renderItem={job => <JobCard job={job} />}
      header={header}
      empty={nextJob || hasOffers ? <></> : emptyState}
    />
  );
}
