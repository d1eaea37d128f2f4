import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetElderQuery } from '../../../api/generated';
import { ListGroup, ListRow, QueryView, Screen, Skeleton } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import type { ScreenProps } from '../../../navigation/types';
import { ExportRow } from '../ExportRow';
import { HealthPrivacyGroup } from '../HealthPrivacyGroup';
import { PrivacyPromise } from '../PrivacyPromise';

function ElderPrivacy({ elderId, name }: { elderId: string; name: string }): ReactElement {
  const query = useGetElderQuery({ elderId });
  return (
    <QueryView query={query} skeleton={<Skeleton cardCount={1} />} errorTitle={name}>
      {elder => <HealthPrivacyGroup title={elder.name} elder={elder} />}
    </QueryView>
  );
}

function FamilyPrivacy(): ReactNode {
  return useSelectedElder().elders.map(({ id, name }) => (
    <ElderPrivacy key={id} elderId={id} name={name} />
  ));
}

export function PrivacyMenuScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <Screen title={t('privacy.title')}>
      <PrivacyPromise />
      <ListGroup>
        <ListRow
          icon="file-text"
          title={t('privacy.notice.title')}
          subtitle={t('privacy.notice.hint')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ExportRow />
      </ListGroup>
      {role !== 'carer' && <FamilyPrivacy />}
    </Screen>
  );
}
