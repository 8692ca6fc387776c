import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import DialogCard from '@/components/common/DialogCard';
import KeepAwake from '@/components/common/KeepAwake';
import Spinner from '@/components/common/Spinner';
import {useBackButton} from '@/hooks/useBackButton';
import {useBusyStore} from '@/store/busyStore';

export default function ProgressCover() {
  const {t} = useTranslation();
  const progress = useBusyStore(state => state.progress);
  useBackButton(() => {});
  if (!progress) return null;

  const {label, done, total} = progress;

  return (
    <DialogCard title={label}>
      {total > 1 ? (
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          className="gap-2"
        >
          <View className="h-2 overflow-hidden rounded-full bg-divider">
            <View
              className="h-2 bg-accent"
              style={{width: `${(100 * done) / total}%`}}
            />
          </View>
          <Text className="text-support text-soft">
            {t('common.countOf', {done, total})}
          </Text>
        </View>
      ) : (
        <Spinner />
      )}
      <KeepAwake />
    </DialogCard>
  );
}
