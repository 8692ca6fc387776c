import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AnnouncedText from '@/components/common/AnnouncedText';
import Icon from '@/components/common/Icon';

export default function AllDone() {
  const {t} = useTranslation();

  return (
    <View className="mx-3 mb-3 flex-row items-center justify-center gap-2 rounded-panel bg-completed p-3">
      <Icon name="checkmark-done" size={26} color="on-action" />
      <AnnouncedText className="shrink text-heading font-extrabold text-on-action">
        {t('board.allDone')}
      </AnnouncedText>
    </View>
  );
}
