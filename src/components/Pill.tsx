import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {radius, tones, type Tone} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

type Props = {label: string; tone?: Tone; icon?: LucideIcon};

export function Pill({label, tone = 'primary', icon}: Props) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <Row gap={4} style={[styles.pill, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <AppText bold variant="caption" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.card,
  },
});
