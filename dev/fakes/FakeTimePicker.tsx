import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, TextField } from '../../src/components';
import type { TimePickerProps } from '../../src/services';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Stands in for the system's time picker with a text field. */
export function FakeTimePicker({
  title,
  value,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [time, setTime] = useState(value);
  const isValid = TIME_PATTERN.test(time);

  function confirmTime(): void {
    if (isValid) {
      onConfirm(time);
    }
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.confirm')} isDisabled={!isValid} onPress={confirmTime} />}
    >
      <TextField label="HH:mm" value={time} onChangeText={setTime} onSubmitEditing={confirmTime} />
    </BottomSheet>
  );
}
