import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { usePhoneServices } from '../services';
import { BottomSheet } from './BottomSheet';
import type { FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** Dates are `YYYY-MM-DD`. */
  value: string | null | undefined;
  minDate?: string;
  maxDate?: string;
  placeholder?: string;
  onChange: (date: string) => void;
}

interface TimeFieldProps extends FieldProps {
  /** Times are `HH:mm`. */
  value: string | null | undefined;
  onChange: (time: string) => void;
}

const INITIAL_PICKER_TIME = '09:00';

export function DateField({
  value,
  minDate,
  maxDate,
  placeholder,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueLabel={value ? formatDate(value) : undefined}
        placeholder={placeholder ?? t('common.calendar.chooseDate')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <MonthCalendar
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={date => {
            onChange(date);
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

/** Opens the platform's time picker, so it is for phone screens only. */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { TimePicker } = usePhoneServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="clock"
        valueLabel={value ? formatTime(value) : undefined}
        placeholder={t('common.calendar.chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePicker
          title={fieldProps.label}
          value={value ?? INITIAL_PICKER_TIME}
          onCancel={() => setIsOpen(false)}
          onConfirm={time => {
            setIsOpen(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}
