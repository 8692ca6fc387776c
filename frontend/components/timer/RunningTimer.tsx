import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import PillButton from '@/components/common/PillButton';
import TimeLeft from '@/components/timer/TimeLeft';
import {useTimerStore} from '@/store/timerStore';
import type {Timer} from '@/types/timer';
import {togglePause} from '@/utils/timer';

type Props = {timer: Timer; onDone: () => void};

export default function RunningTimer({timer, onDone}: Props) {
  const {t} = useTranslation();
  const setTimer = useTimerStore(state => state.setTimer);
  const isPaused = timer.pausedAt !== null;

  function handleChange(changed: Timer | null) {
    setTimer(changed);
    onDone();
  }

  return (
    <View className="gap-2">
      <View className="items-center pb-4">
        <TimeLeft timer={timer} size={56} />
      </View>
      <PillButton
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'timer.resume' : 'timer.pause')}
        onPress={() => handleChange(togglePause(timer, Date.now()))}
      />
      <PillButton
        look="outline"
        label={t('timer.stop')}
        onPress={() => handleChange(null)}
      />
    </View>
  );
}
