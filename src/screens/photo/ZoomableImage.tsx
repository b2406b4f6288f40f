import {noop} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from '../../theme/tokens';
import {clampOffsets, NO_ZOOM, scaleAroundPoint} from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

export function ZoomableImage({uri, label}: {uri: string; label: string}) {
  const zoom = useSharedValue(NO_ZOOM);
  const frame = useSharedValue({width: 0, height: 0});
  const aspectRatio = useSharedValue(1);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => aspectRatio.set(width / height),
      noop,
    );
  }, [uri, aspectRatio]);

  const getZoomAt = (scale: number, x: number, y: number) => {
    'worklet';
    const scaled = scaleAroundPoint(zoom.value, scale, {x, y}, frame.value);
    return clampOffsets(scaled, frame.value, aspectRatio.value);
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      zoom.value = getZoomAt(zoom.value.scale * scaleChange, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {scale, x, y} = zoom.value;
      const moved = {scale, x: x + changeX, y: y + changeY};
      zoom.value = clampOffsets(moved, frame.value, aspectRatio.value);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) => {
      'worklet';
      const scale = zoom.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.value = withTiming(getZoomAt(scale, x, y), {
        duration: MOTION_DURATION_MS,
      });
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: zoom.value.x},
      {translateY: zoom.value.y},
      {scale: zoom.value.scale},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          frame.set({width: layout.width, height: layout.height})
        }
        style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});
