import type {WaitlistEntryRead} from '../api/generated';
import {navigationRef} from '../navigation/routes';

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
