import {screen, waitFor} from '@testing-library/react-native';
import {buildMedia} from '../testing/chatFactories';
import {renderThread} from '../testing/chatSteps';
import {FakeThread} from '../testing/FakeThread';
import {restartApp} from '../testing/renderApp';

const DIRECTORY = 'accounts/user-1/cache/chat';

it('keeps only the photos of stored messages after a restart', async () => {
  new FakeThread().appendMessage({media: buildMedia('recent')});
  const device = await renderThread();
  await screen.findByText('Reply 1');
  device.files.paths.add(`${DIRECTORY}/old-thumbnail`);

  await restartApp(device);

  await waitFor(async () =>
    expect(await device.files.listFileNames(DIRECTORY)).toEqual([
      'recent-thumbnail',
    ]),
  );
});
