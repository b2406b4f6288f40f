import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent} from 'react';
import {getWallClock} from '../utils/dates';
import type {DatePickerProps} from './DeviceServices';

/** Opens the dialog once: the library's component resets the selection when a callback changes. */
export function AndroidDatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const selectDate = useEffectEvent(onSelect);
  const dismissPicker = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      maximumDate: parseISO(maximumDate),
      onValueChange: (_event, date) => selectDate(getWallClock(date).date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, maximumDate]);

  return null;
}
