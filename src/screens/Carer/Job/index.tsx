import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetJobQuery } from '../../../api/generated';
import { Button, IconButton, QueryView, Screen, Skeleton } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useOpenTarget } from '../../../navigation/useOpenTarget';
import { isForbidden, NoAccessState } from '../NoAccessState';
import { useJobText } from '../useJobText';
import { ActiveJob } from './ActiveJob';
import { EndedJob } from './EndedJob';
import { StepFooter } from './StepFooter';

export function JobScreen({ route, navigation }: ScreenProps<'Job'>): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const { today, formatRelativeDay } = useFormat();
  const { formatServiceTime } = useJobText();
  const query = useGetJobQuery({ bookingId: route.params.bookingId });
  const job = query.currentData;
  const elderId = job?.elder?.id;
  const dayTitle = job && (job.date === today ? t('carer.job.today') : formatRelativeDay(job.date));

  function renderFooter(): ReactElement | null {
    if (job?.nextStep) {
      return <StepFooter job={job} nextStep={job.nextStep} />;
    }
    return job || isForbidden(query) ? (
      <Button label={t('carer.job.backToJobs')} onPress={() => openTarget({ screen: 'jobs' })} />
    ) : null;
  }

  return (
    <Screen
      title={dayTitle ?? t('carer.job.title')}
      subtitle={job && formatServiceTime(job)}
      action={
        elderId && (
          <IconButton
            icon="alert-octagon"
            variant="danger"
            label={t('emergency.title')}
            onPress={() => navigation.navigate('EmergencyCard', { elderId })}
          />
        )
      }
      query={query}
      footer={renderFooter()}
    >
      {isForbidden(query) ? (
        <NoAccessState />
      ) : (
        <QueryView query={query} skeleton={<Skeleton heroHeight={300} cardCount={2} />}>
          {loadedJob =>
            elderId ? <ActiveJob job={loadedJob} elderId={elderId} /> : <EndedJob job={loadedJob} />
          }
        </QueryView>
      )}
    </Screen>
  );
}
