import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../../components';
import type { TimePickerProps } from '../types';

// The pickers work on a Date in the device's zone. Only its hour and minute are used, on a fixed
// day without a daylight-saving change.
function toDate(time: string): Date {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(2025, 0, 15, hour, minute);
}

function toTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(part => String(part).padStart(2, '0')).join(':');
}

/** The component form reopens the dialog whenever a callback changes, so this opens it once. */
function AndroidTimePicker({ value, onConfirm, onCancel }: TimePickerProps): null {
  const { t } = useTranslation();
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toTime(date)));
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toDate(value),
      positiveButton: { label: t('common.confirm') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [t, value]);

  return null;
}

function IosTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(() => toDate(value));

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.confirm')} onPress={() => onConfirm(toTime(date))} />}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        // iOS has no is24Hour option; this locale has a 24-hour clock.
        locale="en-GB"
        themeVariant="light"
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
