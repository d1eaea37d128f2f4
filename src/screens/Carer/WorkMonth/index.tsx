import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListAgendaDaysQuery } from '../../../api/generated';
import { EmptyState, PagedList, Screen } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { addMonths, DAY_MS } from '../../../utils/thaiTime';
import { JobCard } from '../JobCard';
import { isCompleted } from '../useJobText';

export function WorkMonthScreen({ route }: ScreenProps<'WorkMonth'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { month } = route.params;
  const dayCount = (Date.parse(addMonths(month, 1)) - Date.parse(month)) / DAY_MS;
  const query = useListAgendaDaysQuery({ startDate: `${month}-01`, dayCount });
  const jobs = query.currentData?.items.flatMap(day => day.jobs.filter(isCompleted)) ?? [];

  return (
    <Screen
      title={formatMonth(month)}
      subtitle={t('carer.profile.months')}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={{ ...query, items: jobs.reverse() }}
        getKey={job => job.id}
        renderItem={job => <JobCard job={job} />}
        empty={<EmptyState illustration="calendar" title={t('carer.profile.emptyMonth')} />}
      />
    </Screen>
  );
}
