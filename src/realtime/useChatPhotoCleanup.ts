import {noop} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAccount} from '../context/AccountContext';
import {useDevice} from '../context/DeviceContext';
import {deleteUnusedPhotos} from '../hooks/privatePhotos';
import {listCachedMessages} from './chatCache';

/** At launch, deletes the photo files of the messages that are no longer stored. */
export function useChatPhotoCleanup(): void {
  const account = useAccount();
  const {files} = useDevice();
  useEffect(() => {
    const keptUrls = listCachedMessages(account).flatMap(({media}) =>
      media ? [media.url, media.thumbnailUrl] : [],
    );
    // The next launch repeats a deletion that failed.
    deleteUnusedPhotos(account, files, 'chat', keptUrls).catch(noop);
  }, [account, files]);
}
