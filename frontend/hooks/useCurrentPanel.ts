import {useIsPremium} from '@/hooks/usePremium';
import {useBoardStore} from '@/store/boardStore';
import {useTimerStore} from '@/store/timerStore';
import type {Panel} from '@/types/board';
import {findPanel} from '@/utils/board';
import {currentPanel} from '@/utils/progress';

/** The step whose turn it is. It keeps the turn while it is being celebrated. */
export function useCurrentPanel(): Panel | undefined {
  const isPremium = useIsPremium();
  const board = useBoardStore(state => state.board);
  const celebratedId = useTimerStore(state => state.celebratedPanelId);

  if (!isPremium) return board.panels[0];
  const celebrated = celebratedId ? findPanel(board, celebratedId) : undefined;
  return celebrated ?? currentPanel(board);
}
