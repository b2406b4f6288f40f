import {AppText} from './AppText';
import {Chip} from './Chip';
import {FieldError} from './FieldError';
import {Column, Row} from './Layout';

type Props<Value> = {
  label: string;
  options: {value: Value; label: string}[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  error?: string;
};

export function ChoiceField<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: Props<Value>) {
  return (
    <Column gap={6}>
      <AppText bold variant="secondary">
        {label}
      </AppText>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
