import {useState} from 'react';
import type {Onset} from '../../api/generated';
import {ChoiceField} from '../../components/ChoiceField';
import {useDevice} from '../../context/DeviceContext';
import type {LocalDate} from '../../utils/dates';
import {formatOnset} from './answerLabels';

type Props = {
  label: string;
  choices: Onset[];
  value: Onset | null | undefined;
  onChange(value: Onset): void;
  date: LocalDate | null | undefined;
  maximumDate: LocalDate;
  onChangeDate(date: LocalDate): void;
  error?: string;
};

export function OnsetField({
  choices,
  onChange,
  date,
  maximumDate,
  onChangeDate,
  ...fieldProps
}: Props) {
  const {DatePicker} = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shownDate = fieldProps.value === 'exact_date' ? date : null;

  function selectOnset(onset: Onset) {
    if (onset === 'exact_date') {
      setIsPickerOpen(true);
    } else {
      onChange(onset);
    }
  }

  function selectDate(selectedDate: LocalDate) {
    setIsPickerOpen(false);
    onChangeDate(selectedDate);
    onChange('exact_date');
  }

  return (
    <>
      <ChoiceField
        {...fieldProps}
        options={choices.map(value => ({
          value,
          label: formatOnset(value, shownDate),
        }))}
        onChange={selectOnset}
      />
      {isPickerOpen && (
        <DatePicker
          label={fieldProps.label}
          value={date ?? maximumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
