import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import {useClock} from '@/hooks/useClock';
import type {Timer} from '@/types/timer';
import {formatCountdown, remainingMs} from '@/utils/timer';

type Props = {timer: Timer; size: number};

/** The only thing that a tick renders again. */
export default function TimeLeft({timer, size}: Props) {
  const countdown = useClock(now => formatCountdown(remainingMs(timer, now)));

  return (
    <View className="flex-row items-center gap-1">
      {timer.pausedAt !== null && (
        <Icon name="pause" size={size} color="accent" />
      )}
      <Text
        role="timer"
        maxFontSizeMultiplier={1.2}
        className="font-bold text-accent"
        style={{fontSize: size, fontVariant: ['tabular-nums']}}
      >
        {countdown}
      </Text>
    </View>
  );
}
