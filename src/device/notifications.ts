import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {lightTheme} from '../theme/tokens';
import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from './DeviceServices';

function isGranted({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

async function listNotificationIds(): Promise<string[]> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const displayedNotifications = await notifee.getDisplayedNotifications();
  return [...pendingIds, ...displayedNotifications.flatMap(({id}) => id ?? [])];
}

async function scheduleNotification({
  timestamp,
  channelName,
  target,
  ...content
}: LocalNotification): Promise<void> {
  await notifee.createChannel({
    id: target.kind,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      ...content,
      data: target,
      android: {
        channelId: target.kind,
        smallIcon: 'ic_notification',
        color: lightTheme.colors.primary,
        pressAction: {id: 'default', launchActivity: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm fires in Doze mode too, and needs no exact-alarm permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Call it while the bundle loads: Android delivers background events without mounting the app. */
export function createNotificationService(): NotificationService {
  let pressListener: ((target: NotificationTarget) => void) | null = null;
  let unreportedPress: Notification | undefined;
  // Notifee returns one press both as an event and as the initial notification.
  const reportedIds = new Set<Notification['id']>();

  function reportPress(notification: Notification | undefined): void {
    if (!notification || reportedIds.has(notification.id)) {
      return;
    }
    if (pressListener) {
      reportedIds.add(notification.id);
      pressListener(notification.data as NotificationTarget);
    } else {
      unreportedPress = notification;
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    // Notifee's call does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    listNotificationIds,
    scheduleNotification,
    cancelNotification: id => notifee.cancelNotification(id),
    setPressListener(listener) {
      pressListener = listener;
      reportPress(unreportedPress);
      notifee
        .getInitialNotification()
        .then(launchPress => reportPress(launchPress?.notification));
      return () => {
        pressListener = null;
      };
    },
  };
}
