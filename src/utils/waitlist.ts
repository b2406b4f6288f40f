import type {WaitlistEntryRead} from '../api/generated';
import {navigationRef} from '../navigation/routes';
import {getToday} from './dates';

/** Offline, the stored list can hold entries whose day has ended. */
export function isCurrentEntry({date, clinic}: WaitlistEntryRead): boolean {
  return date >= getToday(clinic.timeZone);
}

export function openWaitlistDay(entry: WaitlistEntryRead): void {
  const {clinicId, menuId, staff, female, date} = entry;
  navigationRef.navigate('SlotPicker', {
    clinicId,
    menuId,
    staffId: staff?.id,
    female,
    date,
  });
}
