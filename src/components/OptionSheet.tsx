import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Sheet, type SheetProps} from './Sheet';

export type Option<Value> = {value: Value; label: string; description?: string};

type Props<Value> = SheetProps & {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

export function RadioMark({checked}: {checked: boolean}) {
  return (
    <Icon
      icon={checked ? CircleCheck : Circle}
      size={24}
      color={checked ? 'primary' : 'inputBorder'}
    />
  );
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>) {
  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={<RadioMark checked={option.value === value} />}
            actionIcon={null}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
