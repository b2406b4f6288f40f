import type {OpenSlot} from '../api/generated';
import {getWallClock, type LocalDate} from './dates';

/** An open slot with its date and time in the clinic's zone. */
export type LocalSlot = OpenSlot & {date: LocalDate; time: string};

export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;

export function localizeSlots(
  slots: OpenSlot[],
  timeZone: string,
): LocalSlot[] {
  return slots.map(slot => ({...slot, ...getWallClock(slot.start, timeZone)}));
}

export function getDayPart({time}: LocalSlot): (typeof DAY_PARTS)[number] {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}
