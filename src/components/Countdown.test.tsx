import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, renderComponent } from '../../dev/testing';
import { Countdown } from './Countdown';

it('ticks without rendering its parent again', async () => {
  const until = new Date(fakeApi.now.getTime() + 300_000).toISOString();
  const Parent = jest.fn(() => <Countdown testID="countdown" until={until} />);
  await renderComponent(<Parent />);
  const initialText = screen.getByTestId('countdown').props.children;

  await waitFor(() => expect(screen.queryByText(initialText)).toBeNull());

  expect(Parent).toHaveBeenCalledTimes(1);
});
