import {MAX_PAIN} from '../../../components/PainSlider';
import {MIN_TOUCH_SIZE} from '../../../theme/tokens';
import {listVisits, type PainPoint} from './painPoints';

export const PLOT_HEIGHT = 152;
/** Space for the markers at pain 0 and 10. */
const VERTICAL_INSET = 8;
const HORIZONTAL_INSET = 20;
const AVERAGE_RADIUS = 16;

export type Position = {x: number; y: number};
export type PlottedPoint = PainPoint & Position;
export type TimeScale = {
  start: number;
  end: number;
  getX(time: number): number;
};
type TouchArea = {recordId: string; left: number; width: number};

export function getPainY(pain: number): number {
  const range = PLOT_HEIGHT - 2 * VERTICAL_INSET;
  return VERTICAL_INSET + range * (1 - pain / MAX_PAIN);
}

/** Maps the times of `points` linearly onto `width`. A single time is centred. */
export function createTimeScale(points: PainPoint[], width: number): TimeScale {
  const times = points.map(point => point.time);
  const start = Math.min(...times);
  const end = Math.max(...times);
  return {
    start,
    end,
    getX(time) {
      const fraction = start === end ? 0.5 : (time - start) / (end - start);
      return HORIZONTAL_INSET + fraction * (width - 2 * HORIZONTAL_INSET);
    },
  };
}

export function plotPoints(
  points: PainPoint[],
  scale: TimeScale,
): PlottedPoint[] {
  return points.map(point => ({
    ...point,
    x: scale.getX(point.time),
    y: getPainY(point.pain),
  }));
}

/** Replaces each `y` by the mean within `AVERAGE_RADIUS` of its `x`, weighted by proximity. */
export function computeMovingAverage(positions: Position[]): Position[] {
  return positions.map(({x}) => {
    let weightSum = 0;
    let weightedYSum = 0;
    for (const neighbor of positions) {
      const weight = Math.max(0, AVERAGE_RADIUS - Math.abs(neighbor.x - x));
      weightSum += weight;
      weightedYSum += weight * neighbor.y;
    }
    return {x, y: weightedYSum / weightSum};
  });
}

/** Gives each record a column of the plot. Close records share the space at its midpoint. */
export function listTouchAreas(points: PlottedPoint[]): TouchArea[] {
  const visits = listVisits(points);
  return visits.map(({sourceId, x}, index) => {
    const previousX = visits[index - 1]?.x ?? -Infinity;
    const nextX = visits[index + 1]?.x ?? Infinity;
    const left = x - Math.min(MIN_TOUCH_SIZE, x - previousX) / 2;
    const right = x + Math.min(MIN_TOUCH_SIZE, nextX - x) / 2;
    return {recordId: sourceId, left, width: right - left};
  });
}
