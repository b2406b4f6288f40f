import {createHash} from 'node:crypto';
import type {OpeningHoursOutput, SlotWrite} from '../../../src/api/generated';
import {
  getToday,
  JAPAN_TIME_ZONE,
  listBookableDates,
  MINUTE_MS,
} from '../../../src/utils/dates';
import {getOpeningPeriods, WEEKDAYS} from '../../../src/utils/openingHours';
import type {DemoClinic} from './clinics';

const SLOT_MINUTES = 30;
const PUBLISHED_SHARE = 0.6;

export function buildOpeningHours({
  hours,
  closedDay,
}: DemoClinic): OpeningHoursOutput {
  const entries = WEEKDAYS.map(weekday => [
    weekday,
    weekday === closedDay ? [] : [hours],
  ]);
  return Object.fromEntries(entries);
}

function listStarts(clinic: DemoClinic): string[] {
  const starts: string[] = [];
  for (const date of listBookableDates(getToday(JAPAN_TIME_ZONE))) {
    for (const {open, close} of getOpeningPeriods(
      buildOpeningHours(clinic),
      date,
    )) {
      const end = Date.parse(`${date}T${close}+09:00`);
      for (
        let start = Date.parse(`${date}T${open}+09:00`);
        start < end;
        start += SLOT_MINUTES * MINUTE_MS
      ) {
        starts.push(new Date(start).toISOString());
      }
    }
  }
  return starts;
}

/** Leaves gaps like those of a real schedule, and the same ones on every run. */
function isPublished(clinic: DemoClinic, slot: SlotWrite): boolean {
  return (
    createHash('sha256')
      .update(clinic.key + slot.externalId)
      .digest()
      .readUInt8() <
    256 * PUBLISHED_SHARE
  );
}

export function buildSlots(clinic: DemoClinic): SlotWrite[] {
  return listStarts(clinic)
    .flatMap(start =>
      clinic.staff.map(staffExternalId => ({
        externalId: `${staffExternalId}-${start}`,
        staffExternalId,
        start,
        minutes: SLOT_MINUTES,
      })),
    )
    .filter(slot => isPublished(clinic, slot));
}
