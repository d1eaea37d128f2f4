import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import {
  useGetDoseCalendarQuery,
  type DoseCalendar,
  type ElderSummary,
} from '../../../api/generated';
import { IconButton, QueryView, Screen, Skeleton } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { getShortName } from '../../../utils/shortName';
import { joinDetails } from '../../../utils/text';
import { ElderSwitcher } from '../../Family/ElderSwitcher';
import { NotificationPermissionBanner } from '../../Notifications/NotificationPermissionBanner';
import { NoMedicationsState } from '../components/NoMedicationsState';
import { useDoseRefresh } from '../components/useDoseRefresh';
import { DaySection } from './DaySection';
import { MedicationLinks } from './MedicationLinks';
import { MonthCard } from './MonthCard';

export const CALENDAR_HEIGHT = 340;

interface ElderCalendarProps {
  elder: ElderSummary;
  elders: ElderSummary[];
}

export function ElderCalendar({ elder, elders }: ElderCalendarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, formatMonth } = useFormat();
  const { isOnline } = useConnection();
  const isRelative = useCurrentUser().role === 'relative';
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [resetCount, setResetCount] = useState(0);
  const currentMonth = today.slice(0, 7);
  const month = chosenMonth ?? currentMonth;
  const date = chosenDate ?? today;
  const elderId = elder.id;
  const query = useGetDoseCalendarQuery({ elderId, month });
  // This component is keyed by elder, so `data` can stand in while another month loads.
  const calendar = query.currentData ?? query.data;
  const percent = query.currentData?.adherence.percent ?? null;
  useDoseRefresh(calendar?.today.refreshAt);

  // The tab stays mounted, and a reminder must open it on today's list.
  const showToday = useCallback(() => {
    setChosenMonth(null);
    setChosenDate(null);
    setResetCount(count => count + 1);
  }, []);
  useFocusEffect(useCallback(() => showToday, [showToday]));
  useForegroundEffect(showToday);

  // Where the month alone fills the window, the day's doses come first.
  const { isElder, isShort } = useTheme();
  const isDayFirst = isElder || isShort;
  const scrollRef = useRef<ScrollView>(null);

  function selectDate(selectedDate: string): void {
    setChosenDate(selectedDate);
    if (isDayFirst) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  function renderMonth({ days }: DoseCalendar): ReactElement {
    return (
      <MonthCard
        key={`${resetCount} ${currentMonth}`}
        days={days}
        date={date}
        onDateChange={selectDate}
        onMonthChange={setChosenMonth}
      />
    );
  }

  const hasSwitcher = elders.length > 1;
  const adherenceKey = month === currentMonth ? 'adherenceThisMonth' : 'adherenceInMonth';

  return (
    <Screen
      title={t('medication.calendar.title')}
      subtitle={joinDetails(
        isRelative &&
          getShortName(
            elder.name,
            elders.map(({ name }) => name),
          ),
        percent !== null &&
          t(`medication.calendar.${adherenceKey}`, { percent, month: formatMonth(month) }),
      )}
      action={
        calendar?.hasMedications && (
          <IconButton
            icon="plus"
            variant="primary"
            isDisabled={!isOnline}
            label={t('medication.add')}
            onPress={() => navigation.navigate('MedicationForm', { elderId })}
          />
        )
      }
      header={hasSwitcher && <ElderSwitcher />}
      query={query}
      scrollRef={scrollRef}
    >
      <QueryView
        query={{ ...query, currentData: calendar }}
        skeleton={<Skeleton heroHeight={CALENDAR_HEIGHT} cardCount={2} />}
        isEmpty={({ hasMedications }) => !hasMedications}
        empty={<NoMedicationsState elderId={elderId} />}
      >
        {loadedCalendar => (
          <>
            <NotificationPermissionBanner />
            {!isDayFirst && renderMonth(loadedCalendar)}
            <DaySection
              elderId={elderId}
              date={date}
              todayDoses={loadedCalendar.today}
              onShowToday={date !== today || month !== currentMonth ? showToday : undefined}
            />
            {isDayFirst && renderMonth(loadedCalendar)}
            <MedicationLinks elderId={elderId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
