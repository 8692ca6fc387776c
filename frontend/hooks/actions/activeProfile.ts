import {readChild} from '@/services/storage/child';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import {useBoardStore} from '@/store/boardStore';
import {useComfortStore} from '@/store/comfortStore';
import {usePhotoStore} from '@/store/photoStore';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import {useRecentStore} from '@/store/recentStore';
import {useTimerStore} from '@/store/timerStore';
import {useToastStore} from '@/store/toastStore';
import type {Profile} from '@/types/profile';
import type {AppSettings} from '@/types/settings';
import {findPanel} from '@/utils/board';
import {defaultProfile} from '@/utils/profiles';

type Access = Pick<AppSettings, 'isAwaitingPin' | 'isLocked'>;

/** Reads first and then changes every store at once, so children never mix. */
export async function openProfile(
  profileId: string,
  {isAwaitingPin = false, isLocked = false}: Partial<Access> = {},
): Promise<void> {
  const child = await readChild(profileId);

  useBoardStore.getState().open(child.board);
  usePhotoStore.getState().open(profileId, child.photos);
  useRecentStore.getState().open(profileId, child.recents);
  useQuickBoardStore.getState().open(profileId, child.quickBoards);
  useComfortStore.getState().open(profileId, child.comfort);
  useAppSettingsStore
    .getState()
    .change({activeProfileId: profileId, isAwaitingPin, isLocked});

  const {timer, setTimer} = useTimerStore.getState();
  setTimer(timer && findPanel(child.board, timer.panelId) ? timer : null);
  useToastStore.getState().dismiss();
  useBoardOverlayStore.getState().close();
}

/** The app chooses this child, so nobody has entered their PIN yet. */
export function fallBackToDefault(profiles: Profile[]): Promise<void> {
  const {id, hasPin} = defaultProfile(profiles);
  return openProfile(id, {isAwaitingPin: hasPin});
}
