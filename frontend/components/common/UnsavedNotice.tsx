import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Notice from '@/components/common/Notice';
import {useStorageHealth} from '@/services/storage/health';
import {retryUnsaved} from '@/services/storage/values';

export default function UnsavedNotice() {
  const {t} = useTranslation();
  const hasUnsaved = useStorageHealth(state => state.unsaved.size > 0);
  if (!hasUnsaved) return null;

  return (
    <View className="px-3 pb-2">
      <Notice
        icon="warning-outline"
        message={t('common.unsaved')}
        action={{label: t('common.retry'), onPress: retryUnsaved}}
      />
    </View>
  );
}
