import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {radius, tones, type Tone} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: LucideIcon;
  tone?: Tone;
}) {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.tile, {backgroundColor: colors[tones[tone].background]}]}>
      <Icon icon={icon} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
