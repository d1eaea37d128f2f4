import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetFamilyQuery, type ElderSummary } from '../../../api/generated';
import { QueryView, Screen, SectionHeader, Skeleton, Stack } from '../../../components';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import { NoElderState } from '../ElderGate';
import { MemberList } from '../Members/MemberList';

function ElderFamily({ elder }: { elder: ElderSummary }): ReactElement {
  const { t } = useTranslation();
  const query = useGetFamilyQuery({ elderId: elder.id });
  return (
    <Stack gap="sm">
      <SectionHeader title={elder.name} />
      <QueryView
        query={query}
        skeleton={<Skeleton cardCount={1} />}
        errorTitle={t('common.loadFailed')}
      >
        {family => <MemberList elderId={elder.id} family={family} />}
      </QueryView>
    </Stack>
  );
}

export function LinkedAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const { elders, query } = useSelectedElder();
  return (
    <Screen title={t('settings.linkedAccounts')} query={query}>
      <QueryView query={query} isEmpty={() => elders.length === 0} empty={<NoElderState />}>
        {() => elders.map(elder => <ElderFamily key={elder.id} elder={elder} />)}
      </QueryView>
    </Screen>
  );
}
