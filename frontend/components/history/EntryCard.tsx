import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import EntrySummary from '@/components/history/EntrySummary';
import {useEntryWords} from '@/hooks/useEntryWords';
import {useRoutineLoad} from '@/hooks/useRoutineLoad';
import type {LogEntry} from '@/types/history';

type Props = {entry: LogEntry};

export default function EntryCard({entry}: Props) {
  const {t} = useTranslation();
  const {title, outcome, time} = useEntryWords(entry);
  const load = useRoutineLoad();

  function handleReload() {
    load(entry.snapshot, entry.routineName);
  }

  function handleEdit() {
    router.navigate({
      pathname: '/log-entry',
      params: {id: entry.id, day: entry.filedOn},
    });
  }

  return (
    <View className="mx-3 mb-2 flex-row items-center rounded-card bg-panel">
      <Pressable
        role="button"
        aria-label={`${title}, ${outcome}, ${time}`}
        accessibilityHint={t('history.reloadHint')}
        onPress={handleReload}
        className="flex-1 py-2.5 pl-3.5 active:opacity-60"
      >
        <EntrySummary entry={entry} />
      </Pressable>
      <IconButton
        icon="create-outline"
        color="soft"
        label={t('history.edit', {title, time})}
        onPress={handleEdit}
      />
    </View>
  );
}
