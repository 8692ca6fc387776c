import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import Screen from '@/components/common/Screen';
import PhotoGrid from '@/components/saved-photos/PhotoGrid';
import PhotoSheet from '@/components/saved-photos/PhotoSheet';
import {chooseSavedPhoto} from '@/hooks/actions/pictures';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {usePremiumGate} from '@/hooks/usePremium';

/** With a panel id, a tap places the photo. Without one, it shows the photo. */
export default function SavedPhotosScreen() {
  const {t} = useTranslation();
  const {panelId} = useLocalSearchParams<{panelId?: string}>();
  const withPremium = usePremiumGate();
  const [favoritesOnly, setFavoritesOnly] = useState(false);
  const [viewedId, setViewedId] = useState<string | null>(null);
  useBusyWhileOpen();

  function handleChoose(photoId: string) {
    if (panelId === undefined) return setViewedId(photoId);
    withPremium(() => {
      chooseSavedPhoto(panelId, photoId);
      router.dismissTo('/');
    });
  }

  return (
    <Screen
      title={t('menu.savedPhotos')}
      overlay={
        viewedId !== null && (
          <PhotoSheet photoId={viewedId} onClose={() => setViewedId(null)} />
        )
      }
    >
      <View className="flex-row flex-wrap gap-x-2 px-5 pb-1">
        <Chip
          label={t('savedPhotos.all')}
          isSelected={!favoritesOnly}
          onPress={() => setFavoritesOnly(false)}
        />
        <Chip
          label={t('savedPhotos.favorites')}
          isSelected={favoritesOnly}
          needsPremium
          onPress={() => withPremium(() => setFavoritesOnly(true))}
        />
      </View>
      <PhotoGrid favoritesOnly={favoritesOnly} onChoose={handleChoose} />
    </Screen>
  );
}
