import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi, pressButton, renderScreen, services } from '../../../../dev/testing';

const MESSAGE = {
  id: 'message-1',
  question: 'How do I book?',
  text: 'Tap Book.',
  kind: 'answer',
  phoneNumbers: [],
  target: null,
  suggestions: [],
  at: '2027-01-11T02:00:00.000Z',
};

function renderChat(items = [], options = {}) {
  fakeApi.respond('GET /assistant/messages', { items, nextCursor: null });
  return renderScreen('Assistant', options);
}

async function sendQuestion(text) {
  fireEvent.changeText(await screen.findByLabelText('Type a question'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('shows the reply with the note that it is not medical advice', async () => {
  await renderChat();
  fakeApi.respond('POST /assistant/messages', MESSAGE);

  await pressButton('How much does it cost?');

  expect(await screen.findByText('Tap Book.')).toBeOnTheScreen();
  expect(screen.getByText('This is not medical advice.')).toBeOnTheScreen();
});

it('shows a typing indicator until the reply arrives', async () => {
  await renderChat();
  fakeApi.respond('POST /assistant/messages', MESSAGE);
  const resume = fakeApi.delay('POST /assistant/messages');

  await sendQuestion('How do I book?');

  expect(await screen.findByLabelText('The assistant is typing')).toBeOnTheScreen();
  resume();
  await screen.findByText('Tap Book.');
});

it('retries a failed message under the same ID', async () => {
  await renderChat();
  fakeApi.fail('POST /assistant/messages', 503, { code: 'service_unavailable' });
  await sendQuestion('How do I book?');

  await pressButton('Try again');
  await screen.findByRole('button', { name: 'Try again' });

  const [firstRequest, secondRequest] = fakeApi.listRequests('POST /assistant/messages');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('returns a refused message to the input', async () => {
  await renderChat();
  fakeApi.fail('POST /assistant/messages', 400, {
    code: 'message_too_long',
    details: { maxCharacterCount: 1000 },
  });
  await sendQuestion('A long story');
  await screen.findByText('Please keep your message to 1000 characters.');

  await pressButton('Edit message');

  expect(screen.getByLabelText('Type a question')).toHaveDisplayValue('A long story');
});

it('keeps a failed question when another is sent', async () => {
  await renderChat();
  const reconnect = fakeApi.disconnect('POST /assistant/messages');
  await sendQuestion('A long story');
  await screen.findByRole('button', { name: 'Try again' });
  reconnect();
  fakeApi.respond('POST /assistant/messages', MESSAGE);

  await sendQuestion('How do I book?');

  await screen.findByText('Tap Book.');
  expect(screen.getByText('A long story')).toBeOnTheScreen();
});

it('keeps the draft when a failed question returns to the input', async () => {
  await renderChat();
  fakeApi.disconnect('POST /assistant/messages');
  await sendQuestion('How do I book');
  fireEvent.changeText(screen.getByLabelText('Type a question'), 'for Sunday?');

  await pressButton('Edit message');

  expect(screen.getByLabelText('Type a question')).toHaveDisplayValue('How do I book for Sunday?');
});

it('keeps a draft editable, but not sendable, when the connection drops', async () => {
  const { setOnline } = await renderChat();
  fireEvent.changeText(await screen.findByLabelText('Type a question'), 'How do I');

  setOnline(false);

  expect(screen.getByLabelText('Type a question')).toHaveDisplayValue('How do I');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('dials the number of an emergency reply', async () => {
  await renderChat([{ ...MESSAGE, kind: 'emergency', phoneNumbers: ['1669', '1367'] }]);

  await pressButton('Call 1367');

  expect(services.linking.dialPhone).toHaveBeenCalledWith('1367');
});

it('offers the ambulance number while offline', async () => {
  await renderChat([], { isOnline: false });

  await pressButton(/1669/);

  expect(services.linking.dialPhone).toHaveBeenCalledWith('1669');
});

it('disables the starter questions while offline', async () => {
  await renderChat([], { isOnline: false });

  expect(await screen.findByRole('button', { name: 'How much does it cost?' })).toBeDisabled();
});

it('hides the suggested questions while offline', async () => {
  const { setOnline } = await renderChat([{ ...MESSAGE, suggestions: ['How do I pay?'] }]);
  await screen.findByRole('button', { name: 'How do I pay?' });

  setOnline(false);

  expect(screen.queryByRole('button', { name: 'How do I pay?' })).toBeNull();
});
