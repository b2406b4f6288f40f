import type {LinkRead, RecordRead} from '../api/generated';
import type {Tone} from '../theme/tokens';
import {getWallClock, type LocalDate} from './dates';

type ReportStatus = 'off' | 'sentToday' | 'due' | 'notDue';

export function filterByClinic<Item extends {clinicId: string}>(
  items: Item[],
  clinicId: string | undefined,
): Item[] {
  return clinicId ? items.filter(item => item.clinicId === clinicId) : items;
}

export function getTreatmentDate({date, clinic}: RecordRead): LocalDate {
  return getWallClock(date, clinic.timeZone).date;
}

export function getReportStatus(
  {clinic, lastReportAt, nextReportDueAt}: LinkRead,
  now: number,
): ReportStatus {
  if (nextReportDueAt === null) {
    return 'off';
  }
  const today = getWallClock(now, clinic.timeZone).date;
  if (
    lastReportAt &&
    getWallClock(lastReportAt, clinic.timeZone).date >= today
  ) {
    return 'sentToday';
  }
  return now >= Date.parse(nextReportDueAt) ? 'due' : 'notDue';
}

export const PAIN_TREND_TONES = {
  lower: 'success',
  same: 'neutral',
  higher: 'warning',
} satisfies Record<string, Tone>;

export function getPainTrend(
  earlierPain: number,
  laterPain: number,
): keyof typeof PAIN_TREND_TONES {
  if (laterPain === earlierPain) {
    return 'same';
  }
  return laterPain < earlierPain ? 'lower' : 'higher';
}
