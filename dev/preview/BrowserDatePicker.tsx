import {useState} from 'react';
import {Button} from '../../src/components/Button';
import {Sheet} from '../../src/components/Sheet';
import type {DatePickerProps} from '../../src/device/DeviceServices';

const INPUT_STYLE = {
  padding: 14,
  fontSize: 18,
  border: '1px solid gray',
  borderRadius: 12,
};

export function BrowserDatePicker({
  label,
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <Sheet visible title={label} onClose={onDismiss}>
      <input
        type="date"
        aria-label={label}
        value={date}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label="OK"
        disabled={!date || date > maximumDate}
        onPress={() => onSelect(date)}
      />
    </Sheet>
  );
}
