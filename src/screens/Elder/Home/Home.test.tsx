import { fireEvent, screen } from '@testing-library/react-native';

import { createElder } from '../../../../dev/fake-api/handlers/family';
import { fakeApi, renderScreen } from '../../../../dev/testing';
import { en } from '../../../i18n/en';

beforeEach(() => fakeApi.respond('GET /assistant/messages', { items: [], nextCursor: null }));

it.each([
  ['Create my profile', 'Full name'],
  ['My family already added me', 'Find my profile'],
  ['Ask the assistant', en.assistant.welcomeTitle],
])('opens "%s" for an elder without a profile', async (choice, expectedText) => {
  await renderScreen('Home', { role: 'elder' });

  fireEvent.press(await screen.findByText(choice));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the link code from My QR', async () => {
  fakeApi.tables.elders = [createElder()];
  const { getCurrentRoute } = await renderScreen('Home', { role: 'elder' });

  fireEvent.press(await screen.findByRole('button', { name: 'My QR' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'LinkCode', params: { elderId: 'elder-1' } });
});

it('opens the assistant from its tile', async () => {
  fakeApi.tables.elders = [createElder()];
  await renderScreen('Home', { role: 'elder' });

  fireEvent.press(await screen.findByRole('button', { name: 'Assistant' }));

  expect(await screen.findByText(en.assistant.welcomeTitle)).toBeOnTheScreen();
});

it.each([
  ['มาลี วงศ์สา', 'สวัสดี คุณมาลี'],
  ['คุณยายมาลี', 'สวัสดี คุณยายมาลี'],
  ['Malee', 'สวัสดี Malee'],
])('greets %s politely in Thai', async (displayName, expectedGreeting) => {
  await renderScreen('Home', { role: 'elder', language: 'th', user: { displayName } });

  expect(await screen.findByRole('heading', { name: expectedGreeting })).toBeOnTheScreen();
});

it('offers to call an ambulance when home cannot be loaded', async () => {
  fakeApi.disconnect('GET /home');

  await renderScreen('Home', { role: 'elder' });

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByRole('button', { name: en.emergency.callIfUrgent })).toBeOnTheScreen();
});
