import {router} from 'expo-router';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, useWindowDimensions, View} from 'react-native';

import BarTitle from '@/components/common/BarTitle';
import IconButton from '@/components/common/IconButton';

type Props = {title: string; exit: 'back' | 'close'; action?: ReactNode};

const MIN_HEIGHT_FOR_LARGE_TITLE = 660;

export default function ScreenHeader({title, exit, action}: Props) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const isRoomy = height / fontScale >= MIN_HEIGHT_FOR_LARGE_TITLE;

  return (
    <View>
      <View className="min-h-14 flex-row items-center justify-between px-1.5">
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exit}`)}
          onPress={() => router.back()}
        />
        {!isRoomy && <BarTitle title={title} />}
        {action}
      </View>
      {isRoomy && (
        <Text
          role="heading"
          className="px-5 pb-2 text-title font-extrabold tracking-tight text-ink"
        >
          {title}
        </Text>
      )}
    </View>
  );
}
