import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from '../../src/device/DeviceServices';

const POLL_INTERVAL_MS = 1000;

const pendingNotifications = new Map<string, LocalNotification>();
let pressListener: ((target: NotificationTarget) => void) | null = null;

function displayDueNotifications(): void {
  for (const {
    id,
    timestamp,
    title,
    body,
    target,
  } of pendingNotifications.values()) {
    if (timestamp <= Date.now()) {
      pendingNotifications.delete(id);
      new Notification(title, {body}).addEventListener('click', () =>
        pressListener?.(target),
      );
    }
  }
}

// One timer per notification would overflow: setTimeout takes at most 24 days.
setInterval(displayDueNotifications, POLL_INTERVAL_MS);

/** Displays notifications only while the page is open. */
export const browserNotifications: NotificationService = {
  hasPermission: async () => Notification.permission === 'granted',
  requestPermission: async () =>
    (await Notification.requestPermission()) === 'granted',
  async openSystemSettings() {
    console.info("Change the permission in the browser's site settings.");
  },
  listNotificationIds: async () => [...pendingNotifications.keys()],
  async scheduleNotification(notification) {
    pendingNotifications.set(notification.id, notification);
  },
  async cancelNotification(id) {
    pendingNotifications.delete(id);
  },
  setPressListener(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  },
};
