import {useEffect, useEffectEvent, useRef} from 'react';
import type {ScrollView} from 'react-native';

import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useReduceMotion} from '@/hooks/useReduceMotion';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import type {Panel} from '@/types/board';
import {type BoardPlan, rowOffset} from '@/utils/boardPlan';
import {hasPicture} from '@/utils/pictures';

/** Keeps the current step in view, and shows an empty step that was just added. */
export function useBoardScroll(panels: Panel[], plan: BoardPlan) {
  const current = useCurrentPanel();
  const isMotionReduced = useReduceMotion();
  const isLocked = useIsLocked();
  const tutorialDone = useAppSettingsStore(
    state => state.settings.tutorialDone,
  );
  const scrollView = useRef<ScrollView>(null);
  const earlierCount = useRef(panels.length);

  const show = useEffectEvent((panel: Panel) => {
    scrollView.current?.scrollTo({
      y: rowOffset(plan, panels.indexOf(panel)),
      animated: tutorialDone && !isMotionReduced,
    });
  });
  // The tutorial points at the first card.
  const showCurrent = useEffectEvent(() =>
    show(tutorialDone ? (current ?? panels[panels.length - 1]) : panels[0]),
  );

  useEffect(() => {
    const beforeThen = panels[panels.length - 2];
    if (panels.length > earlierCount.current && !hasPicture(beforeThen))
      show(beforeThen);
    earlierCount.current = panels.length;
  }, [panels]);

  useEffect(
    () => showCurrent(),
    [current?.id, isLocked, tutorialDone, plan.cardWidth],
  );

  return scrollView;
}
