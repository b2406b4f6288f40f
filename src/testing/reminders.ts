import {waitFor} from '@testing-library/react-native';
import {createFakeDevice} from './fakeDevice';
import {fakeServer} from './fakeServer';
import {renderApp} from './renderApp';

/** Mounts the app. `serviceState` overrides the fake notification service. Returns the device. */
export async function renderAppWithReminders({
  bookings = [],
  links = [],
  ...serviceState
}) {
  fakeServer.setList('GET /bookings', bookings);
  fakeServer.setList('GET /links', links);
  bookings.forEach(booking =>
    fakeServer.setResponse(`GET /bookings/${booking.id}`, booking),
  );
  const device = createFakeDevice();
  Object.assign(device.notifications, {isGranted: true}, serviceState);
  return renderApp({device});
}

export async function waitForNotificationCount(notifications, count) {
  await waitFor(() =>
    expect(notifications.listNotifications()).toHaveLength(count),
  );
}
