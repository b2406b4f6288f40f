import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  disabled?: boolean;
  /** Shows that the chip opens a list of options. */
  hasOptions?: boolean;
  avatar?: ReactNode;
};

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  selected = false,
  disabled,
  hasOptions,
  avatar,
}: Props) {
  const styles = useStyles(createStyles);
  const unselectedColor = disabled ? 'textMuted' : 'text';
  const color = selected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        selected && styles.selected,
        Boolean(avatar) && styles.withAvatar,
      ]}>
      {avatar ?? (selected && <Icon icon={Check} size={16} color={color} />)}
      <AppText variant="secondary" color={color} style={styles.label}>
        {label}
      </AppText>
      {hasOptions && <Icon icon={ChevronDown} size={16} color={color} />}
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    chip: {
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: 4,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
    withAvatar: {paddingLeft: 4},
    label: {fontWeight: '500'},
  });
