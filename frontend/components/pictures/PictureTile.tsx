import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';

import StepPicture from '@/components/pictures/StepPicture';
import {NO_CROP} from '@/constants/defaults';
import type {Picture} from '@/types/board';

type Props = {
  picture: Picture;
  width: number;
  onChoose: (picture: Picture) => void;
};

const SPACING = 10;

export default function PictureTile({picture, width, onChoose}: Props) {
  const {t} = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={picture.label || t('pictures.photo')}
      onPress={() => onChoose(picture)}
      className="items-center gap-1 pb-2 active:opacity-60"
      style={{width}}
    >
      <View className="overflow-hidden rounded-card border border-divider bg-picture">
        <StepPicture step={{...picture, ...NO_CROP}} side={width - SPACING} />
      </View>
      <Text className="max-w-full px-1 text-center text-caption text-ink">
        {picture.label}
      </Text>
    </Pressable>
  );
}
