import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';

export type Instant = string | number | Date;
/** A calendar date without a time zone: YYYY-MM-DD. */
export type LocalDate = string;

export const JAPAN_TIME_ZONE = 'Asia/Tokyo';
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const JAPAN_OFFSET_MS = 9 * 60 * MINUTE_MS;
const BOOKABLE_DAY_COUNT = 14;

function getZoneOffsetMs(instant: Instant, timeZone: string): number {
  // Intl is slow on Hermes, and the picker converts hundreds of slots. Japan has no daylight saving.
  if (timeZone === JAPAN_TIME_ZONE) {
    return JAPAN_OFFSET_MS;
  }
  return getTimezoneOffset(
    formatInTimeZone(new Date(instant), timeZone, 'xxx'),
  );
}

function getPhoneOffsetMs(instant: Instant): number {
  return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

/**
 * Returns the date and the HH:mm time of `instant` in `timeZone`, by default the phone's.
 * Formatting the time with `formatInTimeZone` is an hour off in the phone's daylight-saving gap.
 */
export function getWallClock(
  instant: Instant,
  timeZone?: string,
): {date: LocalDate; time: string} {
  const offsetMs = timeZone
    ? getZoneOffsetMs(instant, timeZone)
    : getPhoneOffsetMs(instant);
  const isoString = new Date(
    new Date(instant).getTime() + offsetMs,
  ).toISOString();
  return {date: isoString.slice(0, 10), time: isoString.slice(11, 16)};
}

/** The inverse of `getWallClock`: returns the timestamp of `date` at `time` in `timeZone`. */
export function getTimestamp(
  date: LocalDate,
  time: string,
  timeZone: string,
): number {
  const utcTimestamp = Date.parse(`${date}T${time}:00Z`);
  // The second lookup corrects the offset when the zone's clock changes between the two instants.
  const estimate = utcTimestamp - getZoneOffsetMs(utcTimestamp, timeZone);
  return utcTimestamp - getZoneOffsetMs(estimate, timeZone);
}

export function getToday(timeZone?: string): LocalDate {
  return getWallClock(Date.now(), timeZone).date;
}

export function isPhoneInZone(instant: Instant, timeZone: string): boolean {
  return getPhoneOffsetMs(instant) === getZoneOffsetMs(instant, timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function listBookableDates(today: LocalDate): LocalDate[] {
  return Array.from({length: BOOKABLE_DAY_COUNT}, (_, index) =>
    addDays(today, index),
  );
}
