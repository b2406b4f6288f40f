import {StackActions} from '@react-navigation/native';
import type {NotificationTarget} from '../device/DeviceServices';
import {navigationRef} from '../navigation/routes';
import type {Reminder} from './reminderSchedule';

export function getReminderTarget(reminder: Reminder): NotificationTarget {
  return reminder.kind === 'booking'
    ? {kind: 'booking', id: reminder.booking.id}
    : {kind: 'progress', id: reminder.link.clinicId};
}

export function openReminderTarget({kind, id}: NotificationTarget): void {
  // `navigate` would reuse an open screen of another booking or clinic, with its state.
  navigationRef.dispatch(
    kind === 'booking'
      ? StackActions.push('BookingDetail', {bookingId: id})
      : StackActions.push('ProgressReport', {clinicId: id}),
  );
}
