import type {BookingRead} from '../api/generated';
import {i18n} from '../i18n';
import {getWallClock} from '../utils/dates';
import {formatRelativeDate, formatZonedTime} from '../utils/format';
import type {Reminder} from './reminderSchedule';

type ReminderText = {title: string; body: string};

function formatBookingReminder(
  {start, status, clinic: {timeZone}}: BookingRead,
  displayTime: number,
): ReminderText {
  const section = status === 'confirmed' ? 'confirmed' : 'requested';
  return {
    title: i18n.t(`reminders.${section}.title`, {
      day: formatRelativeDate(
        getWallClock(start, timeZone).date,
        getWallClock(displayTime, timeZone).date,
      ),
      time: formatZonedTime(start, timeZone),
    }),
    body: i18n.t(`reminders.${section}.body`),
  };
}

/**
 * Words `reminder` for a patient who reads it at `displayTime`.
 * The lock screen shows it, so it omits the menu and the clinic, whose name can imply a condition.
 */
export function formatReminder(
  reminder: Reminder,
  displayTime: number,
): ReminderText {
  if (reminder.kind === 'booking') {
    return formatBookingReminder(reminder.booking, displayTime);
  }
  return {
    title: i18n.t('reminders.progress.title'),
    body: i18n.t('reminders.progress.body'),
  };
}
