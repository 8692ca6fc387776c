import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect} from 'react';

import {loadDueBoard} from '@/hooks/actions/schedules';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useSchedules} from '@/hooks/useSchedules';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBusyStore} from '@/store/busyStore';
import {useTimerStore} from '@/store/timerStore';

/** Looks for a due board each minute, and when what it waited for has ended. */
export function useScheduledBoards(): void {
  const isForeground = useIsForeground();
  const schedules = useSchedules();
  const mayLoad = useAppSettingsStore(
    ({settings}) => settings.isPremium && !settings.isAwaitingPin,
  );
  const isBusy = useBusyStore(state => state.holds > 0);
  const isTiming = useTimerStore(
    state => state.timer !== null || state.celebratedPanelId !== null,
  );

  useEffect(() => {
    if (!isForeground || !mayLoad || !schedules?.length) return;

    let timeout = setTimeout(function look() {
      const untilNextMinute =
        millisecondsInMinute - (Date.now() % millisecondsInMinute);
      timeout = setTimeout(look, untilNextMinute);
      loadDueBoard();
    });
    return () => clearTimeout(timeout);
  }, [isForeground, mayLoad, schedules, isBusy, isTiming]);
}
