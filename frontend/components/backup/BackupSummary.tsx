import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Notice from '@/components/common/Notice';
import RowText from '@/components/common/RowText';
import Avatar from '@/components/profiles/Avatar';
import {useDateFormats} from '@/hooks/useDateFormats';
import type {Backup} from '@/types/transfer';
import {countEntries, restorableDays} from '@/utils/transfer';

type Props = {backup: Backup};

function countRow(icon: IconName, label: string, count: number) {
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      className="min-h-11 flex-row items-center gap-3.5 border-b border-divider"
    >
      <Icon name={icon} size={20} />
      <RowText label={label} />
      <Text className="text-body font-bold text-ink">{count}</Text>
    </View>
  );
}

export default function BackupSummary({backup}: Props) {
  const {t} = useTranslation();
  const formats = useDateFormats();
  const {child, quickBoards, schedules, photos, history, lostPhotoCount} =
    backup;

  const madeAt = new Date(backup.madeAt);
  const entryCount = countEntries(restorableDays(history, new Date()));
  const tooOldCount = countEntries(history) - entryCount;

  return (
    <View className="gap-2 pt-2">
      <View className="rounded-panel border border-divider bg-panel p-4">
        <View className="flex-row items-center gap-3.5 pb-2">
          <Avatar profile={child} size={48} />
          <View className="flex-1">
            <Text
              role="heading"
              className="text-heading font-extrabold text-ink"
            >
              {t('backup.fileTitle', {name: child.name})}
            </Text>
            <Text className="text-support text-soft">
              {formats.fullDate(madeAt)} · {formats.time(madeAt)}
            </Text>
          </View>
        </View>
        {countRow(
          'bookmark-outline',
          t('menu.quickBoards'),
          quickBoards.length,
        )}
        {countRow('alarm-outline', t('menu.schedules'), schedules.length)}
        {countRow('calendar-outline', t('backup.entries'), entryCount)}
        {countRow('images-outline', t('backup.photos'), photos.length)}
        <Text className="pt-3 text-support text-soft">
          {t('backup.alsoHolds')}
        </Text>
      </View>
      {lostPhotoCount > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={t('backup.lacksPhotos', {count: lostPhotoCount})}
        />
      )}
      {tooOldCount > 0 && (
        <Notice
          icon="time-outline"
          message={t('backup.tooOld', {count: tooOldCount})}
        />
      )}
    </View>
  );
}
