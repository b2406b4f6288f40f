import {screen, waitFor} from '@testing-library/react-native';
import {buildBooking, buildTokyoTime} from '../../testing/factories';
import {
  renderAppWithReminders,
  waitForNotificationCount,
} from '../../testing/reminders';
import {
  openScreen,
  pressButton,
  pressControl,
  restartApp,
  returnToForeground,
} from '../../testing/renderApp';

async function openSettings(options = {}) {
  const device = await renderAppWithReminders(options);
  await openScreen('NotificationSettings');
  return device;
}

async function denyPermission() {
  const {notifications} = await openSettings({
    isGranted: false,
    requestPermission: async () => false,
  });
  await pressButton('Allow notifications');
  await screen.findByText('Notifications are off');
  return notifications;
}

it('cancels the reminders of a kind that is switched off', async () => {
  const {notifications} = await openSettings({
    bookings: [buildBooking({start: buildTokyoTime('10:00', 3)})],
  });
  await waitForNotificationCount(notifications, 2);

  await pressControl('switch', /Booking reminders/);

  await waitFor(() => expect(notifications.listNotifications()).toEqual([]));
});

it('keeps each switch after a restart', async () => {
  const device = await openSettings();
  await pressControl('switch', /Progress reminders/);

  await restartApp(device);
  await openScreen('NotificationSettings');

  expect(
    await screen.findByRole('switch', {name: /Progress/}),
  ).not.toBeChecked();
  expect(screen.getByRole('switch', {name: /Booking/})).toBeChecked();
});

it('leads to the system settings after a denial', async () => {
  const notifications = await denyPermission();

  await pressButton('Open phone settings');

  expect(notifications.openSystemSettings).toHaveBeenCalled();
});

it('shows a permission that was granted in the system settings', async () => {
  const notifications = await denyPermission();
  notifications.isGranted = true;

  await returnToForeground();

  expect(
    await screen.findByText('Notifications are allowed'),
  ).toBeOnTheScreen();
});
