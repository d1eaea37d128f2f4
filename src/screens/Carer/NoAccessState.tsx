import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorStatus } from '../../api/errors';
import { Card, StatusDisc, type QueryStatus } from '../../components';

export function isForbidden(query: Pick<QueryStatus, 'error'>): boolean {
  return getErrorStatus(query.error) === 403;
}

export function NoAccessState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <StatusDisc
        icon="lock"
        tone="neutral"
        title={t('carer.job.noAccessTitle')}
        message={t('carer.job.noAccessMessage')}
      />
    </Card>
  );
}
