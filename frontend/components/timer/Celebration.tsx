import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AnnouncedText from '@/components/common/AnnouncedText';
import Confetti from '@/components/timer/Confetti';
import SmilingStar from '@/components/timer/SmilingStar';
import {LIFT_SHADOW} from '@/constants/palette';
import {useReduceMotion} from '@/hooks/useReduceMotion';
import {useComfortStore} from '@/store/comfortStore';

/** Covers its parent in the way that suits the active child, and takes no touch. */
export default function Celebration() {
  const {t} = useTranslation();
  const isMotionReduced = useReduceMotion();
  const style = useComfortStore(state => state.comfort.celebration);
  if (style === 'none') return null;

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center overflow-hidden">
      <View
        className="items-center gap-2 rounded-sheet border-2 border-accent bg-panel px-8 py-6"
        style={{boxShadow: LIFT_SHADOW}}
      >
        <SmilingStar />
        <AnnouncedText className="text-center text-large font-extrabold text-ink">
          {t('timer.timeIsUp')}
        </AnnouncedText>
      </View>
      {style === 'confetti' && !isMotionReduced && <Confetti />}
    </View>
  );
}
