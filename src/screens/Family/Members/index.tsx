import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetFamilyQuery } from '../../../api/generated';
import { QueryView, Screen, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { ElderGate } from '../ElderGate';
import { MemberList } from './MemberList';

function Members({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetFamilyQuery({ elderId });

  return (
    <Screen title={t('family.members.title')} subtitle={query.currentData?.elderName} query={query}>
      <QueryView query={query}>
        {family => (
          <>
            <Text color="secondary">{t('family.members.intro')}</Text>
            <MemberList
              elderId={elderId}
              family={family}
              onLeave={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function MembersScreen({ route }: ScreenProps<'Family'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ElderGate title={t('family.members.title')} elderId={route.params?.elderId}>
      {elderId => <Members elderId={elderId} />}
    </ElderGate>
  );
}
