import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {CARD_GAP, SCREEN_MARGIN} from '../theme/tokens';
import {useBottomBarHeight} from './BottomBar';

/** Space above an error message for its field and label. */
const FIELD_HEIGHT = 150;
/** Space under the focused input for its hint or error. */
const MESSAGE_HEIGHT = 48;

/** The mounted `FieldError` views of the enclosing `ScrollContent`. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

type Props = {
  gap?: number;
  padding?: number;
  /** Each increase scrolls the first `FieldError` into view. */
  rejectionCount?: number;
  children: ReactNode;
};

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise(resolve =>
    view.measureLayout(ancestor, (_left, top) => resolve(top)),
  );
}

/** The scrolling body of a screen. It keeps the focused input above the keyboard and the footer. */
export function ScrollContent({
  gap = CARD_GAP,
  padding = SCREEN_MARGIN,
  rejectionCount = 0,
  children,
}: Props) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  const bottomBarHeight = useBottomBarHeight();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const content = contentRef.current;
    if (rejectionCount > 0 && errorViews.size > 0 && content) {
      Promise.all([...errorViews].map(view => measureTop(view, content))).then(
        tops =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, Math.min(...tops) - FIELD_HEIGHT),
            animated: !isMotionReduced,
          }),
      );
    }
  }, [rejectionCount, errorViews, isMotionReduced]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={bottomBarHeight + MESSAGE_HEIGHT}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, {gap, padding}]}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
