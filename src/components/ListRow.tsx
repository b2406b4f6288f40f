import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import type {ColorName} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';

type Props = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** The current setting, which moves under the title when both do not fit. */
  value?: string;
  icon?: LucideIcon;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The icon at the end of a pressable row; null for none. */
  actionIcon?: LucideIcon | null;
  onPress?(): void;
  disabled?: boolean;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  actionIcon = ChevronRight,
  onPress,
  disabled,
  ...accessibilityProps
}: Props) {
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={disabled ? 'neutral' : 'primary'} />
      ) : (
        leading
      )}
      <Column fill>
        <Row wrap gap={0} justify="space-between">
          <AppText bold color={disabled ? 'textMuted' : titleColor}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="secondary" color="textMuted">
              {value}
            </AppText>
          ) : null}
        </Row>
        {subtitle ? (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      {actionIcon && <Icon icon={actionIcon} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
});
