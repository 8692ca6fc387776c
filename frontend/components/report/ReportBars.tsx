import {Text, View} from 'react-native';

import OutcomeDot from '@/components/history/OutcomeDot';
import {OUTCOMES} from '@/types/history';
import type {Wording} from '@/utils/documents/reportWords';
import {barHeights, type Report} from '@/utils/report';

type Props = {report: Report; wording: Wording};

const BAR_HEIGHT_PT = 64;

export default function ReportBars({report, wording: {t, formats}}: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={t('report.overTime')}
      className="gap-1"
    >
      <View className="flex-row items-end gap-1.5 border-b border-outline">
        {barHeights(report.bars, BAR_HEIGHT_PT).map((heights, index) => (
          <View key={index} className="flex-1">
            {heights.needsMoreTime > 0 && (
              <View
                className="border border-more-time"
                style={{height: heights.needsMoreTime}}
              />
            )}
            <View
              className="bg-completed"
              style={{height: heights.completed}}
            />
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text className="text-caption text-soft">
          {formats.shortDay(report.from)}
        </Text>
        <Text className="text-caption text-soft">
          {formats.shortDay(report.to)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {OUTCOMES.map(outcome => (
          <View key={outcome} className="flex-row items-center gap-1.5">
            <OutcomeDot outcome={outcome} />
            <Text className="text-caption text-soft">
              {t(`entry.outcomes.${outcome}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
