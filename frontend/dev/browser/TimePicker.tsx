import {useTranslation} from 'react-i18next';

import {PALETTES} from '@/constants/palette';
import {usePalette} from '@/hooks/usePalette';
import type {TimePickerProps} from '@/services/timePicker';
import {timeAsDate, timeOf} from '@/utils/weekTimes';

export default function BrowserTimePicker({value, onChange}: TimePickerProps) {
  const {t} = useTranslation();
  const palette = usePalette();

  return (
    <input
      type="time"
      autoFocus
      aria-label={t('schedules.time')}
      defaultValue={timeOf(value)}
      onChange={({target}) =>
        target.value && onChange(timeAsDate(target.value))
      }
      style={{
        margin: 12,
        padding: 12,
        border: `1px solid ${palette.outline}`,
        borderRadius: 10,
        font: '600 20px system-ui',
        color: palette.ink,
        background: palette.panel,
        colorScheme: palette === PALETTES.dark ? 'dark' : 'light',
      }}
    />
  );
}
