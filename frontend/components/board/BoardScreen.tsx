import {useFocusEffect} from 'expo-router';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AdBanner from '@/components/board/AdBanner';
import BoardOverlay from '@/components/board/BoardOverlay';
import BottomToolbar from '@/components/board/BottomToolbar';
import PanelArea from '@/components/board/PanelArea';
import TopToolbar from '@/components/board/TopToolbar';
import Covered from '@/components/common/Covered';
import KeepAwake from '@/components/common/KeepAwake';
import Toast from '@/components/common/Toast';
import TouchShield from '@/components/common/TouchShield';
import UnsavedNotice from '@/components/common/UnsavedNotice';
import LockBar from '@/components/lock/LockBar';
import Celebration from '@/components/timer/Celebration';
import Tutorial from '@/components/tutorial/Tutorial';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useSpokenTurns, useTimersInTurn} from '@/hooks/useTurnCues';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import {useTimerStore} from '@/store/timerStore';
import {useToastStore} from '@/store/toastStore';

export default function BoardScreen() {
  const insets = useSafeAreaInsets();
  const isLocked = useIsLocked();
  const tutorialDone = useAppSettingsStore(
    state => state.settings.tutorialDone,
  );
  const overlay = useBoardOverlayStore(state => state.overlay);
  const isTiming = useTimerStore(state => state.timer?.pausedAt === null);
  const isCelebrating = useTimerStore(
    state => state.celebratedPanelId !== null,
  );
  const dismissToast = useToastStore(state => state.dismiss);
  // An Undo makes sense only in sight of the board that it would change.
  useFocusEffect(useCallback(() => dismissToast, [dismissToast]));
  useSpokenTurns();
  useTimersInTurn();

  return (
    <Covered
      by={
        tutorialDone ? (
          overlay && <BoardOverlay overlay={overlay} />
        ) : (
          <Tutorial />
        )
      }
    >
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          // On Android, gestures reach through the tutorial's drawing.
          pointerEvents: tutorialDone ? 'auto' : 'none',
        }}
      >
        {isLocked ? <LockBar /> : <TopToolbar />}
        {!isLocked && <UnsavedNotice />}
        <View className="flex-1 overflow-hidden rounded-t-sheet bg-tint">
          <PanelArea />
          {!isLocked && <Toast />}
        </View>
        <View
          className={isLocked ? 'bg-tint' : 'bg-page'}
          style={{paddingBottom: insets.bottom}}
        >
          {!isLocked && <BottomToolbar />}
          {!isLocked && <AdBanner />}
        </View>
      </View>
      {isLocked && <TouchShield />}
      {isCelebrating && <Celebration />}
      {(isLocked || isTiming || isCelebrating) && <KeepAwake />}
    </Covered>
  );
}
