import {Circle, Path} from 'react-native-svg';
import type {ColorName} from '../../../theme/tokens';
import {useTheme} from '../../../theme/useTheme';
import type {Position} from './chartLayout';
import type {SeriesName} from './painPoints';

export const MARKER_RADIUS = 5;

export const SERIES_COLORS: Record<SeriesName, ColorName> = {
  before: 'sports',
  after: 'primary',
  reported: 'beauty',
};

type Props = Position & {series: SeriesName; radius: number};

/** A ring, a disc or a diamond, so that the series differ without colour too. */
export function SeriesMarker({series, x, y, radius}: Props) {
  const {colors} = useTheme();
  const color = colors[SERIES_COLORS[series]];
  if (series === 'reported') {
    return (
      <Path
        d={`M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`}
        fill={color}
      />
    );
  }
  const ringWidth = radius * 0.4;
  if (series === 'after') {
    // The disc fits inside the ring, so both show when a visit's two scores are equal.
    return <Circle cx={x} cy={y} r={radius - ringWidth / 2} fill={color} />;
  }
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors.card}
      stroke={color}
      strokeWidth={ringWidth}
    />
  );
}
