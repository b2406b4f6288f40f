import type {ProgressReportRead, RecordRead} from '../../../api/generated';
import {DAY_MS, type LocalDate} from '../../../utils/dates';
import {getTreatmentDate} from '../../../utils/treatment';

export const SERIES_NAMES = ['before', 'after', 'reported'] as const;
export type SeriesName = (typeof SERIES_NAMES)[number];

export const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_DAY_COUNTS = {month: 31, quarter: 92, year: 366, all: Infinity};

export type PainPoint = {
  series: SeriesName;
  /** The id of the record or of the report. */
  sourceId: string;
  time: number;
  /** The day of `time` in the clinic's zone. */
  date: LocalDate;
  pain: number;
};

function listRecordPoints(record: RecordRead): PainPoint[] {
  const visit = {
    sourceId: record.id,
    time: Date.parse(record.date),
    date: getTreatmentDate(record),
  };
  const scores = [
    {series: 'before', pain: record.painBefore},
    {series: 'after', pain: record.painAfter},
  ] as const;
  return scores.flatMap(({series, pain}) =>
    pain === null ? [] : [{...visit, series, pain}],
  );
}

function buildReportPoint(report: ProgressReportRead): PainPoint {
  return {
    series: 'reported',
    sourceId: report.id,
    time: Date.parse(report.createdAt),
    date: report.reportDate,
    pain: report.pain,
  };
}

/** Returns every pain score, earliest first. */
export function listPainPoints(
  records: RecordRead[],
  reports: ProgressReportRead[],
): PainPoint[] {
  return [
    ...records.flatMap(listRecordPoints),
    ...reports.map(buildReportPoint),
  ].sort((first, second) => first.time - second.time);
}

export function isVisitPoint({series}: PainPoint): boolean {
  return series !== 'reported';
}

export function filterBySeries<Point extends PainPoint>(
  points: Point[],
  series: SeriesName,
): Point[] {
  return points.filter(point => point.series === series);
}

/** Returns one point for each record. */
export function listVisits<Point extends PainPoint>(points: Point[]): Point[] {
  const pointsByRecordId = new Map(
    points.filter(isVisitPoint).map(point => [point.sourceId, point]),
  );
  return [...pointsByRecordId.values()];
}

export function filterByPeriod(
  points: PainPoint[],
  period: Period,
  now: number,
): PainPoint[] {
  const start = now - PERIOD_DAY_COUNTS[period] * DAY_MS;
  return points.filter(point => point.time >= start);
}

/** Three months, unless that would hide every visit. */
export function getDefaultPeriod(points: PainPoint[], now: number): Period {
  return filterByPeriod(points, 'quarter', now).some(isVisitPoint)
    ? 'quarter'
    : 'all';
}
