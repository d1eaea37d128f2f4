import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetDoctorSummaryQuery } from '../../../api/generated';
import { Button, QueryView, Screen, useToast } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { isForbidden, NoAccessState } from '../../Carer/NoAccessState';
import { ElderGate } from '../../Family/ElderGate';
import { SummaryContent } from './SummaryContent';
import { useSummaryText } from './useSummaryText';

/** A carer can show the summary, and only the family can share it. */
function ElderSummary({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { share } = useServices();
  const { formatDate } = useFormat();
  const describeSummary = useSummaryText();
  const isCarer = useCurrentUser().role === 'carer';
  const query = useGetDoctorSummaryQuery({ elderId });
  const summary = query.currentData;

  return (
    <Screen
      title={t('medication.summary.title')}
      subtitle={summary && t('medication.summary.asOf', { date: formatDate(summary.date) })}
      query={query}
      footer={
        summary &&
        !isCarer && (
          <Button
            label={t('medication.summary.share')}
            icon="share"
            onPress={() =>
              share
                .shareText(describeSummary(summary).message)
                .catch(() => toast.showError(t('medication.summary.shareFailed')))
            }
          />
        )
      }
    >
      {isCarer && isForbidden(query) ? (
        <NoAccessState />
      ) : (
        <QueryView query={query}>{data => <SummaryContent summary={data} />}</QueryView>
      )}
    </Screen>
  );
}

export function DoctorSummaryScreen({ route }: ScreenProps<'DoctorSummary'>): ReactElement {
  const { t } = useTranslation();
  const elderId = route.params?.elderId;
  // A carer always names the elder, and has no selected elder for the gate to read.
  return elderId ? (
    <ElderSummary elderId={elderId} />
  ) : (
    <ElderGate title={t('medication.summary.title')} elderId={undefined}>
      {selectedElderId => <ElderSummary elderId={selectedElderId} />}
    </ElderGate>
  );
}
