import {StyleSheet} from 'react-native';
import {radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Row} from './Layout';
import {TAB_ROLE, Touchable} from './Touchable';

type Props<Value> = {
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  placement?: 'header' | 'content';
};

const TRACK_PADDING = 4;

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  placement = 'header',
}: Props<Value>) {
  const styles = useStyles(createStyles);
  const unselectedColor = placement === 'header' ? 'onHeader' : 'text';
  return (
    <Row
      role="tablist"
      gap={0}
      align="stretch"
      style={[styles.track, styles[placement]]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={TAB_ROLE}
            aria-selected={isSelected}
            hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              bold
              centered
              variant="secondary"
              color={isSelected ? 'linkText' : unselectedColor}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {padding: TRACK_PADDING, borderRadius: radius.control},
    header: {backgroundColor: colors.headerInset},
    content: {backgroundColor: colors.fillBackground},
    segment: {
      flex: 1,
      minHeight: 38,
      justifyContent: 'center',
      padding: 4,
      borderRadius: 9,
    },
    selected: {backgroundColor: colors.card},
  });
