import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { useFormat } from '../../hooks/useFormat';
import { colors } from '../../theme';
import { addMonths } from '../../utils/thaiTime';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { CalendarContext, CalendarDay } from './CalendarDay';
import type { CalendarSelection } from './CalendarDay';

export type { DayMark } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };

interface MonthCalendarProps extends CalendarSelection {
  /** Called with the `YYYY-MM` month that the user moved to. */
  onMonthChange?: (month: string) => void;
}

function WeekdayHeader(): ReactElement {
  const { narrowWeekdayNames } = useFormat();
  return (
    <View aria-hidden style={styles.weekdays}>
      {narrowWeekdayNames.map((name, index) => (
        <Text
          key={index}
          variant="caption"
          color="secondary"
          align="center"
          maxScale={1.25}
          style={styles.fill}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

export function MonthCalendar({ onMonthChange, ...selection }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, minDate, maxDate } = selection;
  const [month, setMonth] = useState((value ?? minDate ?? format.today).slice(0, 7));

  function moveMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    setMonth(nextMonth);
    onMonthChange?.(nextMonth);
  }

  return (
    <View style={styles.calendar}>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('common.calendar.previousMonth')}
          isDisabled={minDate !== undefined && month <= minDate.slice(0, 7)}
          onPress={() => moveMonth(-1)}
        />
        <Text
          weight="semibold"
          align="center"
          aria-live="polite"
          maxScale={1.5}
          style={styles.fill}
        >
          {format.formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('common.calendar.nextMonth')}
          isDisabled={maxDate !== undefined && month >= maxDate.slice(0, 7)}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <CalendarContext value={{ ...selection, format }}>
        {/* Remounting for each month stops the library from announcing it in English. */}
        <Calendar
          key={month}
          current={`${month}-15`}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </CalendarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the padding of the surrounding card, for wider day targets.
  calendar: { margin: -10 },
  weekdays: { flexDirection: 'row' },
  fill: { flex: 1 },
});
