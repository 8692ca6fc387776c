import {View} from 'react-native';

import FeatureIcon from '@/components/common/FeatureIcon';
import type {IconName} from '@/components/common/Icon';
import OnOffSwitch from '@/components/common/OnOffSwitch';
import RowText from '@/components/common/RowText';

type Props = {
  icon: IconName;
  label: string;
  /** What the switch does in its present position. */
  hint: string;
  isOn: boolean;
  needsPremium?: boolean;
  onChange: (isOn: boolean) => void;
};

export default function SwitchRow({
  icon,
  label,
  hint,
  isOn,
  needsPremium,
  onChange,
}: Props) {
  return (
    <View className="min-h-14 flex-row items-center gap-3.5 border-b border-divider py-2.5">
      <FeatureIcon name={icon} needsPremium={needsPremium} />
      <RowText label={label} hint={hint} />
      <OnOffSwitch label={label} isOn={isOn} onChange={onChange} />
    </View>
  );
}
