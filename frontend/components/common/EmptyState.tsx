import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

export default function EmptyState({icon, title, message, children}: Props) {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center px-6 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full border border-divider bg-panel">
        <Icon name={icon} size={36} color="accent" />
      </View>
      <Text
        role="heading"
        className="text-center text-heading font-extrabold text-ink"
      >
        {title}
      </Text>
      <Text className="text-center text-body text-soft">{message}</Text>
      {children && <View className="max-w-full gap-2 pt-4">{children}</View>}
    </View>
  );
}
