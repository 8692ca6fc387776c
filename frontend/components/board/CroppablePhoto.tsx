import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import CoveringPhoto from '@/components/pictures/CoveringPhoto';
import PictureFrame from '@/components/pictures/PictureFrame';
import {useCropGesture} from '@/hooks/useCropGesture';
import type {ShownPhoto} from '@/hooks/usePhoto';
import type {Panel} from '@/types/board';

type Props = {panel: Panel; photo: ShownPhoto; side: number};

export default function CroppablePhoto({panel, photo, side}: Props) {
  const {gesture, style} = useCropGesture(panel, photo, side);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <PictureFrame side={side}>
          <Animated.View testID={`crop-${panel.position}`} style={style}>
            <CoveringPhoto photo={photo} side={side} />
          </Animated.View>
        </PictureFrame>
      </View>
    </GestureDetector>
  );
}
