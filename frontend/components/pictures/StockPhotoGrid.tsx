import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {FlatList, Pressable, Text, View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import {FADE_MS} from '@/constants/limits';
import type {StockPhoto} from '@/types/stockPhoto';

type Props = {
  photos: StockPhoto[];
  hasSearched: boolean;
  onChoose: (photo: StockPhoto) => void;
};

export default function StockPhotoGrid({photos, hasSearched, onChoose}: Props) {
  const {t} = useTranslation();
  const state = hasSearched ? 'none' : 'idle';

  return (
    <FlatList
      data={photos}
      numColumns={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-4"
      renderItem={({item}) => (
        <Pressable
          role="button"
          aria-label={t('photoSearch.credit', {credit: item.credit})}
          onPress={() => onChoose(item)}
          className="w-1/3 gap-1 p-1 pb-2 active:opacity-60"
        >
          <View className="aspect-square overflow-hidden rounded-card bg-divider">
            {/* The provider's links are for showing results, not for keeping. */}
            <Image
              source={{uri: item.thumbUrl}}
              cachePolicy="memory"
              transition={FADE_MS}
              style={{flex: 1}}
            />
          </View>
          <Text className="text-center text-caption text-soft">
            {item.credit}
          </Text>
        </Pressable>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="globe-outline"
          title={t(`photoSearch.${state}Title`)}
          message={t(`photoSearch.${state}Message`)}
        />
      }
    />
  );
}
