import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect} from 'react';

import {loadDueBoard} from '@/hooks/actions/schedules';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useSchedules} from '@/hooks/useSchedules';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBusyStore} from '@/store/busyStore';
import {useTimerStore} from '@/store/timerStore';
import {useToastStore} from '@/store/toastStore';

/** Looks for a due board each minute, and when what it waited for has ended. */
export function useScheduledBoards(): void {
  const isForeground = useIsForeground();
  const schedules = useSchedules();
  const mayLoad = useAppSettingsStore(
    ({settings}) => settings.isPremium && !settings.isAwaitingPin,
  );
  const isBusy = useBusyStore(state => state.holds > 0);
  const timer = useTimerStore(state => state.timer);
  const isCelebrating = useTimerStore(
    state => state.celebratedPanelId !== null,
  );
  const offersUndo = useToastStore(state =>
    Boolean(state.toast?.actions.length),
  );

  const mustWait = !isForeground || isBusy || isCelebrating || offersUndo;

  useEffect(() => {
    if (mustWait || !mayLoad || !schedules?.length) return;

    let timeout = setTimeout(function look() {
      const untilNextMinute =
        millisecondsInMinute - (Date.now() % millisecondsInMinute);
      timeout = setTimeout(look, untilNextMinute);
      loadDueBoard(timer);
    });
    return () => clearTimeout(timeout);
  }, [mustWait, mayLoad, schedules, timer]);
}
