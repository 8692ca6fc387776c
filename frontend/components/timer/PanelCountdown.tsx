import {View} from 'react-native';

import TimeLeft from '@/components/timer/TimeLeft';
import {useIsLocked} from '@/hooks/useIsLocked';
import type {Timer} from '@/types/timer';
import type {BoardPlan} from '@/utils/boardPlan';

type Props = {timer: Timer; plan: BoardPlan};

const MIN_WIDTH_FOR_CORNER = 260;

/** In the card's corner or, on a narrow card, at the foot of the ring. */
export default function PanelCountdown({timer, plan}: Props) {
  const hasHandle = !useIsLocked();

  if (plan.cardWidth >= MIN_WIDTH_FOR_CORNER) {
    return (
      <View
        className={`pointer-events-none absolute top-1.5 ${hasHandle ? 'right-10' : 'right-4'}`}
      >
        <TimeLeft timer={timer} size={20} />
      </View>
    );
  }

  return (
    <View
      className="pointer-events-none absolute -mt-4 self-center rounded-full border border-divider bg-panel px-2"
      style={{top: plan.headroom + plan.pictureSide}}
    >
      <TimeLeft timer={timer} size={14} />
    </View>
  );
}
