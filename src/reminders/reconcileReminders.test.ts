import {buildBooking} from '../testing/factories';
import {createFakeDevice} from '../testing/fakeDevice';
import {DAY_MS} from '../utils/dates';
import {cancelAllReminders, reconcileReminders} from './reconcileReminders';

const REMINDER = {
  kind: 'booking',
  booking: buildBooking(),
  timestamp: Date.now() + DAY_MS,
};
const SCHEDULE = {due: [], pending: [REMINDER]};

let service;

beforeEach(() => {
  service = createFakeDevice().notifications;
});

it('schedules an unchanged reminder once', async () => {
  await reconcileReminders(service, SCHEDULE);

  await reconcileReminders(service, SCHEDULE);

  expect(service.scheduleNotification).toHaveBeenCalledTimes(1);
});

it('schedules a listed reminder again after a launch', async () => {
  await reconcileReminders(service, SCHEDULE);

  await jest.isolateModulesAsync(() =>
    require('./reconcileReminders').reconcileReminders(service, SCHEDULE),
  );

  expect(service.scheduleNotification).toHaveBeenCalledTimes(2);
});

it('keeps the notification of a reminder that became due', async () => {
  await reconcileReminders(service, SCHEDULE);

  await reconcileReminders(service, {due: [REMINDER], pending: []});

  expect(service.listNotifications()).toHaveLength(1);
});

it('skips a reminder whose time passed after the schedule was built', async () => {
  await reconcileReminders(service, {
    due: [],
    pending: [{...REMINDER, timestamp: Date.now()}],
  });

  expect(service.listNotifications()).toEqual([]);
});

it('cancels what a reconciliation in progress schedules', async () => {
  await Promise.all([
    reconcileReminders(service, SCHEDULE),
    cancelAllReminders(service),
  ]);

  expect(service.listNotifications()).toEqual([]);
});

it('schedules on the next call what failed on the previous one', async () => {
  service.scheduleNotification.mockRejectedValueOnce(
    new Error('Injected failure'),
  );
  await Promise.allSettled([reconcileReminders(service, SCHEDULE)]);

  await reconcileReminders(service, SCHEDULE);

  expect(service.listNotifications()).toHaveLength(1);
});
