import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../../api/generated';
import { Card, Divider, KeyValueRow, Notice, StatusDisc } from '../../../components';
import { formatBaht } from '../../../utils/text';
import { NoAccessState } from '../NoAccessState';
import { isCompleted } from '../useJobText';

const DISCS = {
  completed: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'x', tone: 'neutral' },
} as const;

/** A job whose elder the carer may no longer see. */
export function EndedJob({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  if (!isCompleted(job) && job.status !== 'cancelled') {
    return <NoAccessState />;
  }
  const outcome = isCompleted(job) ? 'completed' : 'cancelled';

  return (
    <>
      <Card>
        <StatusDisc
          {...DISCS[outcome]}
          title={t(`carer.job.${outcome}Title`)}
          message={t(`carer.job.${outcome}Message`)}
        />
        <Divider />
        <KeyValueRow label={t('carer.job.reference')} value={job.reference} />
        {outcome === 'completed' && (
          <KeyValueRow label={t('carer.job.price')} value={formatBaht(job.price)} />
        )}
      </Card>
      <Notice
        tone="neutral"
        icon="lock"
        title={t('carer.job.noAccessTitle')}
        message={t('carer.job.noAccessMessage')}
      />
    </>
  );
}
