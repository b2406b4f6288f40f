import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, radius, tones, type Tone} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?(): void;
};

export function Notice({
  message,
  tone = 'primary',
  icon = Info,
  onPress,
}: Props) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  const style = [styles.notice, {backgroundColor: colors[background]}];
  const content = (
    <>
      <Icon icon={icon} size={18} color={foreground} />
      <AppText
        bold
        variant="secondary"
        color={foreground}
        style={styles.message}>
        {message}
      </AppText>
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon icon={ChevronRight} size={18} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  message: {flex: 1},
});
