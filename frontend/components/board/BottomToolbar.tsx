import {randomUUID} from 'expo-crypto';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import LogButton from '@/components/board/LogButton';
import ToolButton from '@/components/board/ToolButton';
import {tutorialTargets} from '@/components/tutorial/targets';
import {useLock} from '@/hooks/useLock';
import {usePremiumGate} from '@/hooks/usePremium';
import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import {useBoardStore} from '@/store/boardStore';
import {useTimerStore} from '@/store/timerStore';
import {addStep, canAddStep} from '@/utils/board';
import {currentPanel} from '@/utils/progress';

export default function BottomToolbar() {
  const {t} = useTranslation();
  const {lock} = useLock();
  const withPremium = usePremiumGate();
  const board = useBoardStore(state => state.board);
  const edit = useBoardStore(state => state.edit);
  const timedPanelId = useTimerStore(state => state.timer?.panelId);
  const openOverlay = useBoardOverlayStore(state => state.open);

  function openTimer() {
    const panelId = timedPanelId ?? (currentPanel(board) ?? board.panels[0]).id;
    openOverlay({kind: 'timer', panelId});
  }

  return (
    <View className="flex-row items-center gap-1 py-2 pl-2 pr-3">
      <View className="flex-1 flex-row">
        <ToolButton
          ref={tutorialTargets.addStep}
          icon="add-circle-outline"
          label={t('board.addStep')}
          disabled={!canAddStep(board)}
          onPress={() => edit(shorter => addStep(shorter, randomUUID))}
        />
        <ToolButton
          icon={timedPanelId ? 'timer' : 'timer-outline'}
          label={t('timer.title')}
          needsPremium
          onPress={() => withPremium(openTimer)}
        />
        <ToolButton
          icon="lock-closed-outline"
          label={t('lock.lock')}
          needsPremium
          onPress={() => withPremium(lock)}
        />
      </View>
      <View ref={tutorialTargets.log} collapsable={false}>
        <LogButton />
      </View>
    </View>
  );
}
