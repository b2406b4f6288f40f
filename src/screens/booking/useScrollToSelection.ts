import {useEffect, useRef, useState} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** Centres the item with `selectedKey` in a horizontal scroll view as wide as the window. */
export function useScrollToSelection(selectedKey: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const [centersByKey, setCentersByKey] = useState<Record<string, number>>({});
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const selectedCenter = selectedKey ? centersByKey[selectedKey] : undefined;

  useEffect(() => {
    if (selectedCenter !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedCenter - windowWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenter, windowWidth, isMotionReduced]);

  function recordItemLayout(key: string, event: LayoutChangeEvent) {
    const {x, width} = event.nativeEvent.layout;
    setCentersByKey(centers => ({...centers, [key]: x + width / 2}));
  }

  return {scrollRef, recordItemLayout};
}
