import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../testing/fakeDevice';
import {fakeServer} from '../testing/fakeServer';
import {
  disconnectNetwork,
  openScreen,
  renderApp,
  restartApp,
  returnToForeground,
} from '../testing/renderApp';
import {buildRecord, buildRecordPhoto} from '../testing/treatmentFactories';

const PHOTO_FILE_NAMES = ['photo-1', 'photo-1-thumbnail'];

async function expectPhotoFiles({files}, expected) {
  await waitFor(async () => {
    const names = await files.listFileNames('accounts/user-1/cache/records');
    expect(names.sort()).toEqual(expected);
  });
}

beforeEach(() => {
  fakeServer.setList('GET /records', [
    buildRecord({photos: [buildRecordPhoto()]}),
  ]);
});

it('opens a record that was never viewed from an offline cold start', async () => {
  const device = await renderApp();
  await expectPhotoFiles(device, PHOTO_FILE_NAMES);
  await disconnectNetwork();
  await restartApp(device);

  await openScreen('RecordDetail', {recordId: 'record-1'});

  expect(await screen.findByText('Keep the shoulder warm.')).toBeOnTheScreen();
});

it('deletes the photos of an unshared record', async () => {
  const device = await renderApp();
  await expectPhotoFiles(device, PHOTO_FILE_NAMES);
  fakeServer.setList('GET /records', []);

  await returnToForeground();

  await expectPhotoFiles(device, []);
});

it('repeats a failed download at the next sync', async () => {
  const device = createFakeDevice();
  device.files.downloadFile.mockResolvedValueOnce(500);
  await renderApp({device});
  await expectPhotoFiles(device, ['photo-1']);

  await returnToForeground();

  await expectPhotoFiles(device, PHOTO_FILE_NAMES);
});

it('deletes a photo whose download ends after the record was unshared', async () => {
  const device = createFakeDevice();
  let finishDownload;
  device.files.downloadFile.mockImplementationOnce(async ({path}) => {
    await new Promise(resolve => (finishDownload = resolve));
    device.files.paths.add(path);
    return 200;
  });
  await renderApp({device});
  await waitFor(() => expect(device.files.downloadFile).toHaveBeenCalled());
  fakeServer.setList('GET /records', []);
  await openScreen('RecordDetail', {recordId: 'record-1'});
  await screen.findByText('This record is not available');

  await act(async () => finishDownload());

  await expectPhotoFiles(device, []);
});
