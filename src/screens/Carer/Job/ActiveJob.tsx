import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../../api/generated';
import { Notice, SectionHeader, Stack } from '../../../components';
import { Timeline } from '../../Booking/BookingDetail/Timeline';
import { IncidentList } from '../../Emergency/IncidentList';
import { VisitDoseCheck } from '../../Medication/components';
import { RescheduleRequest } from '../RescheduleRequest';
import { ElderCard } from './ElderCard';
import { HelpActions } from './HelpActions';
import { ReportRows } from './ReportRows';

interface ActiveJobProps {
  job: Job;
  elderId: string;
}

export function ActiveJob({ job, elderId }: ActiveJobProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {job.isLate && <Notice isAlert tone="warning" message={t('carer.job.lateMessage')} />}
      <IncidentList bookingId={job.id} />
      <RescheduleRequest job={job} />
      <ElderCard job={job} elderId={elderId} />
      <VisitDoseCheck bookingId={job.id} elderId={elderId} />
      <ReportRows job={job} />
      {job.currentStep && (
        <Stack gap="sm">
          <SectionHeader title={t('carer.job.progress')} />
          <Timeline booking={job} />
        </Stack>
      )}
      <HelpActions job={job} elderId={elderId} />
    </>
  );
}
