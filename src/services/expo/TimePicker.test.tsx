import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../../dev/testing';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function getNativeProps() {
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return jest.mocked(picker).mock.lastCall[0];
}

async function renderPicker() {
  const onConfirm = jest.fn();
  await renderComponent(
    <TimePicker title="Time" value="08:30" onConfirm={onConfirm} onCancel={jest.fn()} />,
  );
  return onConfirm;
}

it('opens at the given hour and minute', async () => {
  await renderPicker();

  const { value } = getNativeProps();

  expect([value.getHours(), value.getMinutes()]).toEqual([8, 30]);
});

it('confirms the chosen time as HH:mm', async () => {
  const onConfirm = await renderPicker();

  act(() => getNativeProps().onValueChange({}, new Date(2025, 0, 15, 7, 5)));
  // Android's dialog has its own confirm button.
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  }

  expect(onConfirm.mock.calls).toEqual([['07:05']]);
});
