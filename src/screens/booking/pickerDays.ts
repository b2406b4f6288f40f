import type {ClinicRead, OpenSlotPage} from '../../api/generated';
import {listBookableDates, type LocalDate} from '../../utils/dates';
import {getOpeningPeriods} from '../../utils/openingHours';
import {localizeSlots, type LocalSlot} from '../../utils/slots';

export type PickerDay = {
  date: LocalDate;
  slots: LocalSlot[];
  isToday: boolean;
  isClosed: boolean;
};

export function buildPickerDays(
  page: OpenSlotPage,
  {timeZone, openingHours}: ClinicRead,
): PickerDay[] {
  const slots = localizeSlots(page.items, timeZone);
  return listBookableDates(page.today).map(date => ({
    date,
    slots: slots.filter(slot => slot.date === date),
    isToday: date === page.today,
    isClosed:
      openingHours !== null &&
      getOpeningPeriods(openingHours, date).length === 0,
  }));
}

/** Returns the first day with open times after `date`, or else the first one of all. */
export function findOpenDay(
  days: PickerDay[],
  date: LocalDate = '',
): PickerDay | undefined {
  const openDays = days.filter(day => day.slots.length > 0);
  return openDays.find(day => day.date > date) ?? openDays[0];
}
