import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ElderDay } from '../../../api/generated';
import { Button, QueryView, Screen, Skeleton } from '../../../components';
import { useHomeQuery, useSelectedElder } from '../../../hooks/useSelectedElder';
import { getShortName } from '../../../utils/shortName';
import { ElderSwitcher } from '../../Family/ElderSwitcher';
import { HomeWelcome } from '../../Family/HomeWelcome';
import { NextBooking } from '../../Family/NextBooking';
import { TodayDoses } from '../../Medication/components';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';
import { HomeHeader } from './HomeHeader';
import { Shortcuts } from './Shortcuts';

function FirstElderPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeWelcome title={t('home.empty.title')} message={t('home.empty.message')}>
      <Button
        label={t('home.addElder')}
        icon="user-plus"
        onPress={() => navigation.navigate('AddElder')}
      />
      <Button
        label={t('home.scanQr')}
        icon="maximize"
        variant="secondary"
        onPress={() => navigation.navigate('ScanLink')}
      />
    </HomeWelcome>
  );
}

function SelectedElderDay({ elder, nextBooking, dayDoses }: ElderDay): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useSelectedElder().elders.map(({ name }) => name);
  return (
    <>
      <NextBooking booking={nextBooking} />
      <Button
        label={t('home.bookFor', { name: getShortName(elder.name, names) })}
        icon="plus"
        onPress={() => navigation.navigate('NewBooking', { elderId: elder.id })}
      />
      <Shortcuts elderId={elder.id} />
      <NotificationPermissionBanner />
      <TodayDoses elderId={elder.id} dayDoses={dayDoses} />
    </>
  );
}

export function RelativeHomeScreen(): ReactElement {
  const query = useHomeQuery(true);
  const newestHome = useSelectedElder().query.currentData;

  return (
    <Screen
      hasWash
      query={query}
      header={
        <>
          <HomeHeader
            hasElders={newestHome?.elders.length !== 0}
            unreadCount={newestHome?.unreadCount ?? 0}
          />
          <ElderSwitcher hasAddButton />
        </>
      }
    >
      <QueryView query={query} skeleton={<Skeleton heroHeight={190} cardCount={2} />}>
        {({ selected }) => (selected ? <SelectedElderDay {...selected} /> : <FirstElderPrompt />)}
      </QueryView>
    </Screen>
  );
}
