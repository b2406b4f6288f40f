import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {isPermanentError} from '../api/errors';
import {i18n} from '../i18n';
import {getErrorMessage} from './errorMessages';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;

export type ToastContent = {
  type: 'success' | 'warning' | 'error';
  title: string;
  message?: string;
  action?: {label: string; onPress(): void};
};

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.message].join(' ').trim(),
  );
}

/** Offers Retry unless the server refused the write, which a repeat cannot change. */
export function showWriteErrorToast(
  error: unknown,
  retryWrite: () => void,
): void {
  showToast({
    type: 'error',
    title: getErrorMessage(error),
    action: isPermanentError(error)
      ? undefined
      : {label: i18n.t('common.retry'), onPress: retryWrite},
  });
}

export function showStorageErrorToast(): void {
  showToast({type: 'error', title: i18n.t('errors.storageFull')});
}

export function hideToast(): void {
  Toast.hide();
}
