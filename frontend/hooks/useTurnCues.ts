import {useEffect, useEffectEvent, useRef} from 'react';

import {startTimer} from '@/hooks/actions/timer';
import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useLabelVoice} from '@/hooks/useLabelVoice';
import {useComfortStore} from '@/store/comfortStore';
import {useTimerStore} from '@/store/timerStore';

/** Says the current step when it changes, and when the child gets the phone. */
export function useSpokenTurns(): void {
  const sayLabel = useLabelVoice();
  const current = useCurrentPanel();
  const isLocked = useIsLocked();

  const turn = current && `${current.id} ${current.label}`;
  const previous = useRef({turn, isLocked});

  const speak = useEffectEvent(() => current && sayLabel(current));

  useEffect(() => {
    const wasHandedOver = isLocked && !previous.current.isLocked;
    if (turn !== previous.current.turn || wasHandedOver) speak();
    previous.current = {turn, isLocked};
  }, [turn, isLocked]);
}

/** While locked, a step with saved minutes starts its timer on its turn. */
export function useTimersInTurn(): void {
  const current = useCurrentPanel();
  const isLocked = useIsLocked();
  const timersInTurn = useComfortStore(state => state.comfort.timersInTurn);
  const isIdle = useTimerStore(
    state => !state.timer && !state.celebratedPanelId,
  );

  useEffect(() => {
    if (isLocked && timersInTurn && isIdle && current?.timerMinutes) {
      startTimer(current, current.timerMinutes);
    }
  }, [isLocked, timersInTurn, isIdle, current]);
}
