import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {
  CARD_GAP,
  CONTROL_HEIGHT,
  radius,
  SCREEN_MARGIN,
  type Theme,
} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import type {ToastContent} from '../utils/toasts';
import {AppText} from './AppText';
import {useBottomBarHeight} from './BottomBar';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {TextButton} from './TextButton';

const ICONS = {
  success: {icon: CircleCheck, color: 'toastSuccess'},
  warning: {icon: CircleAlert, color: 'toastWarning'},
  error: {icon: CircleAlert, color: 'toastError'},
} as const;

/** The library fixes its own offset when a toast appears, and avoids the keyboard on iOS only. */
function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const bottomBarHeight = useBottomBarHeight();
  return Math.max(insets.bottom, keyboardHeight) + bottomBarHeight + CARD_GAP;
}

function ToastCard({type, title, message, action}: ToastContent) {
  const styles = useStyles(createStyles);
  const marginBottom = useBottomOffset();

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row role="alert" gap={12} style={[styles.card, {marginBottom}]}>
      <Icon {...ICONS[type]} size={22} />
      <Column fill style={styles.text}>
        <AppText bold color="onToast">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="onToast">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <TextButton
          label={action.label}
          color="toastAction"
          onPress={runAction}
        />
      )}
    </Row>
  );
}

// The library only moves a hidden toast off screen, where a screen reader would still find it.
const RENDERERS: ToastConfig = {
  message: ({props, isVisible}) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  return (
    <Toast
      type="message"
      config={RENDERERS}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={0}
    />
  );
}

const createStyles = ({colors, shadows}: Theme) =>
  StyleSheet.create({
    card: {
      alignSelf: 'stretch',
      minHeight: CONTROL_HEIGHT,
      marginHorizontal: SCREEN_MARGIN,
      paddingHorizontal: 16,
      borderRadius: radius.card,
      backgroundColor: colors.toast,
      boxShadow: shadows.overlay,
    },
    text: {paddingVertical: 12},
  });
