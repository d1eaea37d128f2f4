import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView, Screen, Skeleton } from '../../../components';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import { NoElderState } from '../../Family/ElderGate';
import { CALENDAR_HEIGHT, ElderCalendar } from './ElderCalendar';

export function DoseCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { elder, elders, query } = useSelectedElder();

  return elder ? (
    <ElderCalendar key={elder.id} elder={elder} elders={elders} />
  ) : (
    <Screen title={t('medication.calendar.title')} query={query}>
      <QueryView query={query} skeleton={<Skeleton heroHeight={CALENDAR_HEIGHT} cardCount={2} />}>
        {() => <NoElderState />}
      </QueryView>
    </Screen>
  );
}
