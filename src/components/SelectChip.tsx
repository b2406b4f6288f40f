import {useState} from 'react';
import {Chip} from './Chip';
import {OptionSheet, type Option} from './OptionSheet';

type Props<Value> = {
  label: string;
  /** The label of the option that removes the filter. */
  clearLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
};

/** A filter chip that opens its options in a sheet. */
export function SelectChip<Value>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasOptions
        role="button"
        label={options.find(option => option.value === value)?.label ?? label}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={[{value: undefined, label: clearLabel}, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
