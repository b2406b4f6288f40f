import {act, screen, waitFor} from '@testing-library/react-native';
import {saveLanguage} from '../i18n';
import {navigationRef} from '../navigation/routes';
import {buildBooking, buildClinic, buildTokyoTime} from '../testing/factories';
import {fakeServer} from '../testing/fakeServer';
import {
  renderAppWithReminders,
  waitForNotificationCount,
} from '../testing/reminders';
import {
  disconnectNetwork,
  openScreen,
  pressButton,
  restartApp,
  returnToForeground,
} from '../testing/renderApp';
import {MINUTE_MS} from '../utils/dates';

const BOOKING = buildBooking({start: buildTokyoTime('10:00', 3)});
const OVERDUE_LINK = {
  id: 'link-1',
  clinicId: 'clinic-1',
  clinic: buildClinic(),
  progressEnabled: true,
  progressIntervalDays: 30,
  lastReportAt: null,
  nextReportDueAt: buildTokyoTime('10:00', -3),
};

async function renderWithScheduledBooking(booking = BOOKING) {
  const device = await renderAppWithReminders({bookings: [booking]});
  await waitForNotificationCount(device.notifications, 2);
  return device;
}

function listTitles(notifications) {
  return notifications.listNotifications().map(({title}) => title);
}

describe('notifications', () => {
  it('name the day as of their own time', async () => {
    const {notifications} = await renderWithScheduledBooking();

    expect(listTitles(notifications)).toEqual([
      'Your visit: Tomorrow 10:00 (Japan time)',
      'Your visit: Today 10:00 (Japan time)',
    ]);
  });

  it('name no clinic, menu or practitioner', async () => {
    const {notifications} = await renderAppWithReminders({
      bookings: [BOOKING],
      links: [OVERDUE_LINK],
    });

    await waitForNotificationCount(notifications, 5);

    expect(JSON.stringify(notifications.listNotifications())).not.toMatch(
      /Test Clinic|Shoulder care|Test Practitioner/,
    );
  });

  it('are gone after the clinic cancels the booking and the app syncs', async () => {
    const {notifications} = await renderWithScheduledBooking();
    fakeServer.setList('GET /bookings', [
      {...BOOKING, status: 'cancelled', cancelReason: 'clinic'},
    ]);

    await returnToForeground();

    await waitFor(() => expect(listTitles(notifications)).toEqual([]));
  });

  it('are reworded when the clinic confirms a request', async () => {
    const {notifications} = await renderWithScheduledBooking({
      ...BOOKING,
      status: 'requested',
    });
    fakeServer.setList('GET /bookings', [BOOKING]);

    await returnToForeground();

    await waitFor(() =>
      expect(listTitles(notifications)).toEqual(
        Array(2).fill(expect.stringMatching(/^Your visit/)),
      ),
    );
  });

  it('follow a change of language', async () => {
    const {notifications} = await renderWithScheduledBooking();

    await act(() => saveLanguage('ja'));

    await waitFor(() =>
      expect(listTitles(notifications)).toEqual([
        '明日 10:00 (日本時間)からご予約があります',
        '本日 10:00 (日本時間)からご予約があります',
      ]),
    );
  });

  it('stay after a cold start without a network', async () => {
    const device = await renderWithScheduledBooking();
    await disconnectNetwork();
    const listIds = jest.spyOn(device.notifications, 'listNotificationIds');

    await restartApp(device);
    await waitFor(() => expect(listIds).toHaveBeenCalled());

    expect(listTitles(device.notifications)).toHaveLength(2);
  });

  it('are gone after the sign-in ends', async () => {
    const {notifications} = await renderWithScheduledBooking();
    fakeServer.setError('GET /bookings', 401, 'unauthorized');
    fakeServer.setError('POST /auth/refresh', 401, 'unauthorized');

    await returnToForeground();
    await screen.findByLabelText('Password');

    expect(listTitles(notifications)).toEqual([]);
  });

  it('that cannot be scheduled are reported', async () => {
    await renderAppWithReminders({
      bookings: [BOOKING],
      scheduleNotification: () => Promise.reject(new Error('Injected failure')),
    });

    expect(
      await screen.findByText('Reminders could not be set on this phone'),
    ).toBeOnTheScreen();
  });
});

describe.each([
  [
    {kind: 'booking', id: 'booking-1'},
    {name: 'BookingDetail', params: {bookingId: 'booking-1'}},
  ],
  [
    {kind: 'progress', id: 'clinic-1'},
    {name: 'ProgressReport', params: {clinicId: 'clinic-1'}},
  ],
])('a press on the notification for %j', (target, expectedRoute) => {
  it('opens its screen in a running app', async () => {
    const {notifications} = await renderWithScheduledBooking();

    await act(async () => notifications.pressNotification(target));

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('opens its screen above Home from a cold start', async () => {
    await renderAppWithReminders({bookings: [BOOKING], launchTarget: target});

    await waitFor(() =>
      expect(navigationRef.getRootState().routes).toMatchObject([
        {name: 'Home'},
        expectedRoute,
      ]),
    );
  });
});

describe('the permission', () => {
  it('is not requested at launch', async () => {
    const {notifications} = await renderAppWithReminders({
      bookings: [BOOKING],
      isGranted: false,
    });

    await pressButton('Bookings');

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('granted after a booking schedules its reminders', async () => {
    const {notifications} = await renderAppWithReminders({
      bookings: [BOOKING],
      isGranted: false,
    });

    await openScreen('BookingResult', {booking: BOOKING});

    await waitFor(() => expect(listTitles(notifications)).toHaveLength(2));
  });

  it('is not requested again after a denial', async () => {
    const requestPermission = jest.fn(async () => false);
    const device = await renderAppWithReminders({
      bookings: [BOOKING],
      isGranted: false,
      requestPermission,
    });
    await openScreen('BookingResult', {booking: BOOKING});
    await waitFor(() => expect(requestPermission).toHaveBeenCalled());
    await restartApp(device);

    await openScreen('BookingResult', {booking: BOOKING});
    await openScreen('NotificationSettings');
    await screen.findByText('Notifications are off');

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('Bookings', () => {
  const dueData = {
    bookings: [
      buildBooking({
        start: new Date(Date.now() + 60 * MINUTE_MS).toISOString(),
      }),
    ],
    links: [OVERDUE_LINK],
  };

  it.each([
    [/^Your visit: .* · Test Clinic$/, 'BookingDetail'],
    ['Progress report due · Test Clinic', 'ProgressReport'],
  ])(
    'without the permission shows the reminder %s, which opens %s',
    async (label, routeName) => {
      await renderAppWithReminders({...dueData, isGranted: false});
      await pressButton('Bookings');

      await pressButton(label);

      expect(navigationRef.getCurrentRoute().name).toBe(routeName);
    },
  );

  it('with the permission shows no reminder', async () => {
    await renderAppWithReminders(dueData);

    await pressButton('Bookings');
    await screen.findByRole('button', {name: /Shoulder care/});

    expect(screen.queryByLabelText('Reminders')).not.toBeOnTheScreen();
  });
});
