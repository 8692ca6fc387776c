import {View} from 'react-native';

import CroppablePhoto from '@/components/board/CroppablePhoto';
import Icon from '@/components/common/Icon';
import StepPicture from '@/components/pictures/StepPicture';
import SavedMinutes from '@/components/timer/SavedMinutes';
import TimerRing from '@/components/timer/TimerRing';
import {usePanelTimer} from '@/hooks/usePanelTimer';
import {usePhoto} from '@/hooks/usePhoto';
import {useIsPremium} from '@/hooks/usePremium';
import type {Panel} from '@/types/board';
import {hasPicture} from '@/utils/pictures';

type Props = {panel: Panel; side: number; isEditable: boolean};

// A rounded square of this size fits inside the ring.
const SIZE_IN_RING = 0.68;

function Content({panel, side, isEditable}: Props) {
  const photo = usePhoto(panel.photoId);

  if (photo && isEditable) {
    return (
      <CroppablePhoto key={panel.id} panel={panel} photo={photo} side={side} />
    );
  }
  if (hasPicture(panel)) return <StepPicture step={panel} side={side} />;

  return (
    <View
      className="items-center justify-center rounded-card bg-tint"
      style={{width: side, height: side}}
    >
      {isEditable && (
        <Icon name="add" size={Math.min(56, side / 2)} color="accent" />
      )}
    </View>
  );
}

/** A panel's picture, with its check mark and its timer. */
export default function PanelPicture({panel, side, isEditable}: Props) {
  const isPremium = useIsPremium();
  const timer = usePanelTimer(panel.id);

  const isChecked = isPremium && panel.checked;
  const isOver = isChecked || (isPremium && panel.passed);
  const savedMinutes =
    isPremium && isEditable && !timer ? panel.timerMinutes : null;
  const tickSide = Math.max(28, side * 0.3);

  return (
    <View
      className="items-center justify-center"
      style={{width: side, height: side}}
    >
      <View className={isOver ? 'opacity-40' : 'opacity-100'}>
        <Content
          panel={panel}
          side={timer ? side * SIZE_IN_RING : side}
          isEditable={isEditable}
        />
      </View>
      {timer && <TimerRing timer={timer} side={side} />}
      {savedMinutes !== null && <SavedMinutes minutes={savedMinutes} />}
      {isChecked && (
        <View
          className="pointer-events-none absolute -bottom-1 -right-1 items-center justify-center rounded-full bg-completed"
          style={{width: tickSide, height: tickSide}}
        >
          <Icon name="checkmark" size={tickSide * 0.65} color="on-action" />
        </View>
      )}
    </View>
  );
}
