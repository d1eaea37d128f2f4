import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressButton, renderComponent } from '../../dev/testing';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

async function renderSheet(hasUnsavedChanges: boolean) {
  const onClose = jest.fn();
  await renderComponent(
    <BottomSheet
      isVisible
      title="Note"
      hasUnsavedChanges={hasUnsavedChanges}
      footer={<Button label="Save" onPress={jest.fn()} />}
      onClose={onClose}
    >
      <Text>Content</Text>
    </BottomSheet>,
  );
  return onClose;
}

const pressScrim = () =>
  fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

afterEach(() => jest.restoreAllMocks());

it('closes at once without changes', async () => {
  const onClose = await renderSheet(false);

  pressScrim();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('asks before closing with changes', async () => {
  const onClose = await renderSheet(true);

  pressScrim();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('closes once the changes are discarded', async () => {
  const onClose = await renderSheet(true);
  await pressButton('Close');

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('restores the footer when editing continues', async () => {
  await renderSheet(true);
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('closes only the keyboard when the scrim is pressed while typing', async () => {
  const onClose = await renderSheet(false);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  pressScrim();

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
