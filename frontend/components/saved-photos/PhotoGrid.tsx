import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import Footnote from '@/components/common/Footnote';
import PhotoTile from '@/components/saved-photos/PhotoTile';
import {MAX_PAGE_WIDTH} from '@/constants/layout';
import {useTileGrid} from '@/hooks/useTileGrid';
import {usePhotoStore} from '@/store/photoStore';

type Props = {favoritesOnly: boolean; onChoose: (photoId: string) => void};

const MIN_TILE_WIDTH = 108;

export default function PhotoGrid({favoritesOnly, onChoose}: Props) {
  const {t} = useTranslation();
  const {columns, tileWidth} = useTileGrid(MAX_PAGE_WIDTH, MIN_TILE_WIDTH);
  const photos = usePhotoStore(state => state.photos);

  const shown = favoritesOnly ? photos.filter(photo => photo.favorite) : photos;
  const lacking = favoritesOnly ? 'noFavorites' : 'noPhotos';

  return (
    <FlatList
      key={columns}
      data={shown}
      numColumns={columns}
      initialNumToRender={6}
      windowSize={5}
      contentContainerClassName="grow px-4 pb-6"
      renderItem={({item}) => (
        <PhotoTile photoId={item.id} width={tileWidth} onChoose={onChoose} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={favoritesOnly ? 'heart-outline' : 'images-outline'}
          title={t(`savedPhotos.${lacking}Title`)}
          message={t(`savedPhotos.${lacking}Message`)}
        />
      }
      ListFooterComponent={
        <View className="px-1">
          {shown.length > 0 && <Footnote text={t('savedPhotos.swipeHint')} />}
        </View>
      }
    />
  );
}
