import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {type ComponentType, useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

import {i18n} from '@/services/i18n';
import type {Language} from '@/types/language';

export type TimePickerProps = {
  value: Date;
  language: Language;
  uses24HourClock: boolean;
  onChange: (value: Date) => void;
  /** Called by a picker that closes itself, as a dialog does. */
  onClose: () => void;
};

/** Mount it to open it, and unmount to close. */
export type TimePicker = ComponentType<TimePickerProps>;

// The wheels have no setting for the clock style, and take it from the region.
const WHEEL_LOCALES = {
  en: {twelveHour: 'en_US', twentyFourHour: 'en_GB'},
  es: {twelveHour: 'es_US', twentyFourHour: 'es_ES'},
};

function TimeWheels({
  value,
  language,
  uses24HourClock,
  onChange,
}: TimePickerProps) {
  const {twelveHour, twentyFourHour} = WHEEL_LOCALES[language];

  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      locale={uses24HourClock ? twentyFourHour : twelveHour}
      value={value}
      onValueChange={(_, time) => onChange(time)}
    />
  );
}

// Opened by hand, as the library's component resets the dial on each render.
function TimeDialog({
  value,
  uses24HourClock,
  onChange,
  onClose,
}: TimePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: uses24HourClock,
      positiveButton: {label: i18n.t('common.ok')},
      negativeButton: {label: i18n.t('common.cancel')},
      onValueChange(_, time) {
        onChange(time);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export const PhoneTimePicker: TimePicker =
  Platform.OS === 'android' ? TimeDialog : TimeWheels;
