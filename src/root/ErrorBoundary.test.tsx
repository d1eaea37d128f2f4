import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../dev/testing';
import { Text } from '../components';

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getContent = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{getContent()}</Text>;
  await renderComponent(<Content />);
  getContent.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Open again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
