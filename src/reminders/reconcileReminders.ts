import type {
  LocalNotification,
  NotificationService,
} from '../device/DeviceServices';
import {i18n} from '../i18n';
import {createTaskQueue} from '../utils/taskQueue';
import type {Reminder, ReminderSchedule} from './reminderSchedule';
import {getReminderTarget} from './reminderTargets';
import {formatReminder} from './reminderText';

const enqueueTask = createTaskQueue();
// A force stop on Android drops alarms that Notifee still lists, so each launch schedules them again.
const idsScheduledSinceLaunch = new Set<string>();

function buildNotification(reminder: Reminder): LocalNotification {
  const {kind, timestamp} = reminder;
  const target = getReminderTarget(reminder);
  const {title, body} = formatReminder(reminder, timestamp);
  return {
    // With `title` in the id, a change of language or booking status replaces the notification.
    id: [kind, target.id, timestamp, title].join('/'),
    timestamp,
    title,
    body,
    channelName: i18n.t(`reminders.kinds.${kind}.title`),
    target,
  };
}

async function applySchedule(
  service: NotificationService,
  {due, pending}: ReminderSchedule,
): Promise<void> {
  const pendingNotifications = pending.map(buildNotification);
  const expectedIds = [
    ...due.map(buildNotification),
    ...pendingNotifications,
  ].map(({id}) => id);
  const existingIds = await service.listNotificationIds();

  for (const id of existingIds) {
    if (!expectedIds.includes(id)) {
      await service.cancelNotification(id);
    }
  }
  for (const notification of pendingNotifications) {
    const {id, timestamp} = notification;
    const isScheduled =
      existingIds.includes(id) && idsScheduledSinceLaunch.has(id);
    if (!isScheduled && timestamp > Date.now()) {
      await service.scheduleNotification(notification);
      idsScheduledSinceLaunch.add(id);
    }
  }
}

/**
 * Makes the phone's notifications match `schedule`.
 * Calls run in order, so a sync in progress cannot add a reminder after a sign-out.
 */
export function reconcileReminders(
  service: NotificationService,
  schedule: ReminderSchedule,
): Promise<void> {
  return enqueueTask(() => applySchedule(service, schedule));
}

export function cancelAllReminders(
  service: NotificationService,
): Promise<void> {
  return reconcileReminders(service, {due: [], pending: []});
}
