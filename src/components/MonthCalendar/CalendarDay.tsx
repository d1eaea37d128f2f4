import { createContext, useContext } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { colors, radii, tones, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import type { DateFormatter } from '../../utils/dateFormatter';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface DayMark {
  icon: IconName;
  tone: Tone;
  /** Read after the date by a screen reader. */
  label: string;
}

export interface CalendarSelection {
  /** Dates are `YYYY-MM-DD`. */
  value: string | null | undefined;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  marks?: Partial<Record<string, DayMark>>;
}

/** The library memoises its days and passes them no custom props, so they read this context. */
export const CalendarContext = createContext<
  (CalendarSelection & { format: DateFormatter }) | null
>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation();
  const { touchTarget, isElder } = useTheme();
  const calendar = useContext(CalendarContext);
  if (!calendar || !date) {
    return null;
  }

  const { value, onChange, minDate, maxDate, marks, format } = calendar;
  const { dateString } = date;
  const mark = marks?.[dateString];
  const isSelected = dateString === value;
  const isToday = dateString === format.today;
  const isDisabled = dateString < (minDate ?? dateString) || dateString > (maxDate ?? dateString);
  const label = [isToday && t('common.time.today'), format.formatFullDate(dateString), mark?.label];

  return (
    <Touchable
      role="radio"
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(dateString)}
      style={[styles.cell, { height: touchTarget }]}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          maxScale={1.25}
          weight={isSelected || isToday ? 'bold' : 'regular'}
          color={isSelected ? 'inverse' : 'text'}
          style={[isDisabled && !isSelected && styles.disabled, marks && styles.markedNumber]}
        >
          {date.day}
        </Text>
        {mark && (
          <View style={styles.mark}>
            <Icon
              name={mark.icon}
              size={isElder ? 17 : 14}
              color={isSelected ? colors.inverse : tones[mark.tone].foreground}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', padding: 2 },
  day: {
    flex: 1,
    width: '100%',
    maxWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  disabled: { color: colors.textDisabled },
  markedNumber: { marginBottom: 10 },
  mark: { position: 'absolute', bottom: 3 },
});
