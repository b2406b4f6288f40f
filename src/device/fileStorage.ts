import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {v4 as createUuid} from 'uuid';
import {createTaskQueue} from '../utils/taskQueue';
import type {FileStorage} from './DeviceServices';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const FILE_SCHEME = 'file://';

const {fs} = BlobUtil;
// `mkdir`, `unlink` and, on iOS, `mv` fail when a concurrent call changed the path first.
const enqueueTask = createTaskQueue();

function getAbsolutePath(path: string): string {
  return `${fs.dirs.DocumentDir}/private/${path}`;
}

function getFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(getAbsolutePath(path));
}

async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Renames a complete file to `path`, so that `path` never holds part of a file. */
function commitFile(temporaryPath: string, path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  return enqueueTask(async () => {
    if (!(await fs.exists(directory))) {
      await fs.mkdir(directory);
    }
    // On Android the manifest excludes all of the app's data.
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(encodeURI(getAbsolutePath('')));
    }
    await deleteIfExists(absolutePath);
    await fs.mv(temporaryPath, absolutePath);
  });
}

export const fileStorage: FileStorage = {
  async findFileUri(path) {
    return (await fs.exists(getAbsolutePath(path))) ? getFileUri(path) : null;
  },

  async downloadFile({url, headers, path}) {
    const temporaryPath = `${fs.dirs.CacheDir}/${createUuid()}.partial`;
    const download = BlobUtil.config({path: temporaryPath}).fetch(
      'GET',
      url,
      headers,
    );
    // On Android the library sets no read timeout for a download to a file.
    const timer = setTimeout(() => download.cancel(), DOWNLOAD_TIMEOUT_MS);
    try {
      const {status} = (await download).info();
      if (status === 200) {
        await commitFile(temporaryPath, path);
      }
      return status;
    } finally {
      clearTimeout(timer);
      await deleteIfExists(temporaryPath);
    }
  },

  moveFile: (sourceUri, path) =>
    commitFile(decodeURI(sourceUri.replace(FILE_SCHEME, '')), path),

  async listFileNames(directory) {
    const absolutePath = getAbsolutePath(directory);
    return (await fs.exists(absolutePath)) ? fs.ls(absolutePath) : [];
  },

  deletePath: path => enqueueTask(() => deleteIfExists(getAbsolutePath(path))),

  async createUploadBody(path, mimeType) {
    const body = new FormData();
    body.append('file', {uri: getFileUri(path), type: mimeType, name: 'photo'});
    return body;
  },

  async openFile(path, mimeType) {
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.openDocument(getAbsolutePath(path));
    } else {
      await BlobUtil.android.actionViewIntent(getAbsolutePath(path), mimeType);
    }
  },

  async shareFile(path, mimeType) {
    await Share.open({
      url: getFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
