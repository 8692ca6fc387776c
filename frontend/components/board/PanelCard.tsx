import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import PanelCountdown from '@/components/timer/PanelCountdown';
import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {usePanelTimer} from '@/hooks/usePanelTimer';
import {useIsPremium} from '@/hooks/usePremium';
import type {Panel} from '@/types/board';
import type {BoardPlan} from '@/utils/boardPlan';

export type CardProps = {panel: Panel; plan: BoardPlan; height: number};

type Props = CardProps & {children: ReactNode};

const TAG_COLORS = {first: 'bg-first', middle: 'bg-middle', then: 'bg-then'};
const NARROW_CARD_WIDTH = 160;

/** The card around a step: its tag, and its outline when its turn comes. */
export default function PanelCard({panel, plan, height, children}: Props) {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const current = useCurrentPanel();
  const timer = usePanelTimer(panel.id);
  const isNarrow = plan.cardWidth < NARROW_CARD_WIDTH;

  return (
    <View
      className="grow rounded-panel bg-panel"
      style={{width: plan.cardWidth, minHeight: height}}
    >
      {children}
      {timer && <PanelCountdown timer={timer} plan={plan} />}
      <View
        aria-hidden
        className={`pointer-events-none absolute left-0 top-0 min-h-8 min-w-8 items-center justify-center rounded-br-card rounded-tl-panel ${isNarrow ? 'px-2' : 'px-3.5'} ${TAG_COLORS[panel.role]}`}
      >
        <Text
          maxFontSizeMultiplier={1.1}
          className={`font-extrabold uppercase text-on-tag ${isNarrow ? 'text-caption' : 'text-body tracking-wide'}`}
        >
          {panel.role === 'middle'
            ? panel.position + 1
            : t(`board.${panel.role}`)}
        </Text>
      </View>
      {isPremium && current?.id === panel.id && (
        <View className="pointer-events-none absolute inset-0 rounded-panel border-[3px] border-accent" />
      )}
    </View>
  );
}
