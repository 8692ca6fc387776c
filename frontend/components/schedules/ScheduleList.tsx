import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import Footnote from '@/components/common/Footnote';
import ReminderNotice from '@/components/schedules/ReminderNotice';
import ScheduleCard from '@/components/schedules/ScheduleCard';
import {DUE_WINDOW_HOURS} from '@/constants/schedules';
import {useScheduleSave} from '@/hooks/useScheduleSave';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import type {Schedule} from '@/types/routine';
import {inTimeOrder} from '@/utils/schedules';

type Props = {schedules: Schedule[]};

export default function ScheduleList({schedules}: Props) {
  const {t} = useTranslation();
  const save = useScheduleSave();
  const quickBoards = useQuickBoardStore(state => state.quickBoards);

  function card(schedule: Schedule) {
    const quickBoard = quickBoards.find(({id}) => id === schedule.quickBoardId);
    if (!quickBoard) return null;

    return (
      <ScheduleCard
        schedule={schedule}
        quickBoard={quickBoard}
        onEdit={() =>
          router.navigate({
            pathname: '/schedule-editor',
            params: {id: schedule.id},
          })
        }
        onToggle={enabled => save({...schedule, enabled})}
      />
    );
  }

  return (
    <FlatList
      data={inTimeOrder(schedules)}
      contentContainerClassName="px-5 pb-6"
      renderItem={({item}) => card(item)}
      ListHeaderComponent={<ReminderNotice />}
      ListFooterComponent={
        <Footnote text={t('schedules.howItWorks', {hours: DUE_WINDOW_HOURS})} />
      }
    />
  );
}
