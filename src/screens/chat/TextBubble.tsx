import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useDevice} from '../../context/DeviceContext';
import type {Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {showToast} from '../../utils/toasts';

type Props = {text: string; senderName: string; isOwn: boolean};

export function TextBubble({text, senderName, isOwn}: Props) {
  const {t} = useTranslation();
  const {clipboard} = useDevice();
  const styles = useStyles(createStyles);

  function copyText() {
    clipboard.copyText(text);
    showToast({type: 'success', title: t('chat.copied')});
  }

  return (
    <Touchable
      role="article"
      aria-label={`${senderName}: ${text}`}
      accessibilityActions={[{name: 'copy', label: t('chat.copy')}]}
      onAccessibilityAction={copyText}
      onLongPress={copyText}
      style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <AppText color={isOwn ? 'onHeader' : 'text'}>{text}</AppText>
    </Touchable>
  );
}

const createStyles = ({colors, shadows}: Theme) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '100%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: 18,
    },
    own: {borderBottomRightRadius: 4, backgroundColor: colors.header},
    received: {
      borderBottomLeftRadius: 4,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
  });
