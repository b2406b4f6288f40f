import {AccessibilityInfo} from 'react-native';
import {i18n} from '../i18n';
import {navigationRef, type StackRoutes} from '../navigation/routes';
import {showToast} from '../utils/toasts';
import type {OutboxMessage, SendFailure} from './Outbox';

function isThreadOnScreen(clinicId: string): boolean {
  const route = navigationRef.getCurrentRoute();
  return (
    route?.name === 'ChatThread' &&
    (route.params as StackRoutes['ChatThread']).clinicId === clinicId
  );
}

export function announceSendFailure(
  {clinic, photo}: OutboxMessage,
  {reason, isPermanent}: SendFailure,
  retryMessage: () => void,
): void {
  const title = i18n.t(photo ? 'chat.photoNotSent' : 'chat.textNotSent');
  // In its thread, a toast would cover the failed message and its Retry and Delete buttons.
  if (isThreadOnScreen(clinic.id)) {
    AccessibilityInfo.announceForAccessibility(title);
    return;
  }
  showToast({
    type: 'error',
    title,
    message: reason,
    action: isPermanent
      ? undefined
      : {label: i18n.t('chat.retry'), onPress: retryMessage},
  });
}
