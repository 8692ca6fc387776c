import {Pressable, Text, View} from 'react-native';

import AnnouncedText from '@/components/common/AnnouncedText';
import Icon, {type IconName} from '@/components/common/Icon';

type Props = {
  icon: IconName;
  message: string;
  action?: {label: string; onPress: () => void};
};

/** Something that the adult should know, with at most one thing to do about it. */
export default function Notice({icon, message, action}: Props) {
  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-card border border-divider bg-panel px-3.5">
      <Icon name={icon} size={20} color="accent" />
      <AnnouncedText className="flex-1 py-2.5 text-support text-ink">
        {message}
      </AnnouncedText>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="min-h-12 min-w-12 max-w-[40%] items-center justify-center active:opacity-60"
        >
          <Text className="text-center text-support font-bold text-accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
