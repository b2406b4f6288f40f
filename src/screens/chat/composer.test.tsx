import {act, screen} from '@testing-library/react-native';
import {buildPickedPhoto} from '../../testing/chatFactories';
import {
  listDraftFiles,
  openThreadScreen,
  pickPhoto,
  renderThread,
  sendText,
  stallResponse,
} from '../../testing/chatSteps';
import {fakeServer} from '../../testing/fakeServer';
import {FakeThread} from '../../testing/FakeThread';
import {
  disconnectNetwork,
  fillField,
  pressButton,
  restartApp,
} from '../../testing/renderApp';
import * as textBubbleModule from './TextBubble';

let thread;

beforeEach(() => {
  thread = new FakeThread();
});

describe('text', () => {
  it('empties the field after sending', async () => {
    await renderThread();

    await sendText('Hello');

    await screen.findByText('Sent');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('sends 2,000 emoji', async () => {
    const text = '😀'.repeat(2000);
    await renderThread();

    await sendText(text);

    await screen.findByText('Sent');
    expect(thread.messages).toMatchObject([{text}]);
  });

  it('refuses 2,001 characters and names the limit', async () => {
    await renderThread();

    await fillField('Message', 'あ'.repeat(2001));

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('disables Send for whitespace', async () => {
    await renderThread();

    await fillField('Message', ' \u3000\n');

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('disables Send while offline', async () => {
    await renderThread();
    await fillField('Message', 'Hello');

    await disconnectNetwork();

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('keeps unsent text after a restart', async () => {
    const device = await renderThread();
    await fillField('Message', 'Hello');

    await restartApp(device);
    await openThreadScreen();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  // Remounting the field or changing its value would end the keyboard's conversion.
  it('leaves the field untouched when a reply arrives during kana conversion', async () => {
    await renderThread();
    await fillField('Message', 'かたこり');
    const field = screen.getByLabelText('Message');

    await thread.sendReply('Good morning');

    await screen.findByText('Good morning');
    expect(field).toBeOnTheScreen();
    expect(field).toHaveDisplayValue('かたこり');
  });

  it('does not re-render the messages while typing', async () => {
    const renderBubble = jest.spyOn(textBubbleModule, 'TextBubble');
    thread.appendReplies(3);
    await renderThread();
    await screen.findByText('Reply 3');

    await fillField('Message', 'Hello');

    expect(renderBubble).toHaveBeenCalledTimes(3);
  });
});

describe('photo', () => {
  it('does not request the photo library before Attach', async () => {
    const device = await renderThread();

    expect(device.photoPicker.pickPhoto).not.toHaveBeenCalled();
  });

  it('previews a picked photo without uploading it', async () => {
    const device = await renderThread();

    await pickPhoto(device);

    await screen.findByText('Only this clinic will see the photo.');
    expect(fakeServer.listRequests('POST /media')).toEqual([]);
  });

  it('deletes the file of a removed photo', async () => {
    const device = await renderThread();
    await pickPhoto(device);

    await pressButton('Remove the photo');

    expect(listDraftFiles(device)).toEqual([]);
  });

  it('offers no second picker while the first loads its photo', async () => {
    const device = await renderThread();
    device.photoPicker.pickPhoto.mockImplementation(stallResponse);

    await pressButton('Attach a photo');

    expect(screen.queryByLabelText('Attach a photo')).toBeNull();
  });

  it('keeps the file of a photo sent while the picker loads the next', async () => {
    fakeServer.setHandler('POST /media', stallResponse);
    const device = await renderThread();
    await pickPhoto(device);
    let finishPicking;
    device.photoPicker.pickPhoto.mockReturnValue(
      new Promise(resolve => (finishPicking = resolve)),
    );
    await pressButton('Attach a photo');
    await pressButton('Send');

    await act(async () =>
      finishPicking({status: 'picked', photo: buildPickedPhoto()}),
    );

    await screen.findByRole('button', {name: 'Attach a photo'});
    expect(listDraftFiles(device)).toHaveLength(2);
  });

  it('refuses a photo above 10 MB', async () => {
    const device = await renderThread();

    await pickPhoto(device, {byteCount: 10 * 1024 * 1024 + 1});

    expect(await screen.findByText(/The limit is 10 MB/)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Allow access to your photos to attach one'],
    ['failed', 'The photo could not be opened. Try another one.'],
  ])('explains the picker result %s', async (status, expectedText) => {
    const device = await renderThread();
    device.photoPicker.pickPhoto.mockResolvedValue({status});

    await pressButton('Attach a photo');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
