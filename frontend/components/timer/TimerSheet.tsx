import {useTranslation} from 'react-i18next';

import Sheet from '@/components/common/Sheet';
import RunningTimer from '@/components/timer/RunningTimer';
import TimerSetup from '@/components/timer/TimerSetup';
import {usePanelWords} from '@/hooks/usePanelWords';
import {useTimerStore} from '@/store/timerStore';
import type {Panel} from '@/types/board';

type Props = {panel: Panel; onClose: () => void};

export default function TimerSheet({panel, onClose}: Props) {
  const {t} = useTranslation();
  const {name} = usePanelWords(panel);
  const timer = useTimerStore(state => state.timer);

  return (
    <Sheet
      title={t('timer.sheetTitle', {name: panel.label || name})}
      onClose={onClose}
    >
      {timer?.panelId === panel.id ? (
        <RunningTimer timer={timer} onDone={onClose} />
      ) : (
        <TimerSetup panel={panel} onDone={onClose} />
      )}
    </Sheet>
  );
}
