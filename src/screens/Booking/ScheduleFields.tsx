import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingOptions, Service, Slot, SlotOption } from '../../api/generated';
import { Card, Grid, MonthCalendar, Notice, OptionCard, TimeField } from '../../components';
import type { IconName } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

export interface ScheduleChoice {
  date?: string;
  slot?: Slot;
  appointmentTime?: string;
}

interface ScheduleFieldsProps {
  service: Service;
  options: BookingOptions;
  value: ScheduleChoice;
  /** Explains the appointment time. */
  timeHint?: string;
  /** Returns why a slot cannot be chosen, in addition to the server's reasons. */
  getSlotRestriction?: (slot: Slot) => string | undefined;
  onChange: (change: ScheduleChoice) => void;
}

const SLOT_ICONS: Record<Slot, IconName> = {
  morning: 'sunrise',
  afternoon: 'sun',
  evening: 'sunset',
  full_day: 'clock',
};

/** The calendar, with slots for home care or an appointment time for an escort. */
export function ScheduleFields({
  service,
  options,
  value,
  timeHint,
  getSlotRestriction,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();
  const reasons = options.slots.map(option => option.unavailableReason);

  function renderSlot({ slot, startTime, endTime, unavailableReason }: SlotOption): ReactElement {
    const restriction = getSlotRestriction?.(slot);
    const reason =
      restriction ??
      (unavailableReason && t(`booking.wizard.schedule.unavailable.${unavailableReason}`));
    // An overlapping slot stays tappable, because choosing it leads to the existing booking.
    const isDisabled =
      Boolean(restriction) || (unavailableReason !== null && unavailableReason !== 'overlap');
    return (
      <OptionCard
        key={slot}
        size="compact"
        icon={SLOT_ICONS[slot]}
        title={t(`codes.slot.${slot}`)}
        description={reason ?? formatTimeRange(startTime, endTime)}
        isSelected={slot === value.slot && !isDisabled}
        isDisabled={isDisabled}
        onPress={() => onChange({ slot })}
      />
    );
  }

  return (
    <>
      <Card style={styles.calendar}>
        <MonthCalendar
          value={value.date}
          minDate={options.minDate}
          maxDate={options.maxDate}
          onChange={date => onChange({ date })}
        />
      </Card>
      {service === 'escort' ? (
        <TimeField
          label={t('booking.wizard.schedule.appointmentTime')}
          hint={timeHint}
          value={value.appointmentTime}
          onChange={appointmentTime => onChange({ appointmentTime })}
        />
      ) : (
        <>
          {reasons.includes('too_soon') && (
            <Notice
              tone="warning"
              icon="clock"
              message={t('booking.errors.booking_too_soon', { minLeadHours: options.minLeadHours })}
            />
          )}
          {reasons.includes('too_far') && (
            <Notice
              tone="warning"
              icon="clock"
              message={t('booking.errors.booking_too_far', { maxLeadDays: options.maxLeadDays })}
            />
          )}
          <View role="radiogroup" aria-label={t('booking.wizard.schedule.slot')}>
            <Grid>{options.slots.map(renderSlot)}</Grid>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.sm },
});
