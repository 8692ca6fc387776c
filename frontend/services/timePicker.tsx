import DateTimePicker from '@react-native-community/datetimepicker';
import type {ComponentType} from 'react';

export type TimePickerProps = {
  value: Date;
  onChange: (value: Date) => void;
};

export type TimePicker = ComponentType<TimePickerProps>;

export function PhoneTimePicker({value, onChange}: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      value={value}
      onValueChange={(_, time) => onChange(time)}
    />
  );
}
