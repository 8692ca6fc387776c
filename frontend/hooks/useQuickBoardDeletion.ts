import {useTranslation} from 'react-i18next';

import {deleteQuickBoard, readSchedulesOf} from '@/hooks/actions/schedules';
import {useAttempt} from '@/hooks/useAttempt';
import {useConfirmDeletion} from '@/hooks/useConfirm';
import {useScheduleWords} from '@/hooks/useScheduleWords';
import type {QuickBoard, Schedule} from '@/types/routine';
import {inTimeOrder} from '@/utils/schedules';

/** Confirms, naming the schedules that go with it, and deletes them all. */
export function useQuickBoardDeletion(): (
  quickBoard: QuickBoard,
) => Promise<void> {
  const {t} = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const {whenText} = useScheduleWords();
  const attempt = useAttempt();

  function consequences(schedules: Schedule[]): string {
    const whatStays = t('schedules.deleteBoardMessage');
    if (schedules.length === 0) return whatStays;

    const whatGoes = [
      t('schedules.deleteBoardSchedules', {count: schedules.length}),
      ...inTimeOrder(schedules).map(whenText),
    ].join('\n');
    return `${whatGoes}\n\n${whatStays}`;
  }

  return async quickBoard => {
    await attempt(async () => {
      const isSure = await confirmDeletion({
        title: t('schedules.deleteBoardTitle', {name: quickBoard.name}),
        message: consequences(await readSchedulesOf(quickBoard)),
      });
      // An attempt of its own, so that a retry does not ask again.
      if (isSure) await attempt(() => deleteQuickBoard(quickBoard));
    });
  };
}
