import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';
import PhotoImage from '@/components/pictures/PhotoImage';
import {useDateFormats} from '@/hooks/useDateFormats';
import {usePhoto} from '@/hooks/usePhoto';
import {usePhotoDeletion} from '@/hooks/usePhotoDeletion';

type Props = {photoId: string; onClose: () => void};

const PREVIEW_EDGE = 300;

export default function PhotoSheet({photoId, onClose}: Props) {
  const {t} = useTranslation();
  const formats = useDateFormats();
  const photo = usePhoto(photoId);
  const askToDelete = usePhotoDeletion();
  if (!photo) return null;

  const scale = PREVIEW_EDGE / Math.max(photo.width, photo.height);

  const handleDelete = () => {
    void askToDelete(photo);
    onClose();
  };

  return (
    <Sheet
      title={formats.fullDate(new Date(photo.createdAt))}
      onClose={onClose}
    >
      <View className="items-center gap-2 pb-2">
        <View className="overflow-hidden rounded-card bg-picture">
          <PhotoImage
            uri={photo.uri}
            width={photo.width * scale}
            height={photo.height * scale}
          />
        </View>
        {photo.credit !== null && (
          <Text className="text-center text-support text-soft">
            {t('photoSearch.credit', {credit: photo.credit})}
          </Text>
        )}
      </View>
      <ListRow
        kind="destructive"
        icon="trash-outline"
        label={t('savedPhotos.delete')}
        onPress={handleDelete}
      />
    </Sheet>
  );
}
