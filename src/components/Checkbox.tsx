import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme/tokens';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  error?: string;
};

export function Checkbox({label, value, onChange, error}: Props) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}>
        <Icon
          icon={value ? SquareCheck : Square}
          size={26}
          color={value ? 'primary' : 'inputBorder'}
        />
        <AppText>{label}</AppText>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
