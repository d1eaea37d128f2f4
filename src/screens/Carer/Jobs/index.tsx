import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCarerAccountQuery } from '../../../api/generated';
import { Screen } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { getShortName } from '../../../utils/shortName';
import { NotificationBell } from '../../Notifications/NotificationBell';
import { JobList } from './JobList';
import { VerificationStatus } from './VerificationStatus';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { today, formatFullDate } = useFormat();
  const query = useGetCarerAccountQuery();
  const account = query.currentData;
  const status = account?.status ?? 'verified';

  return (
    <Screen
      hasWash
      title={t('carer.jobs.greeting', { name: getShortName(displayName, []) })}
      subtitle={formatFullDate(today)}
      action={<NotificationBell />}
      query={query}
      isScrollable={status !== 'verified'}
    >
      {account && status !== 'verified' ? (
        <VerificationStatus account={account} status={status} />
      ) : (
        <JobList />
      )}
    </Screen>
  );
}
