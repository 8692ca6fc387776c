import {Image} from 'expo-image';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import CoveringPhoto from '@/components/pictures/CoveringPhoto';
import PictureFrame from '@/components/pictures/PictureFrame';
import {SYMBOL_IMAGES} from '@/constants/symbols/images';
import {usePhoto} from '@/hooks/usePhoto';
import type {Crop, Picture} from '@/types/board';
import {cropTransform} from '@/utils/crop';

type Props = {step: Picture & Crop; side: number};

function Content({step, side}: Props) {
  const photo = usePhoto(step.photoId);
  const symbolImage = step.symbolId && SYMBOL_IMAGES[step.symbolId];

  if (photo) {
    return (
      <View style={{transform: cropTransform(step, side)}}>
        <CoveringPhoto photo={photo} side={side} />
      </View>
    );
  }
  if (symbolImage) {
    return (
      <Image
        source={symbolImage}
        contentFit="contain"
        style={{width: side, height: side}}
      />
    );
  }
  return (
    <View
      testID="missing-picture"
      className="h-full w-full items-center justify-center bg-placeholder"
    >
      <View className="opacity-40">
        <Icon name="image-outline" size={side / 2.5} color="on-tag" />
      </View>
    </View>
  );
}

/** A step's cropped photo or its symbol, or a grey square when it has neither. */
export default function StepPicture({step, side}: Props) {
  return (
    <PictureFrame side={side}>
      <Content step={step} side={side} />
    </PictureFrame>
  );
}
