import {Text, View} from 'react-native';

import OutcomeDot from '@/components/history/OutcomeDot';
import Thumbnails from '@/components/pictures/Thumbnails';
import {useEntryWords} from '@/hooks/useEntryWords';
import type {LogEntry} from '@/types/history';

type Props = {entry: LogEntry};

/** The pictures move under the words when those need the width. */
export default function EntrySummary({entry}: Props) {
  const {title, outcome, time} = useEntryWords(entry);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
      <View className="max-w-full">
        <Text className="text-caption text-soft">{time}</Text>
        <Text className="text-body font-bold text-ink">{title}</Text>
        <View className="flex-row items-center gap-1.5">
          <OutcomeDot outcome={entry.outcome} />
          <Text className="shrink text-support text-soft">{outcome}</Text>
        </View>
      </View>
      <Thumbnails steps={entry.snapshot.panels} side={30} />
    </View>
  );
}
