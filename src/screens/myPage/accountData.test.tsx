import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {fakeServer} from '../../testing/fakeServer';
import {
  disconnectNetwork,
  openScreen,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

describe('export', () => {
  let files;

  beforeEach(async () => {
    ({files} = await renderApp());
    await openScreen('Privacy');
  });

  it('offers the archive in the share sheet', async () => {
    await pressButton('Export my data');

    await waitFor(() =>
      expect(files.shareFile).toHaveBeenCalledWith(
        'accounts/user-1/cache/haribiyori-data.zip',
        'application/zip',
      ),
    );
  });

  it('repeats a failed download on Retry', async () => {
    files.downloadFile.mockResolvedValueOnce(500);
    await pressButton('Export my data');

    await pressButton('Retry');

    await waitFor(() => expect(files.shareFile).toHaveBeenCalledTimes(1));
  });

  it('explains the rate limit', async () => {
    files.downloadFile.mockResolvedValueOnce(429);

    await pressButton('Export my data');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  const DRAFT_KEY = 'drafts/v1/user-1/note';

  function revokeTokens() {
    for (const route of ['GET /me', 'DELETE /me', 'POST /auth/refresh']) {
      fakeServer.setError(route, 401, 'unauthorized');
    }
  }

  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressButton('Delete account');
  }

  beforeEach(async () => {
    await AsyncStorage.setItem(DRAFT_KEY, '"Unsent text"');
    await renderApp();
    await pressButton('My page');
  });

  it('erases the drafts', async () => {
    fakeServer.setResponse('DELETE /me', '', 204);

    await confirmDeletion();

    await screen.findByText('Your account was deleted');
    expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
  });

  it('erases the drafts when the response is lost and the retry gets a 401', async () => {
    fakeServer.setResponse('DELETE /me', 'Gateway Timeout', 504);
    await confirmDeletion();
    await screen.findByRole('button', {name: 'Retry'});
    revokeTokens();

    await pressButton('Retry');

    await screen.findByText('Your account was deleted');
    expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
  });

  it('is not reported when the sign-in was revoked earlier', async () => {
    revokeTokens();

    await confirmDeletion();

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  });

  it('keeps the drafts after a server error', async () => {
    fakeServer.setError('DELETE /me', 500, 'internal_error');

    await confirmDeletion();

    await screen.findByRole('button', {name: 'Retry'});
    expect(await AsyncStorage.getItem(DRAFT_KEY)).not.toBeNull();
  });

  it('is disabled offline', async () => {
    await disconnectNetwork();

    expect(
      screen.getByRole('button', {name: 'Delete my account'}),
    ).toBeDisabled();
  });
});
