import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import ToBoardButton from '@/components/common/ToBoardButton';
import EntriesPending from '@/components/history/EntriesPending';
import HistoryBrowser from '@/components/history/HistoryBrowser';
import {HISTORY_DAYS} from '@/constants/limits';
import {useDocuments} from '@/hooks/useDocuments';
import {useRecentEntries} from '@/hooks/useLogEntries';
import {useToday} from '@/hooks/useToday';

export default function HistoryScreen() {
  const {t} = useTranslation();
  const {shareCsv} = useDocuments();
  const today = useToday();
  const {entries, hasFailed, retry} = useRecentEntries(today, HISTORY_DAYS);

  if (entries === null || entries.length === 0) {
    return (
      <Screen title={t('menu.history')}>
        <ScrollBody>
          {entries === null ? (
            <EntriesPending hasFailed={hasFailed} onRetry={retry} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            >
              <ToBoardButton />
            </EmptyState>
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const handleExport = () => shareCsv(entries);

  return (
    <Screen
      title={t('menu.history')}
      footer={
        <View className="flex-row flex-wrap justify-end gap-2">
          <PillButton
            look="outline"
            label={t('history.exportCsv')}
            onPress={handleExport}
          />
          <PillButton
            label={t('history.report')}
            onPress={() => router.navigate('/report')}
          />
        </View>
      }
    >
      <HistoryBrowser entries={entries} today={today} onExport={handleExport} />
    </Screen>
  );
}
