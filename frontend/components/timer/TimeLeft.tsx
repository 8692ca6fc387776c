import {Text} from 'react-native';

import {useClock} from '@/hooks/useClock';
import type {Timer} from '@/types/timer';
import {formatCountdown, remainingMs} from '@/utils/timer';

type Props = {timer: Timer; size: number};

/** The only thing that a tick renders again. */
export default function TimeLeft({timer, size}: Props) {
  const countdown = useClock(now => formatCountdown(remainingMs(timer, now)));

  return (
    <Text
      role="timer"
      maxFontSizeMultiplier={1.2}
      className="font-bold text-accent"
      style={{fontSize: size, fontVariant: ['tabular-nums']}}
    >
      {countdown}
    </Text>
  );
}
