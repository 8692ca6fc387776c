import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import OnOffSwitch from '@/components/common/OnOffSwitch';
import Thumbnails from '@/components/pictures/Thumbnails';
import DayChips from '@/components/schedules/DayChips';
import ScheduleOwner from '@/components/schedules/ScheduleOwner';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useScheduleWords} from '@/hooks/useScheduleWords';
import type {QuickBoard, Schedule} from '@/types/routine';

type Props = {
  schedule: Schedule;
  quickBoard: QuickBoard;
  onEdit: () => void;
  onToggle: (enabled: boolean) => void;
};

export default function ScheduleCard({
  schedule,
  quickBoard,
  onEdit,
  onToggle,
}: Props) {
  const {t} = useTranslation();
  const {name} = useActiveProfile();
  const {timeText, whenText} = useScheduleWords();
  const summary = t('schedules.summary', {
    board: quickBoard.name,
    when: whenText(schedule),
    name,
  });

  return (
    <View className="mt-2.5 rounded-card border border-divider bg-panel">
      <Pressable
        role="button"
        aria-label={summary}
        onPress={onEdit}
        className="gap-3 p-3.5 active:opacity-60"
      >
        <Text
          className={`pr-20 text-large font-extrabold ${schedule.enabled ? 'text-ink' : 'text-soft'}`}
        >
          {timeText(schedule.time)}
        </Text>
        <DayChips days={schedule.days} isOn={schedule.enabled} />
        <View className="flex-row items-center gap-2.5 border-t border-divider pt-3">
          <Icon name="arrow-forward" size={18} color="accent" />
          <View className="flex-1 gap-0.5">
            <Text className="text-body font-bold text-ink">
              {quickBoard.name}
            </Text>
            <ScheduleOwner />
          </View>
          <Thumbnails steps={quickBoard.snapshot.panels} side={32} />
        </View>
      </Pressable>
      <View className="absolute right-3.5 top-1 h-12 justify-center">
        <OnOffSwitch
          label={summary}
          isOn={schedule.enabled}
          onChange={onToggle}
        />
      </View>
    </View>
  );
}
