import type {BookingRead, LinkRead} from '../api/generated';
import {canModifyBooking} from '../utils/bookings';
import {
  addDays,
  DAY_MS,
  getTimestamp,
  getWallClock,
  MINUTE_MS,
} from '../utils/dates';

/** Android keeps at most 50 pending notifications of an app, and iOS 64. */
export const MAX_PENDING_COUNT = 48;

const EVENING_TIME = '19:00';
const VISIT_LEAD_TIME_MS = 120 * MINUTE_MS;
const DAYTIME_START_HOUR = 10;
const DAYTIME_END_HOUR = 18;
/** Progress reminders continue for this many intervals while the app stays closed. */
const PROGRESS_REPEAT_COUNT = 3;

export type Reminder = {timestamp: number} & (
  {kind: 'booking'; booking: BookingRead} | {kind: 'progress'; link: LinkRead}
);

export type ReminderKind = Reminder['kind'];

export type ReminderSchedule = {
  /** The latest past reminder of each visit that has not started and of each unsent report. */
  due: Reminder[];
  /** The future reminders, earliest first. */
  pending: Reminder[];
};

function listBookingReminders(booking: BookingRead): Reminder[] {
  const {timeZone} = booking.clinic;
  const previousDate = addDays(getWallClock(booking.start, timeZone).date, -1);
  return [
    getTimestamp(previousDate, EVENING_TIME, timeZone),
    Date.parse(booking.start) - VISIT_LEAD_TIME_MS,
  ].map(timestamp => ({kind: 'booking', booking, timestamp}));
}

/** Returns the first instant from `timestamp` on that is daytime on the phone's clock. */
function deferToDaytime(timestamp: number): number {
  const date = new Date(timestamp);
  const hour = date.getHours();
  if (hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR) {
    return timestamp;
  }
  if (hour >= DAYTIME_END_HOUR) {
    date.setDate(date.getDate() + 1);
  }
  return date.setHours(DAYTIME_START_HOUR, 0, 0, 0);
}

function listProgressReminders(link: LinkRead, now: number): Reminder[] {
  if (!link.nextReportDueAt) {
    return [];
  }
  const firstDueTime = Date.parse(link.nextReportDueAt);
  const intervalMs = link.progressIntervalDays * DAY_MS;
  const elapsedCount = Math.max(
    0,
    Math.ceil((now - firstDueTime) / intervalMs),
  );
  return Array.from(
    {length: elapsedCount + PROGRESS_REPEAT_COUNT},
    (_, index) => ({
      kind: 'progress',
      link,
      timestamp: deferToDaytime(firstDueTime + index * intervalMs),
    }),
  );
}

export function buildReminderSchedule({
  bookings,
  links,
  now,
}: {
  bookings: BookingRead[];
  links: LinkRead[];
  now: number;
}): ReminderSchedule {
  const reminderGroups = [
    ...bookings
      .filter(booking => canModifyBooking(booking, now))
      .map(listBookingReminders),
    ...links.map(link => listProgressReminders(link, now)),
  ];
  return {
    due: reminderGroups.flatMap(reminders =>
      reminders.filter(({timestamp}) => timestamp <= now).slice(-1),
    ),
    pending: reminderGroups
      .flat()
      .filter(({timestamp}) => timestamp > now)
      .sort((first, second) => first.timestamp - second.timestamp)
      .slice(0, MAX_PENDING_COUNT),
  };
}
