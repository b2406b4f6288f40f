import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, tones} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  secondary: tones.primary,
  destructive: {foreground: 'onPrimary', background: 'error'},
  destructiveSecondary: tones.error,
} as const;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Disables the button while the app is offline. */
  requiresConnection?: boolean;
  isPending?: boolean;
  compact?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  fill?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  requiresConnection = false,
  isPending = false,
  compact,
  fill,
}: Props) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const isDisabled = disabled || (requiresConnection && !isOnline);
  const {foreground, background} = isDisabled
    ? tones.neutral
    : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && styles.fill,
        {backgroundColor: colors[background]},
      ]}>
      {isPending && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isPending && (
        <Icon icon={icon} size={compact ? 16 : 20} color={foreground} />
      )}
      <AppText
        bold
        centered
        variant={compact ? 'secondary' : 'body'}
        color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: radius.control,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16},
  fill: {flex: 1, paddingHorizontal: 8},
});
