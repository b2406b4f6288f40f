import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radius, type ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps &
  ComponentProps<typeof Icon> & {label: string; background?: ColorName};

export function IconButton({
  label,
  icon,
  size = 22,
  color,
  filled,
  background,
  style,
  ...touchableProps
}: Props) {
  const {colors} = useTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[
        styles.button,
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      <Icon icon={icon} size={size} color={color} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
