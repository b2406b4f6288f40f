import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import {setPlatform} from '../testing/platform';
import {createNotificationService} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = {kind: 'booking', id: 'booking-1'};
const DETAIL = {notification: {id: 'reminder-1', data: TARGET}};
const NOTIFICATION = {
  id: 'reminder-1',
  timestamp: Date.parse('2030-01-01T00:00Z'),
  title: 'Title',
  body: 'Body',
  channelName: 'Booking reminders',
  target: TARGET,
};

let service;

function emitEvent(registerHandler, type = EventType.PRESS) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({type, detail: DETAIL});
}

async function listenToPresses() {
  const listener = jest.fn();
  service.setPressListener(listener);
  await notifee.getInitialNotification.mock.results[0].value;
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  service = createNotificationService();
});

describe.each([
  ['AUTHORIZED', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('with the status %s', (statusName, isGranted) => {
  const settings = {authorizationStatus: AuthorizationStatus[statusName]};

  it(`hasPermission returns ${isGranted}`, async () => {
    notifee.getNotificationSettings.mockResolvedValue(settings);

    expect(await service.hasPermission()).toBe(isGranted);
  });

  it(`requestPermission returns ${isGranted}`, async () => {
    notifee.requestPermission.mockResolvedValue(settings);

    expect(await service.requestPermission()).toBe(isGranted);
  });
});

it.each([
  ['ios', Linking.openSettings],
  ['android', notifee.openNotificationSettings],
])('opens the system settings on %s', async (os, openSettings) => {
  setPlatform(os);

  await service.openSystemSettings();

  expect(openSettings).toHaveBeenCalled();
});

it('lists pending and displayed notifications', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['pending']);
  notifee.getDisplayedNotifications.mockResolvedValue([{id: 'displayed'}]);

  expect(await service.listNotificationIds()).toEqual(['pending', 'displayed']);
});

it('schedules an inexact alarm that carries the target', async () => {
  await service.scheduleNotification(NOTIFICATION);

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    {id: 'reminder-1', data: TARGET},
    {
      timestamp: NOTIFICATION.timestamp,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  ]);
});

it('creates the Android channel of the notification', async () => {
  await service.scheduleNotification(NOTIFICATION);

  const [{android}] = notifee.createTriggerNotification.mock.lastCall;
  expect(notifee.createChannel.mock.lastCall).toMatchObject([
    {id: android.channelId, name: 'Booking reminders'},
  ]);
});

it('rejects when Notifee refuses the trigger', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('date must be in the future'),
  );

  await expect(service.scheduleNotification(NOTIFICATION)).rejects.toThrow(
    'future',
  );
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async source => {
    const listener = await listenToPresses();

    await emitEvent(notifee[source]);

    expect(listener).toHaveBeenCalledWith(TARGET);
  },
);

it('ignores a dismissal', async () => {
  const listener = await listenToPresses();

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('reports a press that arrived before the listener', async () => {
  await emitEvent(notifee.onBackgroundEvent);

  expect(await listenToPresses()).toHaveBeenCalledWith(TARGET);
});

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue(DETAIL);

  expect(await listenToPresses()).toHaveBeenCalledWith(TARGET);
});

it('reports a press once when it is both an event and the initial notification', async () => {
  notifee.getInitialNotification.mockResolvedValue(DETAIL);
  const listener = await listenToPresses();

  await emitEvent(notifee.onForegroundEvent);

  expect(listener).toHaveBeenCalledTimes(1);
});
