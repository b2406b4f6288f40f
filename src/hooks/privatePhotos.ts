import {useQuery} from '@tanstack/react-query';
import type {AccountScope} from '../account/AccountScope';
import {transientQueryOptions} from '../account/queryCache';
import {resolveMediaUrl} from '../api/mediaUrl';
import {useAccount} from '../context/AccountContext';
import {useDevice} from '../context/DeviceContext';
import type {FileStorage} from '../device/DeviceServices';

export type PrivatePhoto = {
  url: string;
  /** The subdirectory of the account's cache that holds the file. */
  directory: 'articles' | 'chat' | 'records';
};

/** Returns the media id of `url`, followed by its variant for a thumbnail. */
export function getPhotoFileName(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1).replace('?variant=', '-');
}

/** Returns the URI of the photo's file, which it downloads on first use. */
export async function storePrivatePhoto(
  account: AccountScope,
  storage: FileStorage,
  {url, directory}: PrivatePhoto,
): Promise<string | null> {
  const path = account.files.getCachePath(
    `${directory}/${getPhotoFileName(url)}`,
  );
  const storedUri = await storage.findFileUri(path);
  if (storedUri) {
    return storedUri;
  }
  await account.files.downloadFile(resolveMediaUrl(account.apiUrl, url), path);
  return storage.findFileUri(path);
}

/** Deletes each file in `directory` that belongs to none of `keptUrls`. */
export async function deleteUnusedPhotos(
  account: AccountScope,
  storage: FileStorage,
  directory: PrivatePhoto['directory'],
  keptUrls: string[],
): Promise<void> {
  const directoryPath = account.files.getCachePath(directory);
  const keptNames = new Set(keptUrls.map(getPhotoFileName));
  for (const name of await storage.listFileNames(directoryPath)) {
    if (!keptNames.has(name)) {
      await storage.deletePath(`${directoryPath}/${name}`);
    }
  }
}

export function usePrivatePhoto(photo: PrivatePhoto) {
  const account = useAccount();
  const {files} = useDevice();
  return useQuery({
    queryKey: ['privatePhotos', photo.directory, photo.url],
    queryFn: () => storePrivatePhoto(account, files, photo),
    ...transientQueryOptions,
    networkMode: 'offlineFirst',
  });
}
