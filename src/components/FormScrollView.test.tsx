import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, View } from 'react-native';

import { renderComponent } from '../../dev/testing';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

/** The viewport spans 100 to 400 in the window, and is scrolled by 50. The field is 100 high. */
async function renderField(fieldTop: number) {
  const scrollRef = createRef();
  await renderComponent(
    <FormScrollView ref={scrollRef}>
      <TextField label="Note" value="" multiline />
    </FormScrollView>,
  );
  const scrollTo = jest.fn();
  const viewport = { measureInWindow: callback => callback(0, 100, 390, 300) };
  Object.assign(scrollRef.current, { scrollTo, getNativeScrollRef: () => viewport });
  View.prototype.measureInWindow.mockImplementation(callback => callback(0, fieldTop, 350, 100));
  fireEvent.scroll(screen.getByLabelText('Note'), { nativeEvent: { contentOffset: { y: 50 } } });
  return scrollTo;
}

const focusField = () => fireEvent(screen.getByLabelText('Note'), 'focus');
const emitKeyboardEvent = name => act(() => DeviceEventEmitter.emit(name, { endCoordinates: {} }));

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

it('scrolls to the focused field when the keyboard covers it', async () => {
  const scrollTo = await renderField(500);
  focusField();

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

it('scrolls to a field that is focused while the keyboard is open', async () => {
  const scrollTo = await renderField(500);
  emitKeyboardEvent('keyboardDidShow');

  focusField();

  expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

it('does not scroll to a visible field', async () => {
  const scrollTo = await renderField(150);
  focusField();

  emitKeyboardEvent('keyboardDidShow');

  expect(scrollTo).not.toHaveBeenCalled();
});
