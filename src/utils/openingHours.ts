import type {OpeningHoursOutput, OpeningPeriod} from '../api/generated';
import type {LocalDate} from './dates';

export const WEEKDAYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;

type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(date: LocalDate): Weekday {
  // getUTCDay is 0 for Sunday, which index -1 maps to the last element.
  return WEEKDAYS.at(new Date(date).getUTCDay() - 1) as Weekday;
}

export function getOpeningPeriods(
  hours: OpeningHoursOutput,
  date: LocalDate,
): OpeningPeriod[] {
  return hours[getWeekday(date)];
}
