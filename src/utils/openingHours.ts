import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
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

export type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(date: LocalDate): Weekday {
  return WEEKDAYS[getISODay(parseISO(date)) - 1] as Weekday;
}

export function getOpeningPeriods(
  hours: OpeningHoursOutput,
  date: LocalDate,
): OpeningPeriod[] {
  return hours[getWeekday(date)];
}
