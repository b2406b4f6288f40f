import {act, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildMedia} from '../testing/chatFactories';
import {
  listDraftFiles,
  openThreadScreen,
  renderThread,
  sendPhoto,
  sendText,
  stallResponse,
} from '../testing/chatSteps';
import {buildCredentials} from '../testing/factories';
import {fakeServer} from '../testing/fakeServer';
import {fakeSocketServer} from '../testing/fakeSocket';
import {FakeThread, SEND_MESSAGE_ROUTE} from '../testing/FakeThread';
import {fillField, pressButton, restartApp} from '../testing/renderApp';

let thread;
let device;

beforeEach(async () => {
  thread = new FakeThread();
  device = await renderThread();
});

/** Returns a function that answers the next upload. Later uploads succeed at once. */
function holdNextUpload() {
  let resolveUpload;
  const heldResponse = new Promise(resolve => (resolveUpload = resolve));
  fakeServer.setHandler(
    'POST /media',
    jest.fn(() => [201, buildMedia()]).mockReturnValueOnce(heldResponse),
  );
  return response => act(async () => resolveUpload(response));
}

describe('delivery', () => {
  it('shows Sending until the acknowledgement', async () => {
    fakeSocketServer.setHandler('message:send', stallResponse);

    await sendText('Hello');

    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });

  it('sends over the socket while it is connected', async () => {
    await sendText('Hello');

    await screen.findByText('Sent');
    expect(fakeServer.listRequests(SEND_MESSAGE_ROUTE)).toEqual([]);
  });

  it('shows one sent message when a lost acknowledgement causes a repeat', async () => {
    fakeSocketServer.setHandler('message:send', request => {
      thread.storeMessage(request);
      throw new Error('operation has timed out');
    });

    await sendText('Hello');

    await screen.findByText('Sent');
    expect(screen.getAllByText('Hello')).toHaveLength(1);
    expect(thread.messages).toHaveLength(1);
  });

  it('reports no failure for a message whose event arrived', async () => {
    thread.failSends();
    fakeSocketServer.setHandler('message:send', request => {
      fakeSocketServer.socket.emit('message:new', thread.storeMessage(request));
      throw new Error('operation has timed out');
    });
    AccessibilityInfo.announceForAccessibility.mockClear();

    await sendPhoto(device);

    await waitFor(() => expect(listDraftFiles(device)).toEqual([]));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('sends a text after the photo that precedes it', async () => {
    const finishUpload = holdNextUpload();
    await sendPhoto(device);
    await sendText('It hurts here');

    await finishUpload([201, buildMedia()]);

    await waitFor(() =>
      expect(thread.messages).toMatchObject([
        {media: buildMedia()},
        {text: 'It hurts here'},
      ]),
    );
  });

  it('resumes a message that a restart interrupted', async () => {
    fakeSocketServer.setHandler('message:send', stallResponse);
    await sendText('Hello');
    thread.acceptSends();

    await restartApp(device);

    await waitFor(() =>
      expect(thread.messages).toMatchObject([{text: 'Hello'}]),
    );
  });
});

it('resumes a message at the sign-in that follows an expired one', async () => {
  thread.failSends();
  fakeServer.setError(SEND_MESSAGE_ROUTE, 401, 'unauthorized');
  fakeServer.setError('POST /auth/refresh', 401, 'unauthorized');
  fakeServer.setResponse('POST /auth/login', buildCredentials());
  await sendText('Hello');
  await fillField('E-mail', 'patient@example.com');
  await fillField('Password', 'correct-password');
  thread.acceptSends();

  await pressButton('Sign in');

  await waitFor(() => expect(thread.messages).toMatchObject([{text: 'Hello'}]));
});

describe('failed message', () => {
  beforeEach(async () => {
    thread.failSends();
    await sendText('Hello');
    await screen.findByText('Not sent');
    thread.acceptSends();
  });

  it('is sent on Retry', async () => {
    await pressButton('Retry this message');

    await screen.findByText('Sent');
    expect(thread.messages).toMatchObject([{text: 'Hello'}]);
  });

  it('still waits for Retry after a restart', async () => {
    await restartApp(device);
    await openThreadScreen();

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(thread.messages).toEqual([]);
  });

  it('is removed once Delete is confirmed', async () => {
    await pressButton('Delete');
    await pressButton('Delete message');

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('stays when Delete is dismissed', async () => {
    await pressButton('Delete');
    await pressButton('Keep message');

    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  it('turns into a sent message when the server did store it', async () => {
    const [request] = fakeSocketServer.listPayloads('message:send');

    await fakeSocketServer.emitEvent(
      'message:new',
      thread.storeMessage(request),
    );

    await screen.findByText('Sent');
    expect(screen.queryByText('Not sent')).toBeNull();
  });
});

describe('photo', () => {
  it('shows progress during the upload', async () => {
    fakeServer.setHandler('POST /media', stallResponse);

    await sendPhoto(device);

    expect(
      screen.getByRole('progressbar', {name: 'Uploading the photo'}),
    ).toBeOnTheScreen();
  });

  it('offers Retry in a toast when the upload fails after leaving the thread', async () => {
    const finishUpload = holdNextUpload();
    await sendPhoto(device);
    await pressButton('Back');
    await finishUpload([500, {code: 'internal_error'}]);

    await pressButton('Retry');

    await waitFor(() => expect(thread.messages).toHaveLength(1));
  });

  it('deletes the draft file once the photo is sent', async () => {
    await sendPhoto(device);

    await screen.findByText('Sent');
    expect(listDraftFiles(device)).toEqual([]);
  });

  it.each([
    [500, 'internal_error'],
    [429, 'rate_limited'],
  ])('stays queued for Retry after status %i', async (status, code) => {
    fakeServer.setError('POST /media', status, code);
    await sendPhoto(device);
    await screen.findByText('Not sent');
    fakeServer.setResponse('POST /media', buildMedia(), 201);

    await pressButton('Retry this message');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it.each([
    [415, 'unsupported_media_type', 'Only JPEG and PNG photos can be sent.'],
    [413, 'payload_too_large', 'The photo is too large. The limit is 10 MB.'],
  ])('is never retried after status %i', async (status, code, expectedText) => {
    fakeServer.setError('POST /media', status, code);
    await sendPhoto(device);
    await screen.findByText('Not sent');

    await restartApp(device);
    await openThreadScreen();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
    expect(fakeServer.listRequests('POST /media')).toHaveLength(1);
  });
});

describe('uploaded photo whose message failed', () => {
  beforeEach(async () => {
    thread.failSends();
    await sendPhoto(device);
    await screen.findByText('Not sent');
  });

  it('is not uploaded again on Retry', async () => {
    thread.acceptSends();

    await pressButton('Retry this message');

    await screen.findByText('Sent');
    expect(fakeServer.listRequests('POST /media')).toHaveLength(1);
  });

  it('is uploaded again when the server has deleted the upload', async () => {
    const refusal = {
      code: 'invalid_request',
      fieldErrors: {mediaId: 'Unknown'},
    };
    fakeServer.setResponse('POST /media', buildMedia('media-2'), 201);
    fakeServer.setHandler(
      SEND_MESSAGE_ROUTE,
      jest
        .fn(({body}) => [201, thread.storeMessage(body)])
        .mockReturnValueOnce([400, refusal]),
    );

    await pressButton('Retry this message');

    await screen.findByText('Sent');
    expect(thread.messages).toMatchObject([{media: {id: 'media-2'}}]);
  });
});
