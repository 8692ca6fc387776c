import {lightFormat} from 'date-fns/lightFormat';
import {parse} from 'date-fns/parse';

import {usePalette} from '@/hooks/usePalette';
import type {TimePickerProps} from '@/services/timePicker';

export default function BrowserTimePicker({value, onChange}: TimePickerProps) {
  const palette = usePalette();

  return (
    <input
      type="time"
      value={lightFormat(value, 'HH:mm')}
      onChange={({target}) =>
        target.value && onChange(parse(target.value, 'HH:mm', value))
      }
      style={{
        padding: 12,
        borderRadius: 10,
        font: '700 24px system-ui',
        color: palette.ink,
        background: palette.panel,
      }}
    />
  );
}
