import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {ColorName} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';

type Props = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  filled?: boolean;
};

export function Icon({icon: Glyph, size = 20, color = 'text', filled}: Props) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
      />
    </View>
  );
}
