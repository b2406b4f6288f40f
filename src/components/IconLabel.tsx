import type {LucideIcon} from 'lucide-react-native';
import type {ComponentProps} from 'react';
import type {ColorName} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Layout';

type Props = ComponentProps<typeof AppText> & {
  icon: LucideIcon;
  iconColor?: ColorName;
};

export function IconLabel({
  icon,
  color = 'textMuted',
  iconColor = color,
  ...textProps
}: Props) {
  return (
    <Row gap={6}>
      <Icon icon={icon} size={16} color={iconColor} />
      <AppText variant="secondary" color={color} {...textProps} />
    </Row>
  );
}
