import DateTimePicker from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {getLanguage} from '../i18n';
import {getWallClock} from '../utils/dates';
import type {DatePickerProps} from './DeviceServices';

export function IosDatePicker({
  label,
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const [date, setDate] = useState(() => parseISO(value));
  return (
    <Sheet
      visible
      title={label}
      onClose={onDismiss}
      footer={
        <Button label="OK" onPress={() => onSelect(getWallClock(date).date)} />
      }>
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={getLanguage()}
        value={date}
        maximumDate={parseISO(maximumDate)}
        onValueChange={(_event, newDate) => setDate(newDate)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
