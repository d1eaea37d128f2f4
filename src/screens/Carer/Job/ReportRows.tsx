import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetJobReportsQuery, type Job } from '../../../api/generated';
import { BottomSheet, ListGroup, ListRow } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { ReportDetails } from '../../Report/ReportDetails';
import { useReportText } from '../../Report/useReportText';

/** Opens this visit's report, once the carer has arrived, and the elder's last one. */
export function ReportRows({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatByline } = useReportText();
  const lastReport = useGetJobReportsQuery({ bookingId: job.id }).currentData?.lastReport;
  const hasDraft = useAppSelector(state => job.id in state.reportDrafts.byBookingId);
  const [isLastReportOpen, setIsLastReportOpen] = useState(false);
  const hasArrived = job.currentStep !== null && job.currentStep !== 'departed';
  // Before the last step, the footer's button asks for a missing report.
  const hasReportRow = hasArrived && (job.hasReport || job.nextStep?.step !== 'done');
  if (!hasReportRow && !lastReport) {
    return null;
  }
  const unsentTitle = t(hasDraft ? 'report.form.continue' : 'report.form.write');

  return (
    <>
      <ListGroup title={t('report.wellbeing.reports')}>
        {hasReportRow && (
          <ListRow
            icon={job.hasReport ? 'check' : 'edit-3'}
            tone={job.hasReport ? 'success' : 'primary'}
            title={job.hasReport ? t('report.title') : unsentTitle}
            subtitle={t(job.hasReport ? 'report.form.sentHint' : 'report.form.neededHint')}
            onPress={() => navigation.navigate('VisitReport', { bookingId: job.id })}
          />
        )}
        {lastReport && (
          <ListRow
            icon="file-text"
            tone="violet"
            title={t('report.lastReport')}
            subtitle={formatByline(lastReport)}
            onPress={() => setIsLastReportOpen(true)}
          />
        )}
      </ListGroup>
      {lastReport && (
        <BottomSheet
          isVisible={isLastReportOpen}
          title={t('report.lastReport')}
          onClose={() => setIsLastReportOpen(false)}
        >
          <ReportDetails report={lastReport} />
        </BottomSheet>
      )}
    </>
  );
}
