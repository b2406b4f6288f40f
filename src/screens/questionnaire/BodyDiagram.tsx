import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import type {BodyArea} from '../../api/generated';
import {
  BODY_HEIGHT,
  BODY_PATHS,
  BODY_WIDTH,
  type BodySide,
} from '../../assets/bodyPaths';
import {useTheme} from '../../theme/useTheme';

const NECK_BOUNDS = {x: 86, y: 62, width: 68, height: 46};
const START_ELBOW_BOUNDS = {x: 14, y: 169, width: 64, height: 48};
const END_ELBOW_BOUNDS = {...START_ELBOW_BOUNDS, x: 162};

/** Invisible targets over the regions that are too small for a finger. */
const TOUCH_TARGETS = {
  front: [
    {area: 'neck_front', bounds: NECK_BOUNDS},
    {area: 'elbow_right', bounds: START_ELBOW_BOUNDS},
    {area: 'elbow_left', bounds: END_ELBOW_BOUNDS},
  ],
  back: [
    {area: 'neck_back', bounds: NECK_BOUNDS},
    {area: 'elbow_left', bounds: START_ELBOW_BOUNDS},
    {area: 'elbow_right', bounds: END_ELBOW_BOUNDS},
  ],
} as const;

type Props = {
  side: BodySide;
  height: number;
  selectedAreas: string[];
  /** Omit it for a read-only diagram. */
  onToggle?(area: BodyArea): void;
};

/** Screen readers skip the drawing; they use the names listed beside it. */
export function BodyDiagram({side, height, selectedAreas, onToggle}: Props) {
  const {colors} = useTheme();
  return (
    <View aria-hidden testID={`body-${side}`}>
      <Svg
        width={(height * BODY_WIDTH) / BODY_HEIGHT}
        height={height}
        viewBox={`0 0 ${BODY_WIDTH} ${BODY_HEIGHT}`}>
        {BODY_PATHS[side].map(({area, path}) => (
          <Path
            key={area}
            d={path}
            fill={colors.primary}
            fillOpacity={selectedAreas.includes(area) ? 1 : 0.18}
            onPress={onToggle && (() => onToggle(area))}
          />
        ))}
        {onToggle &&
          TOUCH_TARGETS[side].map(({area, bounds}) => (
            <Rect
              key={area}
              {...bounds}
              fillOpacity={0}
              onPress={() => onToggle(area)}
            />
          ))}
      </Svg>
    </View>
  );
}
