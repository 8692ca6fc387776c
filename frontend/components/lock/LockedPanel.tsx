import {Pressable, View} from 'react-native';

import PanelCard, {type CardProps} from '@/components/board/PanelCard';
import PanelLabel from '@/components/board/PanelLabel';
import PanelPicture from '@/components/board/PanelPicture';
import {DOUBLE_TAP_MS} from '@/constants/limits';
import {togglePanelCheck} from '@/hooks/actions/board';
import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {usePanelWords} from '@/hooks/usePanelWords';
import {useRepeatGuard} from '@/hooks/useRepeatGuard';

export default function LockedPanel({panel, plan, height}: CardProps) {
  const {description} = usePanelWords(panel);
  const current = useCurrentPanel();
  const isRepeat = useRepeatGuard(DOUBLE_TAP_MS);

  function handlePress() {
    if (!isRepeat()) togglePanelCheck(panel.id);
  }

  return (
    <Pressable
      role="button"
      aria-label={description}
      aria-selected={current?.id === panel.id}
      onPress={handlePress}
      className="active:opacity-80"
    >
      <PanelCard panel={panel} plan={plan} height={height}>
        <View className="items-center" style={{paddingTop: plan.headroom}}>
          <PanelPicture
            panel={panel}
            side={plan.pictureSide}
            isEditable={false}
          />
        </View>
        <PanelLabel label={panel.label} size={plan.labelSize} />
      </PanelCard>
    </Pressable>
  );
}
