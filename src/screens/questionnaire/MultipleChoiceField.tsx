import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Column, Row} from '../../components/Layout';
import type {Option} from '../../components/OptionSheet';
import {toggleChoice} from './answers';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value[] | undefined;
  onChange(value: Value[]): void;
};

export function MultipleChoiceField<Value>({
  label,
  options,
  value = [],
  onChange,
}: Props<Value>) {
  return (
    <Column gap={6}>
      <AppText bold variant="secondary">
        {label}
      </AppText>
      <Row wrap role="group" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggleChoice(value, option.value))}
          />
        ))}
      </Row>
    </Column>
  );
}
