import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MOTION_DURATION_MS, radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {AppText} from './AppText';

const SLIDE_DISTANCE = 120;
const CLOSING_DRAG_DISTANCE = 80;
const TIMING = {duration: MOTION_DURATION_MS};

export type SheetProps = {
  visible: boolean;
  title: string;
  onClose(): void;
  /** The buttons, which stay visible under content that scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** A modal covers toasts, so close the sheet before one is shown. */
export function Sheet({visible, title, onClose, footer, children}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasOverflow = Math.round(contentHeight - visibleHeight) > 0;
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));

  const drag = usePanGesture({
    testID: 'sheet-drag',
    runOnJS: true,
    onUpdate: ({translationY}) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({translationY}) => {
      offset.set(withTiming(0, TIMING));
      if (translationY > CLOSING_DRAG_DISTANCE) {
        onClose();
      }
    },
  });

  useEffect(() => {
    offset.set(withTiming(visible ? 0 : SLIDE_DISTANCE, TIMING));
  }, [visible, offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={styles.scrim}
        onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <Animated.View
          style={[styles.sheet, {paddingBottom: insets.bottom}, slideStyle]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            onLayout={event =>
              setVisibleHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.content,
              Boolean(footer) && styles.aboveFooter,
            ]}>
            {children}
          </ScrollView>
          {footer ? (
            <View
              style={[
                styles.content,
                styles.footer,
                hasOverflow && styles.divided,
              ]}>
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    scrim: {flex: 1, backgroundColor: colors.scrim},
    backdrop: {flex: 1},
    sheet: {
      maxHeight: '86%',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    header: {gap: 8, paddingHorizontal: 20, paddingBottom: 12},
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: 10,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    content: {gap: 12, paddingHorizontal: 20, paddingBottom: 16},
    aboveFooter: {paddingBottom: 4},
    footer: {paddingTop: 12},
    divided: {borderTopWidth: 1, borderTopColor: colors.border},
  });
