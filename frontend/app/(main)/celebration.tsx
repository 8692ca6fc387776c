import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import Footnote from '@/components/common/Footnote';
import PillButton from '@/components/common/PillButton';
import RadioRow from '@/components/common/RadioRow';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import SectionTitle from '@/components/common/SectionTitle';
import SwitchRow from '@/components/common/SwitchRow';
import Celebration from '@/components/timer/Celebration';
import {CELEBRATION_MS} from '@/constants/limits';
import {useChime} from '@/hooks/useChime';
import {useComfortStore} from '@/store/comfortStore';
import {CELEBRATIONS} from '@/types/profile';

export default function CelebrationScreen() {
  const {t} = useTranslation();
  const playChime = useChime();
  const comfort = useComfortStore(state => state.comfort);
  const change = useComfortStore(state => state.change);
  const [isPreviewing, setIsPreviewing] = useState(false);

  useEffect(() => {
    if (!isPreviewing) return;
    const timeout = setTimeout(() => setIsPreviewing(false), CELEBRATION_MS);
    return () => clearTimeout(timeout);
  }, [isPreviewing]);

  function handlePreview() {
    setIsPreviewing(true);
    if (comfort.chime) void playChime();
  }

  const hasNothingToShow = comfort.celebration === 'none' && !comfort.chime;

  return (
    <>
      <Screen
        title={t('comfort.celebration')}
        footer={
          <PillButton
            icon="play"
            label={t('comfort.preview')}
            disabled={isPreviewing || hasNothingToShow}
            onPress={handlePreview}
          />
        }
      >
        <ScrollBody>
          <SectionTitle title={t('comfort.whenTimerEnds')} />
          {CELEBRATIONS.map(celebration => (
            <RadioRow
              key={celebration}
              label={t(`comfort.celebrations.${celebration}.label`)}
              hint={t(`comfort.celebrations.${celebration}.hint`)}
              isSelected={celebration === comfort.celebration}
              onPress={() => change({celebration})}
            />
          ))}
          <SectionTitle title={t('comfort.sound')} />
          <SwitchRow
            icon="musical-note-outline"
            label={t('comfort.chime.label')}
            hint={t(`comfort.chime.${comfort.chime ? 'on' : 'off'}`)}
            isOn={comfort.chime}
            onChange={chime => change({chime})}
          />
          <Footnote text={t('comfort.reduceMotion')} />
        </ScrollBody>
      </Screen>
      {isPreviewing && <Celebration />}
    </>
  );
}
