import {useEffect, useEffectEvent, useRef} from 'react';
import type {ScrollView} from 'react-native';

import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {useReduceMotion} from '@/hooks/useReduceMotion';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import type {Panel} from '@/types/board';
import {type BoardPlan, rowOffset} from '@/utils/boardPlan';

/** Keeps the current step in view, and shows a step that was just added. */
export function useBoardScroll(panels: Panel[], plan: BoardPlan) {
  const current = useCurrentPanel();
  const isMotionReduced = useReduceMotion();
  const isLocked = useAppSettingsStore(state => state.settings.isLocked);
  const tutorialDone = useAppSettingsStore(
    state => state.settings.tutorialDone,
  );
  const scrollView = useRef<ScrollView>(null);
  const earlierPanels = useRef(panels);

  const show = useEffectEvent((panel: Panel | undefined) => {
    if (!panel) return;
    scrollView.current?.scrollTo({
      y: rowOffset(plan, panels.indexOf(panel)),
      animated: tutorialDone && !isMotionReduced,
    });
  });
  // The tutorial points at the first card.
  const showCurrent = useEffectEvent(() =>
    show(tutorialDone ? current : panels[0]),
  );

  useEffect(() => {
    const added = panels.filter(
      ({id}) => !earlierPanels.current.some(earlier => earlier.id === id),
    );
    earlierPanels.current = panels;
    if (added.length === 1) show(added[0]);
  }, [panels]);

  useEffect(
    () => showCurrent(),
    [current?.id, isLocked, tutorialDone, plan.columns],
  );

  return scrollView;
}
