import {Pressable, Text} from 'react-native';

import FeatureIcon from '@/components/common/FeatureIcon';
import Icon, {type IconName} from '@/components/common/Icon';
import RowText from '@/components/common/RowText';
import {useHasLargeText} from '@/hooks/useHasLargeText';

type Props = {
  icon: IconName;
  label: string;
  hint?: string;
  value?: string;
  /** A link leads on and has a chevron. The others act at once. */
  kind?: 'link' | 'action' | 'destructive';
  needsPremium?: boolean;
  onPress: () => void;
};

export default function ListRow({
  icon,
  label,
  hint,
  value,
  kind = 'link',
  needsPremium,
  onPress,
}: Props) {
  const isValueBelow = useHasLargeText() && hint === undefined;
  const isDestructive = kind === 'destructive';

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3.5 border-b border-divider py-2.5 active:opacity-60"
    >
      <FeatureIcon
        name={icon}
        color={isDestructive ? 'danger' : 'ink'}
        needsPremium={needsPremium}
      />
      <RowText
        label={label}
        hint={isValueBelow ? value : hint}
        isDestructive={isDestructive}
      />
      {value !== undefined && !isValueBelow && (
        <Text className="max-w-[40%] text-right text-body text-soft">
          {value}
        </Text>
      )}
      {kind === 'link' && <Icon name="chevron-forward" size={18} />}
    </Pressable>
  );
}
