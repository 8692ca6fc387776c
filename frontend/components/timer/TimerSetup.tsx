import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import PillButton from '@/components/common/PillButton';
import SectionTitle from '@/components/common/SectionTitle';
import TileButton from '@/components/common/TileButton';
import MinutesSlider from '@/components/timer/MinutesSlider';
import {saveTimerMinutes, startTimer} from '@/hooks/actions/timer';
import {useServices} from '@/hooks/useServices';
import {useReminderPermissionStore} from '@/store/reminderPermissionStore';
import type {Panel} from '@/types/board';

type Props = {panel: Panel; onDone: () => void};

const PRESET_MINUTES = [1, 2, 5, 10, 15];
const DEFAULT_CUSTOM_MINUTES = 20;

export default function TimerSetup({panel, onDone}: Props) {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const askPermission = useReminderPermissionStore(state => state.ask);
  const [minutes, setMinutes] = useState(
    panel.timerMinutes ?? DEFAULT_CUSTOM_MINUTES,
  );

  function handleStart(chosenMinutes: number) {
    startTimer(panel, chosenMinutes);
    askPermission(reminders).catch(() => {
      // Without a notification, an end in the background shows on return.
    });
    onDone();
  }

  function handleSave(savedMinutes: number | null) {
    saveTimerMinutes(panel.id, savedMinutes);
    onDone();
  }

  return (
    <>
      <View className="flex-row gap-1.5">
        {PRESET_MINUTES.map(preset => (
          <TileButton
            key={preset}
            icon="play-circle-outline"
            label={t('timer.minutes', {minutes: preset})}
            onPress={() => handleStart(preset)}
          />
        ))}
      </View>
      <SectionTitle title={t('timer.custom')} />
      <MinutesSlider minutes={minutes} onChange={setMinutes} />
      <View className="gap-1 pt-3">
        <PillButton
          icon="play"
          label={t('timer.start', {minutes})}
          onPress={() => handleStart(minutes)}
        />
        {minutes === panel.timerMinutes ? (
          <PillButton
            look="quiet"
            label={t('timer.forget')}
            onPress={() => handleSave(null)}
          />
        ) : (
          <PillButton
            look="quiet"
            label={t('timer.saveForLater')}
            onPress={() => handleSave(minutes)}
          />
        )}
      </View>
    </>
  );
}
