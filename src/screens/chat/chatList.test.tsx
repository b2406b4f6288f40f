import {screen} from '@testing-library/react-native';
import {
  buildMedia,
  buildMessage,
  buildThread,
} from '../../testing/chatFactories';
import {renderThread, sendText} from '../../testing/chatSteps';
import {buildClinic} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {fakeSocketServer} from '../../testing/fakeSocket';
import {FakeThread} from '../../testing/FakeThread';
import {
  disconnectNetwork,
  pressButton,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

let thread;

beforeEach(() => {
  thread = new FakeThread();
});

async function renderChatList() {
  const device = await renderApp();
  await pressButton(/^Chat/);
  return device;
}

function buildClinicThread(
  name,
  {sentAt = '2027-01-01T00:00Z', unreadCount = 0},
) {
  return buildThread({
    id: `thread-${name}`,
    clinic: buildClinic({id: name, name}),
    lastMessage: buildMessage({sentAt}),
    unreadCount,
  });
}

it('asks a guest to sign in', async () => {
  await renderApp({user: null});
  await pressButton('Look around first');

  await pressButton('Chat');

  expect(await screen.findByText('Ask before you visit')).toBeOnTheScreen();
});

it('leads from the empty list to Search', async () => {
  await renderChatList();

  await pressButton('Find a clinic');

  expect(screen.getByRole('button', {name: 'Search'})).toBeSelected();
});

it.each([
  ['See you tomorrow', {text: 'See you\ntomorrow'}],
  ['You: Thank you', {text: 'Thank you', senderRole: 'patient'}],
  ['Photo', {text: null, media: buildMedia()}],
])('previews the last message as "%s"', async (expectedPreview, message) => {
  thread.appendMessage(message);

  await renderChatList();

  expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
});

it('lists the most recent conversation first', async () => {
  fakeServer.setList('GET /threads', [
    buildClinicThread('Clinic A', {sentAt: '2027-01-01T00:00Z'}),
    buildClinicThread('Clinic B', {sentAt: '2027-01-02T00:00Z'}),
  ]);

  await renderChatList();

  const [firstName] = await screen.findAllByText(/^Clinic [AB]$/);
  expect(firstName).toHaveTextContent('Clinic B');
});

it('sums the unread counts on the tab', async () => {
  fakeServer.setList('GET /threads', [
    buildClinicThread('Clinic A', {unreadCount: 2}),
    buildClinicThread('Clinic B', {unreadCount: 3}),
  ]);

  await renderApp();

  expect(
    await screen.findByRole('button', {name: 'Chat, 5 unread'}),
  ).toBeOnTheScreen();
});

it('shows a live reply as unread', async () => {
  thread.appendMessage({senderRole: 'patient', text: 'Hello'});
  await renderChatList();
  await screen.findByText('You: Hello');

  await thread.sendReply('Good morning');

  expect(
    await screen.findByRole('button', {name: /1 unread.*Good morning/}),
  ).toBeOnTheScreen();
});

it('lists a clinic whose only message failed', async () => {
  thread.failSends();
  await renderThread();
  await sendText('Hello');

  await pressButton('Back');
  await pressButton('Chat');

  expect(
    await screen.findByRole('button', {name: /Not sent.*You: Hello/}),
  ).toBeOnTheScreen();
});

it('stops showing a failure once the list has the message', async () => {
  thread.failSends();
  await renderThread();
  await sendText('Hello');
  await screen.findByText('Not sent');
  await pressButton('Back');
  thread.storeMessage(fakeSocketServer.listPayloads('message:send')[0]);

  await pressButton('Chat');

  expect(
    await screen.findByLabelText(/^Test Clinic · [\d:]+ · You: Hello$/),
  ).toBeOnTheScreen();
});

it('opens an unread reply offline', async () => {
  thread.appendReplies(2);
  await renderChatList();
  await screen.findByText('Reply 2');
  await disconnectNetwork();

  await pressButton(/^Test Clinic/);

  expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
});

it('loads the list on Try again after a read error', async () => {
  fakeServer.setError('GET /threads', 500, 'internal_error');
  await renderChatList();
  await screen.findByText('This could not be loaded');
  fakeServer.setList('GET /threads', [buildThread()]);

  await pressButton('Try again');

  expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
});

it('shows the stored list after an offline restart', async () => {
  thread.appendMessage();
  const device = await renderChatList();
  await screen.findByText('Reply 1');
  await disconnectNetwork();

  await restartApp(device);
  await pressButton(/^Chat/);

  expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
});
