import {type ReactNode, useState} from 'react';
import {ScrollView, View} from 'react-native';

import ThenStrip from '@/components/board/ThenStrip';
import {useBoardScroll} from '@/hooks/useBoardScroll';
import type {Panel} from '@/types/board';
import {
  BOARD_PADDING,
  type BoardPlan,
  CARD_GAP,
  rowOffset,
} from '@/utils/boardPlan';

type Props = {
  panels: Panel[];
  plan: BoardPlan;
  height: number;
  children: ReactNode;
};

const SCROLL_REPORT_MS = 50;

export default function PanelScroller({panels, plan, height, children}: Props) {
  const scrollView = useBoardScroll(panels, plan);
  const [scrolled, setScrolled] = useState(0);

  const then = panels.find(panel => panel.role === 'then');
  const thenBottom = rowOffset(plan, panels.length - 1) + plan.pictureSide;

  return (
    <>
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center"
        scrollEventThrottle={SCROLL_REPORT_MS}
        onScroll={({nativeEvent}) => setScrolled(nativeEvent.contentOffset.y)}
      >
        <View
          className="flex-row flex-wrap self-center"
          style={{
            width: plan.boardWidth,
            gap: CARD_GAP,
            padding: BOARD_PADDING,
          }}
        >
          {children}
        </View>
      </ScrollView>
      {then && thenBottom > scrolled + height && <ThenStrip panel={then} />}
    </>
  );
}
