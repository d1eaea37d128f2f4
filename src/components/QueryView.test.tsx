import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../dev/testing';
import { QueryView } from './QueryView';
import { Text } from './Text';

const NETWORK_ERROR = { status: 'FETCH_ERROR' };

async function renderQuery(result: { currentData?: string[]; error?: unknown }) {
  const query = { isFetching: false, refetch: jest.fn(), ...result };
  await renderComponent(
    <QueryView query={query} isEmpty={names => names.length === 0} empty={<Text>No names</Text>}>
      {names => <Text>{names.join()}</Text>}
    </QueryView>,
  );
  return query;
}

describe('QueryView', () => {
  it('shows a skeleton before the first response', async () => {
    await renderQuery({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderQuery({ currentData: [] });

    expect(screen.getByText('No names')).toBeOnTheScreen();
  });

  it('retries a failed first load', async () => {
    const query = await renderQuery({ error: NETWORK_ERROR });

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data, with a warning, when a refresh fails', async () => {
    await renderQuery({ currentData: ['Malee'], error: NETWORK_ERROR });

    expect(screen.getByText('Malee')).toBeOnTheScreen();
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });
});
