import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import FeatureIcon from '@/components/common/FeatureIcon';
import {toggleFavorite} from '@/hooks/actions/photos';
import {useAttempt} from '@/hooks/useAttempt';
import {usePremiumGate} from '@/hooks/usePremium';
import type {PhotoAsset} from '@/types/photo';

type Props = {photo: PhotoAsset};

export default function FavoriteButton({photo: {id, favorite}}: Props) {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const withPremium = usePremiumGate();

  return (
    <Pressable
      role="checkbox"
      aria-label={t('savedPhotos.favorite')}
      aria-checked={favorite}
      onPress={() => withPremium(() => attempt(() => toggleFavorite(id)))}
      className="absolute right-0 top-0 h-12 w-12 items-end p-1.5 active:opacity-60"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-panel">
        <FeatureIcon
          name={favorite ? 'heart' : 'heart-outline'}
          size={18}
          color={favorite ? 'danger' : 'ink'}
          needsPremium
        />
      </View>
    </Pressable>
  );
}
