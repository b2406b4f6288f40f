import {screen, waitFor} from '@testing-library/react-native';
import {buildMedia} from '../../testing/chatFactories';
import {renderThread} from '../../testing/chatSteps';
import {FakeThread} from '../../testing/FakeThread';
import {
  disconnectNetwork,
  openScreen,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const LABEL = 'Test Clinic sent a photo';

function waitForPhotoFile(fileName) {
  return waitFor(() =>
    expect(screen.getByLabelText(LABEL)).toHaveProp('source', {
      uri: `file:///accounts/user-1/cache/chat/${fileName}`,
    }),
  );
}

describe('opened from a thread', () => {
  let device;

  beforeEach(async () => {
    new FakeThread().appendMessage({text: null, media: buildMedia()});
    device = await renderThread();
    await waitFor(() => expect(device.files.downloadFile).toHaveBeenCalled());
  });

  it('shows the full-size photo', async () => {
    await pressButton(LABEL);

    await waitForPhotoFile('media-1');
  });

  it('downloads the photo with the access token', async () => {
    await pressButton(LABEL);

    expect(device.files.downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: buildMedia().url,
        headers: {Authorization: 'Bearer access-1'},
      }),
    );
  });

  it('shows the stored thumbnail while offline', async () => {
    device.files.downloadFile.mockRejectedValue(new Error('Network Error'));
    await disconnectNetwork();

    await pressButton(LABEL);

    await waitForPhotoFile('media-1-thumbnail');
  });

  it('replaces the thumbnail on Try again after a failed download', async () => {
    device.files.downloadFile.mockResolvedValueOnce(404);
    await pressButton(LABEL);

    await pressButton('Try again');

    await waitForPhotoFile('media-1');
  });

  it('returns to the thread on Close', async () => {
    await pressButton(LABEL);

    await pressButton('Close');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

it('downloads a refused photo again on Try again', async () => {
  const {files} = await renderApp();
  // One refusal for the photo and one for its thumbnail.
  files.downloadFile.mockResolvedValueOnce(404).mockResolvedValueOnce(404);
  await openScreen('PhotoViewer', {
    photo: {url: buildMedia().url, directory: 'chat'},
    label: LABEL,
  });
  await screen.findByText('Photo unavailable');

  await pressButton('Try again');

  await waitForPhotoFile('media-1');
});
