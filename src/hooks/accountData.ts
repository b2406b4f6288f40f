import {getErrorCode} from '../api/errors';
import {deleteAccount, getUser} from '../api/generated';
import {useAccount} from '../context/AccountContext';
import {useDevice} from '../context/DeviceContext';
import {useWrite} from './useWrite';

const EXPORT_FILE_NAME = 'haribiyori-data.zip';

export function useExportData() {
  const {apiUrl, files} = useAccount();
  const device = useDevice();
  return useWrite(async () => {
    const path = files.getCachePath(EXPORT_FILE_NAME);
    await files.downloadFile(`${apiUrl}/me/export`, path);
    await device.files.shareFile(path, 'application/zip');
  });
}

export function useDeleteAccount() {
  const account = useAccount();
  const {client} = account;
  return useWrite(async () => {
    // A sign-in that was revoked for another reason must not be reported as a deletion.
    await getUser({client});
    account.isDeletionPending = true;
    try {
      await deleteAccount({client});
    } catch (error) {
      // Without an error code from the API, the deletion may have been committed.
      account.isDeletionPending = getErrorCode(error) === undefined;
      throw error;
    }
    account.signOut('deleted');
  });
}
