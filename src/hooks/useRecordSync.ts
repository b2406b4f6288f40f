import {noop, onlineManager, useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {AccountScope} from '../account/AccountScope';
import type {RecordRead} from '../api/generated';
import {useAccount} from '../context/AccountContext';
import {useDevice} from '../context/DeviceContext';
import type {FileStorage} from '../device/DeviceServices';
import {useLinks} from './links';
import {
  deleteUnusedPhotos,
  getPhotoFileName,
  storePrivatePhoto,
} from './privatePhotos';
import {useProgressReports} from './progressReports';
import {useRecords} from './records';

type SyncRequest = {records: RecordRead[]; signal: AbortSignal};

/** Makes the stored photo files equal to the photos of `records`. */
async function syncRecordPhotos(
  account: AccountScope,
  storage: FileStorage,
  {records, signal}: SyncRequest,
): Promise<void> {
  const urls = records
    .flatMap(record => record.photos)
    .flatMap(photo => [photo.thumbnailUrl, photo.url]);
  await deleteUnusedPhotos(account, storage, 'records', urls);

  const storedNames = new Set(
    await storage.listFileNames(account.files.getCachePath('records')),
  );
  const missingUrls = urls.filter(
    url => !storedNames.has(getPhotoFileName(url)),
  );
  for (const url of missingUrls) {
    if (signal.aborted || !onlineManager.isOnline()) {
      return;
    }
    // The next sync repeats a download that failed.
    await storePrivatePhoto(account, storage, {
      url,
      directory: 'records',
    }).catch(noop);
  }
}

/** Keeps everything that the Records tab shows on the phone, whether or not it was opened. */
export function useRecordSync(): void {
  const account = useAccount();
  const {files} = useDevice();
  const {data: records, dataUpdatedAt} = useRecords();
  useLinks();
  useProgressReports();

  const {mutate: syncPhotos} = useMutation({
    mutationFn: (request: SyncRequest) =>
      syncRecordPhotos(account, files, request),
    // One sync at a time, so that no download finishes after the deletion of its file.
    scope: {id: 'recordPhotos'},
  });

  useEffect(() => {
    const controller = new AbortController();
    if (records) {
      syncPhotos({records, signal: controller.signal});
    }
    return () => controller.abort();
  }, [records, dataUpdatedAt, syncPhotos]);
}
