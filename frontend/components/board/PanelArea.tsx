import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import AllDone from '@/components/board/AllDone';
import EditablePanel from '@/components/board/EditablePanel';
import ThenStrip from '@/components/board/ThenStrip';
import LockedPanel from '@/components/lock/LockedPanel';
import {useBoardScroll} from '@/hooks/useBoardScroll';
import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {useSwapArea} from '@/hooks/useSwapDrag';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBoardStore} from '@/store/boardStore';
import {useComfortStore} from '@/store/comfortStore';
import type {Size} from '@/types/geometry';
import {BOARD_PADDING, CARD_GAP, planBoard, rowOffset} from '@/utils/boardPlan';
import {nowAndNext} from '@/utils/progress';

export default function PanelArea() {
  const screen = useWindowDimensions();
  const current = useCurrentPanel();
  const board = useBoardStore(state => state.board);
  const isLocked = useAppSettingsStore(state => state.settings.isLocked);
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
  const scrollView = useBoardScroll(panels, plan);
  const swapArea = useSwapArea(panels.length);

  const then = panels.find(panel => panel.role === 'then');
  const isThenBelow =
    rowOffset(plan, panels.length - 1) + plan.pictureSide > area.height;

  function handleLayout(size: Size) {
    // A screen under another one can be measured as empty.
    if (size.width > 0) setMeasuredArea(size);
  }

  return (
    <>
      <View
        className="flex-1"
        onLayout={({nativeEvent}) => handleLayout(nativeEvent.layout)}
      >
        <ScrollView
          ref={scrollView}
          alwaysBounceVertical={false}
          contentContainerClassName="grow justify-center"
        >
          <View
            className="flex-row flex-wrap"
            style={{gap: CARD_GAP, padding: BOARD_PADDING}}
          >
            {panels.map((panel, index) => {
              const card = {
                panel,
                plan,
                height: plan.rowHeights[Math.floor(index / plan.columns)],
              };
              // A card stands for a place, whichever step moves into it.
              return isLocked ? (
                <LockedPanel key={index} {...card} />
              ) : (
                <EditablePanel key={index} swapArea={swapArea} {...card} />
              );
            })}
          </View>
        </ScrollView>
        {current && then && isThenBelow && <ThenStrip panel={then} />}
      </View>
      {!current && <AllDone />}
    </>
  );
}
