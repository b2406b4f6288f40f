import {useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {CARD_GAP} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Card} from './Card';
import {Column, Row} from './Layout';

type Props = {width?: DimensionValue; height?: number; borderRadius?: number};

export function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = 10,
}: Props) {
  const {colors} = useTheme();
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.45, {duration: 800}), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {width, height, borderRadius, backgroundColor: colors.border},
        pulseStyle,
      ]}
    />
  );
}

/** Cards in the shape of a list whose items have an image beside lines of text. */
export function CardListSkeleton({
  imageSize = 56,
  count = 3,
}: {
  imageSize?: number;
  count?: number;
}) {
  return (
    <Column gap={CARD_GAP}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <Skeleton width={imageSize} height={imageSize} />
            <Column fill gap={10}>
              <Skeleton width="80%" height={18} />
              <Skeleton width="55%" height={14} />
              <Skeleton width="35%" height={14} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
