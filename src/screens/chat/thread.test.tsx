import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {
  openThreadScreen,
  reconnectNetwork,
  renderThread,
  setAppFocused,
} from '../../testing/chatSteps';
import {fakeServer} from '../../testing/fakeServer';
import {fakeSocketServer} from '../../testing/fakeSocket';
import {FakeThread, LIST_MESSAGES_ROUTE} from '../../testing/FakeThread';
import {
  disconnectNetwork,
  openScreen,
  pressButton,
  restartApp,
} from '../../testing/renderApp';
import {addDays, getToday} from '../../utils/dates';

let thread;

beforeEach(() => {
  thread = new FakeThread();
});

/** Oldest first. Without layout the list mounts only its first rows, so this reads its data. */
function listLoadedMessages() {
  return screen.getByLabelText('Messages').props.data.toReversed();
}

function scrollToOldestMessage() {
  fireEvent(screen.getByLabelText('Messages'), 'endReached');
}

function scrollToOffset(y) {
  fireEvent.scroll(screen.getByLabelText('Messages'), {
    nativeEvent: {
      contentOffset: {y},
      contentSize: {height: 5000},
      layoutMeasurement: {height: 600},
    },
  });
}

describe('new thread', () => {
  it('says that chat is not for emergencies', async () => {
    await renderThread();

    expect(screen.getByText(/In an emergency, call 119/)).toBeOnTheScreen();
  });

  it.each([
    'What effects can I expect?',
    'Does acupuncture hurt?',
    'Are there any side effects?',
    'How many visits will I need?',
    'Can I come with my family?',
  ])('sends "%s" with one tap', async text => {
    await renderThread();

    await pressButton(text);

    await screen.findByText('Sent');
    expect(thread.messages).toMatchObject([{text}]);
  });
});

describe('messages', () => {
  it('shows one separator for each day', async () => {
    const yesterday = addDays(getToday(), -1);
    thread.appendMessage({sentAt: `${yesterday}T09:00`});
    thread.appendMessage({sentAt: `${yesterday}T23:59`});
    thread.appendMessage({sentAt: `${getToday()}T00:00`});

    await renderThread();

    expect(await screen.findAllByText('Yesterday')).toHaveLength(1);
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  it('shows Read once the clinic has read a message', async () => {
    thread.appendMessage({senderRole: 'patient'});
    await renderThread();
    await screen.findByText('Sent');

    await fakeSocketServer.emitEvent('thread:read', {
      threadId: 'thread-1',
      sequence: 1,
    });

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  it('reads an arriving reply to a screen reader', async () => {
    thread.appendMessage();
    await renderThread();
    await screen.findByText('Reply 1');

    await thread.sendReply('Good morning');

    await screen.findByText('Good morning');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Test Clinic: Good morning',
    );
  });

  it('copies the text on a long press', async () => {
    thread.appendMessage();
    const device = await renderThread();

    await userEvent.longPress(await screen.findByText('Reply 1'));

    expect(device.clipboard.copyText).toHaveBeenCalledWith('Reply 1');
  });

  it('fetches a reply whose event was lost when the next one arrives', async () => {
    thread.appendMessage();
    await renderThread();
    await screen.findByText('Reply 1');
    thread.appendMessage({text: 'Without event'});

    await thread.sendReply('With event');

    await waitFor(() => expect(listLoadedMessages()).toEqual(thread.messages));
  });

  it('keeps the thread of an unlisted clinic readable', async () => {
    thread.appendMessage();
    fakeServer.setError('GET /clinics/clinic-1', 404, 'not_found');

    await renderThread();

    expect(await screen.findByText('Reply 1')).toBeOnTheScreen();
  });

  it('shows the stored messages after an offline restart', async () => {
    thread.appendReplies(2);
    const device = await renderThread();
    await screen.findByText('Reply 1');
    await disconnectNetwork();

    await restartApp(device);
    await openThreadScreen();

    expect(listLoadedMessages()).toEqual(thread.messages);
  });
});

describe('paging', () => {
  it('opens a thread of 10,000 messages with one page request', async () => {
    thread.appendReplies(10_000);
    thread.readSequence = 10_000;

    await renderThread();

    await screen.findByText('Reply 10000');
    expect(fakeServer.listRequests(LIST_MESSAGES_ROUTE)).toMatchObject([
      {query: {limit: '50'}},
    ]);
  });

  it('loads the previous page on scroll', async () => {
    thread.appendReplies(120);
    await renderThread();
    await screen.findByText('Reply 120');

    scrollToOldestMessage();

    await waitFor(() =>
      expect(listLoadedMessages()).toEqual(thread.messages.slice(20)),
    );
  });

  it('offers Try again when the previous page fails', async () => {
    thread.appendReplies(120);
    await renderThread();
    await screen.findByText('Reply 120');
    fakeServer.setError(LIST_MESSAGES_ROUTE, 500, 'internal_error');

    scrollToOldestMessage();

    expect(await screen.findByText('Try again')).toBeOnTheScreen();
  });

  it('keeps the oldest message when a reply overflows the page', async () => {
    thread.appendReplies(50);
    await renderThread();
    await screen.findByText('Reply 50');

    await thread.sendReply('One more');

    await waitFor(() => expect(listLoadedMessages()).toEqual(thread.messages));
  });

  it('shows all 60 replies that arrived while offline, in order', async () => {
    thread.appendMessage();
    await renderThread();
    await screen.findByText('Reply 1');
    await disconnectNetwork();
    thread.appendReplies(60);

    await reconnectNetwork();
    await screen.findByText('Reply 61');
    scrollToOldestMessage();

    await waitFor(() => expect(listLoadedMessages()).toEqual(thread.messages));
  });
});

describe('read state', () => {
  async function renderReadThread() {
    thread.appendMessage();
    await renderThread();
    await waitFor(() => expect(thread.unreadCount).toBe(0));
  }

  it('clears the tab badge when the thread was opened', async () => {
    await renderReadThread();

    await pressButton('Back');

    expect(await screen.findByLabelText('Chat')).toBeOnTheScreen();
  });

  it('marks a reply as read while the thread is open', async () => {
    await renderReadThread();

    await thread.sendReply('Good morning');

    await waitFor(() => expect(thread.unreadCount).toBe(0));
  });

  it('leaves one unread when a reply arrives with the app in the background', async () => {
    await renderReadThread();
    await disconnectNetwork();
    await setAppFocused(false);
    await thread.sendReply('Good morning');

    // The socket is closed in the background, but a reconnect still refetches the thread.
    await reconnectNetwork();

    await screen.findByText('Good morning');
    expect(fakeServer.listRequests('POST /threads/thread-1/read')).toEqual([]);
    expect(thread.unreadCount).toBe(1);
  });

  it('marks that reply as read on return to the foreground', async () => {
    await renderReadThread();
    await setAppFocused(false);
    await thread.sendReply('Good morning');

    await setAppFocused(true);

    await waitFor(() => expect(thread.unreadCount).toBe(0));
  });

  it('counts a reply as unread while the list is scrolled back', async () => {
    await renderReadThread();
    scrollToOffset(600);

    await thread.sendReply('Good morning');

    await screen.findByLabelText('Go to the newest message · 1 unread');
    expect(thread.unreadCount).toBe(1);
  });

  it('marks that reply as read on scrolling to it', async () => {
    await renderReadThread();
    scrollToOffset(600);
    await thread.sendReply('Good morning');

    scrollToOffset(0);

    await waitFor(() => expect(thread.unreadCount).toBe(0));
  });

  it('leaves a reply unread while another screen covers the thread', async () => {
    await renderReadThread();
    await openScreen('Coupons');

    await thread.sendReply('Good morning');

    await screen.findByText('Good morning', {includeHiddenElements: true});
    expect(thread.unreadCount).toBe(1);
  });
});
