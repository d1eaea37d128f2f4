import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ElderDay } from '../../../api/generated';
import {
  ActionTile,
  Button,
  Grid,
  ListGroup,
  ListRow,
  OptionCard,
  QueryView,
  Screen,
  Skeleton,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormat } from '../../../hooks/useFormat';
import { useHomeQuery } from '../../../hooks/useSelectedElder';
import { useTheme } from '../../../theme';
import { getShortName, needsThaiTitle } from '../../../utils/shortName';
import { AmbulanceButton } from '../../Emergency/AmbulanceButton';
import { HomeWelcome } from '../../Family/HomeWelcome';
import { NextBooking } from '../../Family/NextBooking';
import { ElderDoseCard } from '../../Medication/components';
import { NotificationBell } from '../../Notifications/NotificationBell';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';

function Onboarding(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeWelcome title={t('home.onboarding.title')} message={t('home.onboarding.message')}>
      <OptionCard
        icon="user-plus"
        title={t('home.onboarding.create')}
        onPress={() => navigation.navigate('AddElder')}
      />
      <OptionCard
        icon="users"
        title={t('home.onboarding.claim')}
        onPress={() => navigation.navigate('ScanLink')}
      />
      <Button
        label={t('home.onboarding.ask')}
        icon="message-circle"
        variant="text"
        onPress={() => navigation.navigate('ElderAssistant')}
      />
    </HomeWelcome>
  );
}

function OwnDay({ elder: { id: elderId }, nextBooking, dayDoses }: ElderDay): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <NextBooking booking={nextBooking} />
      <ElderDoseCard elderId={elderId} dayDoses={dayDoses} />
      <Grid>
        <ActionTile
          label={t('home.elder.book')}
          icon="calendar"
          variant="primary"
          onPress={() => navigation.navigate('NewBooking', { elderId })}
        />
        <ActionTile
          label={t('home.elder.myQr')}
          icon="grid"
          onPress={() => navigation.navigate('LinkCode', { elderId })}
        />
        <ActionTile
          label={t('home.elder.assistant')}
          icon="message-circle"
          onPress={() => navigation.navigate('ElderAssistant')}
        />
        <ActionTile
          label={t('home.elder.emergency')}
          icon="phone-call"
          variant="danger"
          onPress={() => navigation.navigate('EmergencyCard', { elderId })}
        />
      </Grid>
      <NotificationPermissionBanner />
      <ListGroup>
        <ListRow
          icon="user"
          title={t('home.elder.profile')}
          onPress={() => navigation.navigate('ElderProfile', { elderId })}
        />
        <ListRow
          icon="activity"
          tone="teal"
          title={t('home.shortcuts.wellbeing')}
          onPress={() => navigation.navigate('Wellbeing', { elderId })}
        />
        <ListRow
          icon="users"
          tone="violet"
          title={t('home.elder.family')}
          onPress={() => navigation.navigate('Family', { elderId })}
        />
      </ListGroup>
    </>
  );
}

export function ElderHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { today, formatDay, formatFullDate } = useFormat();
  const { isStacked } = useTheme();
  const query = useHomeQuery(true);
  const name = getShortName(displayName, []);

  return (
    <Screen
      hasWash
      query={query}
      title={t(needsThaiTitle(name) ? 'home.elder.titledGreeting' : 'home.elder.greeting', {
        name,
      })}
      subtitle={isStacked ? formatDay(today) : formatFullDate(today)}
      action={<NotificationBell unreadCount={query.currentData?.unreadCount ?? 0} />}
    >
      <QueryView query={query} skeleton={<Skeleton heroHeight={110} cardCount={3} />}>
        {({ selected }) => (selected ? <OwnDay {...selected} /> : <Onboarding />)}
      </QueryView>
      {!query.currentData && Boolean(query.error) && <AmbulanceButton />}
    </Screen>
  );
}
