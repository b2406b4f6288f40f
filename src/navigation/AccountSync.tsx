import {useBookingLists} from '../hooks/bookings';
import {useProfileSync} from '../hooks/useProfileSync';
import {useRecordSync} from '../hooks/useRecordSync';
import {useWaitlistAlerts} from '../hooks/useWaitlistAlerts';
import {useRealtimeSync} from '../realtime/useRealtimeSync';
import {useReminderSync} from '../reminders/useReminderSync';

/** Runs the work that continues on every screen while a patient is signed in. */
export function AccountSync() {
  useRealtimeSync();
  useProfileSync();
  useBookingLists();
  useRecordSync();
  useWaitlistAlerts();
  useReminderSync();
  return null;
}
