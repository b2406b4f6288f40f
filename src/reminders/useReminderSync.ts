import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../context/DeviceContext';
import {showToast} from '../utils/toasts';
import {reconcileReminders} from './reconcileReminders';
import {openReminderTarget} from './reminderTargets';
import {useNotificationPermission} from './useNotificationPermission';
import {useReminderSchedule} from './useReminderSchedule';

/** Keeps the phone's notifications equal to the schedule, and opens the screen of a pressed one. */
export function useReminderSync(): void {
  // `t` changes with the language, which reruns the reconciliation.
  const {t} = useTranslation();
  const {notifications} = useDevice();
  const {permission} = useNotificationPermission();
  const schedule = useReminderSchedule();
  const hasShownFailure = useRef(false);

  useEffect(
    () => notifications.setPressListener(openReminderTarget),
    [notifications],
  );

  useEffect(() => {
    if (!schedule || !permission) {
      return;
    }
    const pending = permission === 'granted' ? schedule.pending : [];
    reconcileReminders(notifications, {...schedule, pending}).catch(() => {
      if (!hasShownFailure.current) {
        hasShownFailure.current = true;
        showToast({type: 'error', title: t('reminders.failed')});
      }
    });
  }, [notifications, permission, schedule, t]);
}
