import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetJobQuery, useGetJobReportsQuery } from '../../../api/generated';
import { QueryView, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { isForbidden, NoAccessState } from '../NoAccessState';
import { ReportForm } from './ReportForm';

export function ReportFormScreen({ route }: ScreenProps<'VisitReport'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const jobQuery = useGetJobQuery({ bookingId });
  const reportsQuery = useGetJobReportsQuery({ bookingId });

  if (jobQuery.currentData && reportsQuery.currentData) {
    return <ReportForm job={jobQuery.currentData} reports={reportsQuery.currentData} />;
  }
  return (
    <Screen title={t('report.title')}>
      {isForbidden(reportsQuery) ? (
        <NoAccessState />
      ) : (
        <QueryView<unknown> query={jobQuery.currentData ? reportsQuery : jobQuery}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
