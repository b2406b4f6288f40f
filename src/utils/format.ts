import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ja} from 'date-fns/locale/ja';
import {parseISO} from 'date-fns/parseISO';
import type {MenuRead} from '../api/generated';
import {getLanguage, i18n} from '../i18n';
import type {en} from '../i18n/messages/common';
import {
  addDays,
  getToday,
  getWallClock,
  isPhoneInZone,
  JAPAN_TIME_ZONE,
  type Instant,
  type LocalDate,
} from './dates';

const DATE_LOCALES = {en: enUS, ja};

export function formatDatePart(
  date: LocalDate,
  pattern: keyof typeof en.datePatterns,
): string {
  return format(parseISO(date), i18n.t(`common.datePatterns.${pattern}`), {
    locale: DATE_LOCALES[getLanguage()],
  });
}

/** Returns "Sat, Jan 9" or "1月9日(土)", with the year unless it is the current one. */
export function formatDate(date: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
  return formatDatePart(date, isCurrentYear ? 'day' : 'dayWithYear');
}

export function findRelativeDayName(
  date: LocalDate,
  today: LocalDate,
): string | undefined {
  switch (date) {
    case today:
      return i18n.t('common.today');
    case addDays(today, 1):
      return i18n.t('common.tomorrow');
    case addDays(today, -1):
      return i18n.t('common.yesterday');
  }
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return findRelativeDayName(date, today) ?? formatDate(date);
}

/** Names `timeZone` when the phone's clock differs from it at `instant`. */
export function findZoneName(
  instant: Instant,
  timeZone: string,
): string | undefined {
  if (isPhoneInZone(instant, timeZone)) {
    return undefined;
  }
  return timeZone === JAPAN_TIME_ZONE
    ? i18n.t('common.japanTime')
    : i18n.t('common.zoneTime', {
        city: timeZone.split('/').at(-1)?.replaceAll('_', ' '),
      });
}

export function formatZonedTime(instant: Instant, timeZone: string): string {
  const {time} = getWallClock(instant, timeZone);
  const zoneName = findZoneName(instant, timeZone);
  return zoneName ? `${time} (${zoneName})` : time;
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return i18n.t('common.dateTime', {
    date: formatDate(getWallClock(instant, timeZone).date),
    time: formatZonedTime(instant, timeZone),
  });
}

export function formatTimeRange(
  start: Instant,
  end: Instant,
  timeZone: string,
): string {
  return i18n.t('common.timeRange', {
    start: getWallClock(start, timeZone).time,
    end: getWallClock(end, timeZone).time,
  });
}

export function formatYen(amount: number): string {
  return i18n.t('common.yen', {amount: amount.toLocaleString('en-US')});
}

/** Rounds to the precision of a coarse location. */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.max(50, Math.round(meters / 50) * 50);
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  return `${(meters / 1000).toFixed(meters < 10_000 ? 1 : 0)} km`;
}

export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}

export function formatMenuDetails({minutes, priceYen}: MenuRead): string {
  return joinDetails(
    i18n.t('common.minutes', {count: minutes}),
    formatYen(priceYen),
  );
}
