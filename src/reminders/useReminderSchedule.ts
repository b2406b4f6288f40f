import {useMemo} from 'react';
import {useBookings} from '../hooks/bookings';
import {useLinks} from '../hooks/links';
import {useNow} from '../hooks/useNow';
import {buildReminderSchedule, type ReminderSchedule} from './reminderSchedule';
import {useReminderSettings} from './useReminderSettings';

/** Returns the schedule of the kinds that are on, or undefined until the settings are read. */
export function useReminderSchedule(): ReminderSchedule | undefined {
  const {data: bookings} = useBookings('upcoming');
  const {data: links} = useLinks();
  const {settings} = useReminderSettings();
  const now = useNow();

  return useMemo(
    () =>
      settings &&
      buildReminderSchedule({
        bookings: settings.booking && bookings ? bookings : [],
        links: settings.progress && links ? links : [],
        now,
      }),
    [bookings, links, settings, now],
  );
}
