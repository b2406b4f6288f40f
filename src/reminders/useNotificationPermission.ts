import AsyncStorage from '@react-native-async-storage/async-storage';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {deviceQueryOptions} from '../account/queryCache';
import {useDevice} from '../context/DeviceContext';
import type {NotificationService} from '../device/DeviceServices';
import {i18n} from '../i18n';
import {showToast} from '../utils/toasts';

// Android reports a permission that was never requested as denied.
const WAS_REQUESTED_KEY = 'wasNotificationPermissionRequested';

type NotificationPermission = 'granted' | 'denied' | 'undetermined';

async function readPermission(
  service: NotificationService,
): Promise<NotificationPermission> {
  if (await service.hasPermission()) {
    return 'granted';
  }
  return (await AsyncStorage.getItem(WAS_REQUESTED_KEY))
    ? 'denied'
    : 'undetermined';
}

/** `permission` is read again on return from the background, such as from the system settings. */
export function useNotificationPermission() {
  const {notifications} = useDevice();
  const {data: permission, refetch} = useQuery({
    queryKey: ['reminders', 'permission'],
    queryFn: () => readPermission(notifications),
    ...deviceQueryOptions,
  });

  const requestPermission = useCallback(async () => {
    try {
      await notifications.requestPermission();
      await AsyncStorage.setItem(WAS_REQUESTED_KEY, 'true');
    } catch {
      showToast({type: 'error', title: i18n.t('reminders.failed')});
    }
    await refetch();
  }, [notifications, refetch]);

  return {permission, requestPermission};
}
