import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import Share from 'react-native-share';
import {
  createFakeDirectories,
  deleteFakeDirectories,
  fakeBlobUtil,
} from '../testing/fakeBlobUtil';
import {setPlatform} from '../testing/platform';
import {fileStorage} from './fileStorage';

jest.mock(
  'react-native-blob-util',
  () => require('../testing/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-share', () => ({open: jest.fn()}));

const PATH = 'accounts/1/cache/photo';
const HEADERS = {Authorization: 'Bearer access-1'};
const MEDIA_URL = 'https://api.example.com/media/1';

/** Writes `body` to the download's file, then ends it with `settleDownload(resolve, reject)`. */
function setDownload(body, settleDownload) {
  const fetch = jest.fn();
  fakeBlobUtil.config.mockImplementation(({path}) => {
    writeFileSync(path, body);
    let cancel;
    const download = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      settleDownload(resolve, reject);
    });
    return {fetch: fetch.mockReturnValue(Object.assign(download, {cancel}))};
  });
  return fetch;
}

function setResponse(status, body = 'bytes') {
  return setDownload(body, resolve => resolve({info: () => ({status})}));
}

function downloadFile(path = PATH) {
  return fileStorage.downloadFile({url: MEDIA_URL, headers: HEADERS, path});
}

async function readStoredFile() {
  return readFileSync(
    fileURLToPath(await fileStorage.findFileUri(PATH)),
    'utf8',
  );
}

function getAbsolutePath(path) {
  return `${fakeBlobUtil.fs.dirs.DocumentDir}/private/${path}`;
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  createFakeDirectories();
  setResponse(200);
});

afterEach(async () => {
  jest.useRealTimers();
  await deleteFakeDirectories();
});

describe('downloadFile', () => {
  it('sends the headers', async () => {
    const fetch = setResponse(200);

    await downloadFile();

    expect(fetch).toHaveBeenCalledWith('GET', MEDIA_URL, HEADERS);
  });

  it('replaces an earlier file', async () => {
    await downloadFile();
    setResponse(200, 'second');

    await downloadFile();

    expect(await readStoredFile()).toBe('second');
  });

  it('does not store the body of a refusal', async () => {
    setResponse(401);

    const status = await downloadFile();

    expect(status).toBe(401);
    expect(await fileStorage.findFileUri(PATH)).toBeNull();
  });

  it('leaves no file after an interruption', async () => {
    setDownload('by', (_resolve, reject) =>
      reject(new Error('Download interrupted.')),
    );

    await expect(downloadFile()).rejects.toThrow('interrupted');

    expect(await fileStorage.findFileUri(PATH)).toBeNull();
    expect(readdirSync(fakeBlobUtil.fs.dirs.CacheDir)).toEqual([]);
  });

  it('cancels a stalled download', async () => {
    jest.useFakeTimers();
    setDownload('by', () => {});

    const download = downloadFile();
    jest.runOnlyPendingTimers();

    await expect(download).rejects.toThrow('canceled');
  });

  it('stores concurrent downloads in one new directory', async () => {
    await Promise.all([downloadFile('chat/a'), downloadFile('chat/b')]);

    expect(await fileStorage.listFileNames('chat')).toEqual(['a', 'b']);
  });

  it('excludes the directory from iCloud backup', async () => {
    await downloadFile();

    expect(fakeBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
      getAbsolutePath(''),
    );
  });
});

describe('moveFile', () => {
  beforeEach(async () => {
    const sourcePath = `${fakeBlobUtil.fs.dirs.CacheDir}/写真 1.jpg`;
    writeFileSync(sourcePath, 'picked');
    await fileStorage.moveFile(pathToFileURL(sourcePath).href, PATH);
  });

  it('stores the file of a percent-encoded URI', async () => {
    expect(await readStoredFile()).toBe('picked');
  });

  it('leaves no copy that would outlive sign-out', () => {
    expect(readdirSync(fakeBlobUtil.fs.dirs.CacheDir)).toEqual([]);
  });
});

it('deletes a directory with its files', async () => {
  await downloadFile();

  await fileStorage.deletePath('accounts/1');

  expect(await fileStorage.findFileUri(PATH)).toBeNull();
});

it('accepts the deletion of a missing path', async () => {
  await expect(fileStorage.deletePath('missing')).resolves.toBeUndefined();
});

it('lists no files in a missing directory', async () => {
  expect(await fileStorage.listFileNames('missing')).toEqual([]);
});

it('uploads a file by its URI', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');

  await fileStorage.createUploadBody(PATH, 'image/png');

  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: `file://${getAbsolutePath(PATH)}`,
    type: 'image/png',
    name: 'photo',
  });
});

it('previews a file on iOS', async () => {
  await fileStorage.openFile('visit.ics', 'text/calendar');

  expect(fakeBlobUtil.ios.openDocument).toHaveBeenCalledWith(
    getAbsolutePath('visit.ics'),
  );
});

it('rejects when no Android app opens the type', async () => {
  setPlatform('android');
  fakeBlobUtil.android.actionViewIntent.mockRejectedValueOnce(
    new Error('No app installed'),
  );

  await expect(
    fileStorage.openFile('visit.ics', 'text/calendar'),
  ).rejects.toThrow('No app');
});

it('shares a file without treating a dismissed sheet as a failure', async () => {
  await fileStorage.shareFile('export.zip', 'application/zip');

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${getAbsolutePath('export.zip')}`,
    type: 'application/zip',
    failOnCancel: false,
  });
});
