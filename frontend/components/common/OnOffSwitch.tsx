import {Switch} from 'react-native';

import {usePalette} from '@/hooks/usePalette';

type Props = {label: string; isOn: boolean; onChange: (isOn: boolean) => void};

export default function OnOffSwitch({label, isOn, onChange}: Props) {
  const palette = usePalette();

  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={12}
      thumbColor={palette.picture}
      trackColor={{true: palette.accent, false: palette.outline}}
      ios_backgroundColor={palette.outline}
    />
  );
}
