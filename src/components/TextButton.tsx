import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, type ColorName} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps & {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
};

export function TextButton({
  label,
  icon,
  color = 'linkText',
  style,
  ...touchableProps
}: Props) {
  const textColor = touchableProps.disabled ? 'textMuted' : color;
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      {icon && <Icon icon={icon} size={16} color={textColor} />}
      <AppText bold variant="secondary" color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
