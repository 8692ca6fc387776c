import {router, useLocalSearchParams} from 'expo-router';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import EntriesPending from '@/components/history/EntriesPending';
import EntryEditor from '@/components/history/EntryEditor';
import {useEntriesOfDay} from '@/hooks/useLogEntries';

export default function LogEntryScreen() {
  const {t} = useTranslation();
  const {id, day} = useLocalSearchParams<{id: string; day: string}>();
  const {entries, hasFailed, retry} = useEntriesOfDay(day);
  const entry = entries?.find(other => other.id === id);
  const isDeleted = entries !== null && entry === undefined;

  useEffect(() => {
    if (isDeleted) router.back();
  }, [isDeleted]);

  if (entry) return <EntryEditor key={entry.id} entry={entry} />;

  return (
    <Screen title={t('entry.title')}>
      <ScrollBody>
        <EntriesPending hasFailed={hasFailed} onRetry={retry} />
      </ScrollBody>
    </Screen>
  );
}
