import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createBooking } from '../../../../dev/fake-api/handlers/booking';
import { createElder } from '../../../../dev/fake-api/handlers/family';
import { createDayDoses, createDose } from '../../../../dev/fake-api/handlers/medication';
import { fakeApi, renderScreen } from '../../../../dev/testing';

const somchai = createElder({ id: 'elder-2', name: 'Somchai Wongsa' });

it('offers to add or scan an elder when there is none', async () => {
  await renderScreen('Home');

  expect(await screen.findByRole('button', { name: 'Add an elder' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan elder’s QR' })).toBeOnTheScreen();
});

it("shows the chosen elder's doses after switching", async () => {
  fakeApi.tables.elders = [createElder(), somchai];
  fakeApi.tables.homeByElderId[somchai.id] = {
    dayDoses: createDayDoses([createDose({ name: 'Warfarin' })]),
  };
  await renderScreen('Home');

  fireEvent.press(await screen.findByRole('radio', { name: 'Somchai Wongsa' }));

  expect(await screen.findByText(/Warfarin/)).toBeOnTheScreen();
});

it('selects the first elder when the remembered one is gone', async () => {
  fakeApi.tables.elders = [createElder()];

  await renderScreen('Home', { selectedElderId: somchai.id });

  expect(await screen.findByRole('radio', { name: 'Malee Wongsa' })).toBeChecked();
});

it('loads in one request', async () => {
  fakeApi.tables.elders = [createElder()];

  await renderScreen('Home');

  await screen.findByRole('button', { name: 'Book care for Malee' });
  expect(fakeApi.listRequests('GET /home')).toHaveLength(1);
  expect(fakeApi.listRequests('GET /elders')).toHaveLength(0);
});

it("keeps the switcher when another elder's home cannot be loaded", async () => {
  fakeApi.tables.elders = [createElder(), somchai];
  await renderScreen('Home');
  const chip = await screen.findByRole('radio', { name: 'Somchai Wongsa' });
  fakeApi.disconnect('GET /home');

  fireEvent.press(chip);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Malee Wongsa' })).toBeOnTheScreen();
});

it('shows the first elder from the cache when switching back without a server', async () => {
  fakeApi.tables.elders = [createElder(), somchai];
  await renderScreen('Home');
  fireEvent.press(await screen.findByRole('radio', { name: 'Somchai Wongsa' }));
  await screen.findByText('Book care for Somchai');
  fakeApi.disconnect('GET /home');

  fireEvent.press(screen.getByRole('radio', { name: 'Malee Wongsa' }));

  await screen.findByText(/We couldn’t refresh this/);
  expect(screen.getByText('Book care for Malee')).toBeOnTheScreen();
});

it.each([
  [390, 'Live · Home care'],
  [320, 'Live'],
])('labels a visit in progress at width %i as "%s"', async (width, expectedLabel) => {
  const initialWindow = Dimensions.get('window');
  Dimensions.set({ window: { ...initialWindow, width, fontScale: 1 } });
  const elder = createElder();
  fakeApi.tables.elders = [elder];
  fakeApi.tables.homeByElderId[elder.id] = {
    nextBooking: createBooking({ status: 'in_progress' }),
  };

  await renderScreen('Home');

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  act(() => Dimensions.set({ window: initialWindow }));
});
