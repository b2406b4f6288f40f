import {useEffect, useRef, useState} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ScrollView,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** Returns 0 for an item that is visible without scrolling, or else the offset that centres it. */
function getScrollOffset({x, width}: LayoutRectangle, windowWidth: number) {
  return x + width <= windowWidth ? 0 : x + width / 2 - windowWidth / 2;
}

/** Keeps the item with `selectedKey` visible in a horizontal scroll view as wide as the window. */
export function useScrollToSelection(selectedKey: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const selectedLayout = selectedKey ? layouts[selectedKey] : undefined;

  useEffect(() => {
    if (selectedLayout) {
      scrollRef.current?.scrollTo({
        x: getScrollOffset(selectedLayout, windowWidth),
        animated: !isMotionReduced,
      });
    }
  }, [selectedLayout, windowWidth, isMotionReduced]);

  function recordItemLayout(key: string, event: LayoutChangeEvent) {
    const {layout} = event.nativeEvent;
    setLayouts(previousLayouts => ({...previousLayouts, [key]: layout}));
  }

  return {scrollRef, recordItemLayout};
}
