import {useEffect} from 'react';

/** The settings of the picker that is showing: wheels, or Android's dialog. */
export const timePicker = {shown: null};

export const DateTimePickerAndroid = {
  open(settings) {
    timePicker.shown = settings;
  },
  async dismiss() {
    timePicker.shown = null;
  },
};

export default function DateTimePicker(settings) {
  useEffect(() => {
    timePicker.shown = settings;
    return () => {
      timePicker.shown = null;
    };
  });
  return null;
}
