import {useNotificationPermission} from './useNotificationPermission';
import {useReminderSettings} from './useReminderSettings';

/** Whether at least one kind of reminder arrives as a notification. */
export function useRemindersEnabled(): boolean {
  const {permission} = useNotificationPermission();
  const {settings = {}} = useReminderSettings();
  return permission === 'granted' && Object.values(settings).includes(true);
}
