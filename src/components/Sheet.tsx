import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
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

export type SheetProps = {
  visible: boolean;
  title: string;
  onClose(): void;
  children?: ReactNode;
};

/** A modal covers toasts, so close the sheet before one is shown. */
export function Sheet({visible, title, onClose, children}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.value}],
  }));

  useEffect(() => {
    offset.value = withTiming(visible ? 0 : SLIDE_DISTANCE, {
      duration: MOTION_DURATION_MS,
    });
  }, [visible, offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <Animated.View
          style={[styles.sheet, {paddingBottom: insets.bottom}, slideStyle]}>
          <View style={styles.handle} />
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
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
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: 10,
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    content: {gap: 12, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16},
  });
