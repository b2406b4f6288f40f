import {MAX_PAIN} from '../../../components/PainSlider';
import {i18n} from '../../../i18n';
import {formatDate} from '../../../utils/format';
import {
  filterBySeries,
  isVisitPoint,
  listVisits,
  SERIES_NAMES,
  type PainPoint,
} from './painPoints';

/** Returns "8 → 1" and "in 5 visits". Reports count only while there is no visit. */
export function buildHeadline(points: PainPoint[]): {
  change: string;
  extent: string;
} {
  const visitCount = listVisits(points).length;
  const scores = (visitCount > 0 ? points.filter(isVisitPoint) : points).map(
    point => point.pain,
  );
  return {
    change:
      scores.length > 1
        ? `${scores[0]} → ${scores.at(-1)}`
        : `${scores[0]}/${MAX_PAIN}`,
    extent:
      visitCount > 0
        ? i18n.t('records.chart.visitCount', {count: visitCount})
        : i18n.t('records.chart.reportCount', {count: points.length}),
  };
}

function describeSeries(points: PainPoint[]): string | undefined {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return undefined;
  }
  const scores = points.map(point => point.pain);
  return i18n.t(
    `records.chart.${first === last ? 'pointSummary' : 'seriesSummary'}`,
    {
      series: i18n.t(`records.chart.series.${first.series}`),
      firstPain: first.pain,
      firstDate: formatDate(first.date),
      lastPain: last.pain,
      lastDate: formatDate(last.date),
      minPain: Math.min(...scores),
      maxPain: Math.max(...scores),
    },
  );
}

/** Returns the text that a screen reader speaks in place of the chart. */
export function describeChart(points: PainPoint[]): string {
  const seriesSummaries = SERIES_NAMES.flatMap(
    series => describeSeries(filterBySeries(points, series)) ?? [],
  );
  return [i18n.t('records.chart.summary'), ...seriesSummaries].join(' ');
}
