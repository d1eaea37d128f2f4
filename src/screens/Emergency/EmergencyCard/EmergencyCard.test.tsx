import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi, renderScreen, services } from '../../../../dev/testing';

const renderCard = () => renderScreen('EmergencyCard', { params: { elderId: 'elder-1' } });

it('lists the current medicines', async () => {
  await renderCard();

  expect(await screen.findByText('Warfarin 3 mg')).toBeOnTheScreen();
});

it('calls a family contact', async () => {
  await renderCard();

  fireEvent.press(await screen.findByRole('button', { name: 'Call Poom' }));

  expect(services.linking.dialPhone).toHaveBeenCalledWith('+66810000005');
});

it('calls 1669 even when the card cannot load', async () => {
  fakeApi.disconnect('GET /elders/:elderId/emergency-card');
  await renderCard();
  await screen.findByRole('button', { name: 'Try again' });

  fireEvent.press(screen.getByRole('button', { name: 'Call 1669' }));

  expect(services.linking.dialPhone).toHaveBeenCalledWith('1669');
});

it('labels the coordinates in Thai', async () => {
  await renderScreen('EmergencyCard', { params: { elderId: 'elder-1' }, language: 'th' });

  expect(await screen.findByText(/^พิกัด 13\./)).toBeOnTheScreen();
});

it('does not ask for an elder while the elders are loading', async () => {
  fakeApi.delay('GET /home');

  await renderScreen('EmergencyCard');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add an elder' })).toBeNull();
});

it('leads a family without an elder to the profile form', async () => {
  const { getCurrentRoute } = await renderScreen('EmergencyCard');

  fireEvent.press(await screen.findByRole('button', { name: 'Add an elder' }));

  expect(getCurrentRoute()?.name).toBe('AddElder');
});
