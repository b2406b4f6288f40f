import {existsSync, mkdtempSync} from 'node:fs';
import * as nodeFs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

function requireAbsentPath(path) {
  if (existsSync(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
}

/** react-native-blob-util on real files, failing wherever its Android or iOS code fails. */
export const fakeBlobUtil = {
  fs: {
    dirs: {DocumentDir: '', CacheDir: ''},
    exists: async path => existsSync(path),
    ls: path => nodeFs.readdir(path),
    unlink: path => nodeFs.rm(path, {recursive: true}),
    async mkdir(path) {
      if (!(await nodeFs.mkdir(path, {recursive: true}))) {
        requireAbsentPath(path);
      }
    },
    async mv(source, target) {
      requireAbsentPath(target);
      await nodeFs.rename(source, target);
    },
  },
  config: jest.fn(),
  ios: {excludeFromBackupKey: jest.fn(), openDocument: jest.fn()},
  android: {actionViewIntent: jest.fn()},
};

export function createFakeDirectories() {
  fakeBlobUtil.fs.dirs = {
    DocumentDir: mkdtempSync(join(tmpdir(), 'documents-')),
    CacheDir: mkdtempSync(join(tmpdir(), 'cache-')),
  };
}

export async function deleteFakeDirectories() {
  await Promise.all(
    Object.values(fakeBlobUtil.fs.dirs).map(fakeBlobUtil.fs.unlink),
  );
}
