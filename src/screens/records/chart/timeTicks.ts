import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {i18n} from '../../../i18n';
import {DAY_MS, getWallClock} from '../../../utils/dates';
import {formatDatePart} from '../../../utils/format';
import type {PlottedPoint, TimeScale} from './chartLayout';
import {listVisits} from './painPoints';

const MAX_DAY_AXIS_DURATION_MS = 150 * DAY_MS;
const MIN_MONTH_DURATION_MS = 28 * DAY_MS;
const MONTH_STEPS = [1, 2, 3, 4, 6];
const DAY_LABEL_WIDTH = 56;
export const MONTH_LABEL_WIDTH = 68;

type Tick = {x: number; label: string};

/** Keeps each tick that neither overlaps nor repeats an earlier one of `candidates`. */
function removeCollisions(candidates: Tick[], labelWidth: number): Tick[] {
  const ticks: Tick[] = [];
  for (const candidate of candidates) {
    const collides = ticks.some(
      ({x, label}) =>
        label === candidate.label || Math.abs(x - candidate.x) < labelWidth,
    );
    if (!collides) {
      ticks.push(candidate);
    }
  }
  return ticks;
}

/** Labels the days of visits first, the latest first, and then the days of reports. */
function listDayTicks(points: PlottedPoint[], labelWidth: number): Tick[] {
  const candidates = [...points, ...listVisits(points)]
    .reverse()
    .map(({x, date}) => ({x, label: formatDatePart(date, 'monthDay')}));
  return removeCollisions(candidates, labelWidth);
}

function listMonthTicks(
  {start, end, getX}: TimeScale,
  labelWidth: number,
): Tick[] {
  const monthWidth = getX(start + MIN_MONTH_DURATION_MS) - getX(start);
  const step =
    MONTH_STEPS.find(count => count * monthWidth >= labelWidth) ?? 12;
  const candidates = eachMonthOfInterval({start, end})
    .filter(month => month.getTime() >= start && month.getMonth() % step === 0)
    .map(month => ({
      x: getX(month.getTime()),
      label: i18n.t('records.chart.month', {
        month: formatDatePart(getWallClock(month).date, 'shortMonth'),
        year: month.getFullYear(),
      }),
    }));
  return removeCollisions(candidates, labelWidth);
}

export function listTimeTicks(
  points: PlottedPoint[],
  scale: TimeScale,
  fontScale: number,
): Tick[] {
  return scale.end - scale.start > MAX_DAY_AXIS_DURATION_MS
    ? listMonthTicks(scale, MONTH_LABEL_WIDTH * fontScale)
    : listDayTicks(points, DAY_LABEL_WIDTH * fontScale);
}
