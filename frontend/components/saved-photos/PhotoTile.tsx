import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import PhotoImage from '@/components/pictures/PhotoImage';
import FavoriteButton from '@/components/saved-photos/FavoriteButton';
import SwipeToDelete from '@/components/saved-photos/SwipeToDelete';
import {useDateFormats} from '@/hooks/useDateFormats';
import {usePhoto} from '@/hooks/usePhoto';
import {usePhotoDeletion} from '@/hooks/usePhotoDeletion';

type Props = {
  photoId: string;
  width: number;
  onChoose: (photoId: string) => void;
};

const SPACING = 8;

export default function PhotoTile({photoId, width, onChoose}: Props) {
  const {t} = useTranslation();
  const formats = useDateFormats();
  const photo = usePhoto(photoId);
  const askToDelete = usePhotoDeletion();
  if (!photo) return null;

  const side = width - SPACING;
  const addedAt = new Date(photo.createdAt);

  return (
    <View style={{margin: SPACING / 2}}>
      <SwipeToDelete
        testID={`swipe-${photoId}`}
        width={side}
        onDelete={() => askToDelete(photo)}
      >
        <Pressable
          role="button"
          aria-label={t('savedPhotos.photoFrom', {
            date: formats.shortDay(addedAt),
            time: formats.time(addedAt),
          })}
          accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
          onAccessibilityAction={() => askToDelete(photo)}
          onPress={() => onChoose(photoId)}
          className="bg-picture active:opacity-90"
        >
          <PhotoImage uri={photo.uri} width={side} height={side} />
        </Pressable>
        <FavoriteButton photo={photo} />
      </SwipeToDelete>
    </View>
  );
}
