import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, useWindowDimensions, View} from 'react-native';

import Notice from '@/components/common/Notice';
import DayTitle from '@/components/history/DayTitle';
import EntryCard from '@/components/history/EntryCard';
import MonthGrid from '@/components/history/MonthGrid';
import {selectionHaptic} from '@/services/haptics';
import type {LogEntry} from '@/types/history';
import {
  type DayHeading,
  daysUntilOldestLeave,
  groupByDay,
  rowsFrom,
} from '@/utils/history';

type Props = {entries: LogEntry[]; today: string; onExport: () => void};

/** A day's title and two of its cards. */
const DAY_IN_VIEW_PT = 220;

function renderRow({item}: {item: DayHeading | LogEntry}) {
  return 'day' in item ? (
    <DayTitle day={item.day} isEmpty={item.isEmpty} />
  ) : (
    <EntryCard entry={item} />
  );
}

/** The month above the entries or, in landscape, beside them. */
export default function HistoryBrowser({entries, today, onExport}: Props) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const [chosenDay, setChosenDay] = useState(today);
  const list = useRef<FlatList>(null);
  const listHeight = useRef(0);
  const headerHeight = useRef(0);

  const byDay = useMemo(() => groupByDay(entries), [entries]);
  const rows = useMemo(() => rowsFrom(chosenDay, byDay), [chosenDay, byDay]);
  const daysLeft = daysUntilOldestLeave(byDay, today);
  const isLandscape = width > height;

  function handleChoose(day: string) {
    selectionHaptic();
    setChosenDay(day);
    const hidden = headerHeight.current + DAY_IN_VIEW_PT - listHeight.current;
    list.current?.scrollToOffset({offset: Math.max(0, hidden)});
  }

  const calendar = (
    <>
      {daysLeft !== null && (
        <View className="px-5 pb-1">
          <Notice
            icon="hourglass-outline"
            message={t('history.leaving', {count: daysLeft})}
            action={{label: t('history.export'), onPress: onExport}}
          />
        </View>
      )}
      <MonthGrid
        byDay={byDay}
        today={today}
        chosenDay={chosenDay}
        onChoose={handleChoose}
      />
    </>
  );

  const header = (
    <View
      className="bg-page"
      onLayout={event =>
        (headerHeight.current = event.nativeEvent.layout.height)
      }
    >
      {!isLandscape && calendar}
      <View className="h-3 overflow-hidden">
        <View className="h-10 rounded-t-card bg-tint" />
      </View>
    </View>
  );

  return (
    <View className="flex-1 flex-row">
      {isLandscape && (
        <View className="w-1/2 min-w-[360px]">
          <ScrollView>{calendar}</ScrollView>
        </View>
      )}
      <View
        className="flex-1"
        onLayout={event =>
          (listHeight.current = event.nativeEvent.layout.height)
        }
      >
        <FlatList
          ref={list}
          data={rows}
          renderItem={renderRow}
          windowSize={7}
          ListHeaderComponent={header}
          contentContainerClassName="grow bg-tint pb-2"
        />
      </View>
    </View>
  );
}
