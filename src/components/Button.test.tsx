import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderComponent } from '../../dev/testing';
import { ThemeProvider } from '../theme';
import { Button } from './Button';

describe('Button', () => {
  it('says why it is disabled', async () => {
    await renderComponent(
      <Button label="Continue" disabledReason="Choose a date" onPress={jest.fn()} />,
    );

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen.getByText('Choose a date')).toBeOnTheScreen();
  });

  it('disables a write offline, with a notice', async () => {
    await renderComponent(<Button label="Save" requiresConnection onPress={jest.fn()} />, {
      isOnline: false,
    });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to do this')).toBeOnTheScreen();
  });

  it('ignores a press while loading', async () => {
    const onPress = jest.fn();
    await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('leaves room for stacked Thai marks at 200% text size', async () => {
    await renderComponent(
      <ThemeProvider textScale={2}>
        <Button label="ผู้ป่วยที่นี่" onPress={jest.fn()} />
      </ThemeProvider>,
    );

    const label = screen.getByText('ผู้ป่วยที่นี่');
    expect(label).toHaveStyle({ fontSize: 32, lineHeight: 55 });
    expect(label).toHaveProp('maxFontSizeMultiplier', 1);
    expect(StyleSheet.flatten(screen.getByRole('button').props.style)).not.toHaveProperty('height');
  });
});
