import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  Card,
  ChipGroup,
  Field,
  Icon,
  IconButton,
  Row,
  Text,
  TimeField,
  Touchable,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePhoneServices } from '../../../services';
import { colors, radii, spacing, useTheme } from '../../../theme';
import { MAX_TIME_COUNT, type MedicationFormValues } from './schema';

/** The four boxes of a Thai pharmacy label. A box is ticked by any time in `[from, until)`. */
const DAY_PARTS = [
  { key: 'morning', icon: 'sunrise', time: '08:00', from: '04:00', until: '11:00' },
  { key: 'midday', icon: 'sun', time: '12:00', from: '11:00', until: '16:00' },
  { key: 'evening', icon: 'sunset', time: '18:00', from: '16:00', until: '20:00' },
  { key: 'bedtime', icon: 'moon', time: '21:00', from: '20:00', until: '24:00' },
] as const;

const MEAL_CHOICES = ['before_food', 'with_food', 'after_food', 'anyTime'] as const;
const MIN_FOUR_COLUMN_WIDTH = 375;
const INITIAL_PICKER_TIME = '15:00';

export function TimesSection({
  control,
}: {
  control: Control<MedicationFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { isElder, isStacked } = useTheme();
  const hasTwoColumns = useWindowDimensions().width < MIN_FOUR_COLUMN_WIDTH || isElder || isStacked;
  const { TimePicker, haptics } = usePhoneServices();
  const { field: times, fieldState } = useController({ control, name: 'times' });
  const { field: mealTiming } = useController({ control, name: 'mealTiming' });
  const [isAdding, setIsAdding] = useState(false);

  function setTimes(nextTimes: string[]): void {
    times.onChange([...nextTimes].sort());
  }

  function renderDayPart({
    key,
    icon,
    time,
    from,
    until,
  }: (typeof DAY_PARTS)[number]): ReactElement {
    const otherTimes = times.value.filter(value => value < from || value >= until);
    const isSelected = otherTimes.length < times.value.length;
    return (
      <Touchable
        key={key}
        role="checkbox"
        aria-label={t(`medication.form.${key}`)}
        aria-checked={isSelected}
        onPress={() => {
          haptics.notifySelection();
          setTimes(isSelected ? otherTimes : [...otherTimes, time]);
        }}
        style={[styles.dayPart, hasTwoColumns && styles.wideDayPart, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? 'check-circle' : icon}
          size={24}
          color={isSelected ? colors.inverse : colors.primary}
        />
        <Text
          variant="caption"
          weight="semibold"
          maxScale={1.75}
          color={isSelected ? 'inverse' : 'text'}
        >
          {t(`medication.form.${key}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card title={t('medication.form.timesSection')}>
      <Field error={fieldState.error?.message}>
        <Row role="group" aria-label={t('medication.form.times')} isWrapping gap="sm">
          {DAY_PARTS.map(renderDayPart)}
        </Row>
        {times.value.map((time, index) => {
          const otherTimes = times.value.filter((_, otherIndex) => otherIndex !== index);
          return (
            <Row key={index} gap="xs" style={styles.timeRow}>
              <View style={styles.fill}>
                <TimeField
                  label={t('medication.form.timeLabel', { number: index + 1 })}
                  isLabelHidden
                  value={time}
                  onChange={nextTime => setTimes([...otherTimes, nextTime])}
                />
              </View>
              <IconButton
                icon="x"
                variant="plain"
                label={t('medication.form.removeTime', { time: formatTime(time) })}
                onPress={() => setTimes(otherTimes)}
              />
            </Row>
          );
        })}
      </Field>
      {times.value.length < MAX_TIME_COUNT && (
        <Button
          label={t('medication.form.addTime')}
          icon="plus"
          variant="tinted"
          size="compact"
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <TimePicker
          title={t('medication.form.addTime')}
          value={INITIAL_PICKER_TIME}
          onCancel={() => setIsAdding(false)}
          onConfirm={time => {
            setIsAdding(false);
            setTimes([...times.value, time]);
          }}
        />
      )}
      <ChipGroup
        label={t('medication.form.mealTiming')}
        options={MEAL_CHOICES.map(value => ({ value, label: t(`medication.form.${value}`) }))}
        value={mealTiming.value ?? 'anyTime'}
        onChange={value => mealTiming.onChange(value === 'anyTime' ? null : value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  timeRow: { marginTop: spacing.xs },
  dayPart: {
    flexGrow: 1,
    flexBasis: 64,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  wideDayPart: { flexBasis: '45%' },
  selected: { backgroundColor: colors.primary },
});
