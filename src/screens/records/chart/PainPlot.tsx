import Svg, {G, Line, Polygon, Polyline} from 'react-native-svg';
import {MAX_PAIN} from '../../../components/PainSlider';
import {useTheme} from '../../../theme/useTheme';
import {
  computeMovingAverage,
  getPainY,
  PLOT_HEIGHT,
  type PlottedPoint,
  type Position,
} from './chartLayout';
import {
  filterBySeries,
  listVisits,
  SERIES_NAMES,
  type SeriesName,
} from './painPoints';
import {MARKER_RADIUS, SERIES_COLORS, SeriesMarker} from './SeriesMarker';

export const GRID_SCORES = [MAX_PAIN, MAX_PAIN / 2, 0];

const DENSE_MARKER_RADIUS = 2;
const DASH_PATTERNS = {before: '5 5', after: undefined, reported: '0.1 5'};

type LayerProps = {points: PlottedPoint[]};

function formatPositions(positions: Position[]): string {
  return positions.map(({x, y}) => `${x},${y}`).join(' ');
}

function SeriesLine({
  series,
  positions,
}: {
  series: SeriesName;
  positions: Position[];
}) {
  const color = useTheme().colors[SERIES_COLORS[series]];
  if (positions.length < 2) {
    return null;
  }
  const baseline = positions.map(({x}) => ({x, y: getPainY(0)})).reverse();
  return (
    <>
      {series === 'after' && (
        <Polygon
          points={formatPositions([...positions, ...baseline])}
          fill={color}
          fillOpacity={0.12}
        />
      )}
      <Polyline
        points={formatPositions(positions)}
        fill="none"
        stroke={color}
        strokeWidth={series === 'after' ? 2.5 : 2}
        strokeDasharray={DASH_PATTERNS[series]}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function Markers({points, radius}: LayerProps & {radius: number}) {
  return points.map(({sourceId, series, x, y}) => (
    <SeriesMarker
      key={`${sourceId}-${series}`}
      series={series}
      x={x}
      y={y}
      radius={radius}
    />
  ));
}

/** Joins each visit's two scores, and the scores after treatment from visit to visit. */
function SparseLayer({points}: LayerProps) {
  const {colors} = useTheme();
  const visits = listVisits(points);
  const lineSeries = visits.length > 0 ? 'after' : 'reported';
  return (
    <>
      <SeriesLine
        series={lineSeries}
        positions={filterBySeries(points, lineSeries)}
      />
      {visits.map(({sourceId}) => (
        <Polyline
          key={sourceId}
          points={formatPositions(
            points.filter(point => point.sourceId === sourceId),
          )}
          stroke={colors[SERIES_COLORS.before]}
          strokeDasharray="2 3"
        />
      ))}
      <Markers points={points} radius={MARKER_RADIUS} />
    </>
  );
}

/** Fades the single scores behind each series' moving average. */
function DenseLayer({points}: LayerProps) {
  return (
    <>
      <G opacity={0.4}>
        <Markers points={points} radius={DENSE_MARKER_RADIUS} />
      </G>
      {SERIES_NAMES.map(series => (
        <SeriesLine
          key={series}
          series={series}
          positions={computeMovingAverage(filterBySeries(points, series))}
        />
      ))}
    </>
  );
}

type Props = LayerProps & {width: number; isDense: boolean};

export function PainPlot({points, width, isDense}: Props) {
  const {colors} = useTheme();
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {GRID_SCORES.map(getPainY).map(y => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      {isDense ? (
        <DenseLayer points={points} />
      ) : (
        <SparseLayer points={points} />
      )}
    </Svg>
  );
}
