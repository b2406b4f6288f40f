import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {useAccount} from '../../context/AccountContext';
import {useDevice} from '../../context/DeviceContext';
import type {PickedPhoto} from '../../device/DeviceServices';
import {useDraft} from '../../hooks/useDraft';
import type {DraftPhoto} from '../../realtime/Outbox';
import {showStorageErrorToast, showToast} from '../../utils/toasts';

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The photo that is attached in the composer and not yet sent. */
export function usePhotoDraft(clinicId: string) {
  const {t} = useTranslation();
  const account = useAccount();
  const {files, photoPicker} = useDevice();
  const draftName = `chat/photo/${clinicId}`;
  const {draft, saveDraft, deleteDraft} = useDraft<DraftPhoto>(draftName);

  function deletePhoto() {
    // `draft` is outdated when the patient sent it while the picker was loading the next photo.
    const attachedPhoto = account.drafts.getValue<DraftPhoto>(draftName);
    if (attachedPhoto) {
      deleteDraft();
      files.deletePath(attachedPhoto.path);
    }
  }

  async function savePhoto({uri, mimeType, width, height}: PickedPhoto) {
    // The system may delete the picker's temporary file at any time, and sign-out would not.
    const path = account.files.getDraftPath(`chat/${createUuid()}`);
    await files.moveFile(uri, path);
    deletePhoto();
    saveDraft({path, mimeType, width, height});
  }

  async function pickPhoto() {
    const result = await photoPicker.pickPhoto();
    switch (result.status) {
      case 'picked':
        return result.photo.byteCount > MAX_PHOTO_BYTES
          ? showToast({
              type: 'error',
              title: t('errors.codes.payload_too_large'),
            })
          : savePhoto(result.photo).catch(showStorageErrorToast);
      case 'denied':
        return showToast({
          type: 'warning',
          title: t('chat.composer.photosDenied'),
          action: {
            label: t('common.openSettings'),
            onPress: () => Linking.openSettings(),
          },
        });
      case 'failed':
        return showToast({
          type: 'error',
          title: t('chat.composer.pickerFailed'),
        });
    }
  }

  const picking = useMutation({mutationFn: pickPhoto});

  return {
    photo: draft,
    /** Stays true after the picker closes, while it downloads and resizes the photo. */
    isPicking: picking.isPending,
    pickPhoto: () => picking.mutate(),
    deletePhoto,
    /** Empties the draft and keeps the file, which the outbox now owns. */
    releasePhoto: deleteDraft,
  };
}
