import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions, View} from 'react-native';

import AllDone from '@/components/board/AllDone';
import EditablePanel from '@/components/board/EditablePanel';
import PanelScroller from '@/components/board/PanelScroller';
import LockedPanel from '@/components/lock/LockedPanel';
import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useSwapArea} from '@/hooks/useSwapDrag';
import {useBoardStore} from '@/store/boardStore';
import {useComfortStore} from '@/store/comfortStore';
import type {Size} from '@/types/geometry';
import {planBoard} from '@/utils/boardPlan';
import {nowAndNext} from '@/utils/progress';

export default function PanelArea() {
  const screen = useWindowDimensions();
  const current = useCurrentPanel();
  const board = useBoardStore(state => state.board);
  const isLocked = useIsLocked();
  const showsNowAndNext = useComfortStore(state => state.comfort.nowAndNext);
  const [measuredArea, setMeasuredArea] = useState<Size>();

  const area = measuredArea ?? screen;
  const panels =
    isLocked && showsNowAndNext ? nowAndNext(board, current) : board.panels;
  const plan = planBoard({
    layout: board.layout,
    labels: panels.map(panel => panel.label),
    area,
    fontScale: screen.fontScale,
  });
  const swapArea = useSwapArea(panels.length);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen under another one can be measured as empty.
    if (layout.width > 0) setMeasuredArea(layout);
  }

  return (
    <>
      <View
        className={`flex-1 ${measuredArea ? 'opacity-100' : 'opacity-0'}`}
        onLayout={handleLayout}
      >
        <PanelScroller panels={panels} plan={plan} height={area.height}>
          {panels.map((panel, index) => {
            const height = plan.rowHeights[Math.floor(index / plan.columns)];
            const card = {panel, plan, height};
            // A card stands for a place, whichever step moves into it.
            return isLocked ? (
              <LockedPanel key={index} {...card} />
            ) : (
              <EditablePanel key={index} swapArea={swapArea} {...card} />
            );
          })}
        </PanelScroller>
      </View>
      {!current && <AllDone />}
    </>
  );
}
