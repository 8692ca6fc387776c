import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import RadioRow from '@/components/common/RadioRow';
import SectionTitle from '@/components/common/SectionTitle';
import Thumbnails from '@/components/pictures/Thumbnails';
import DayChoices from '@/components/schedules/DayChoices';
import ScheduleOwner from '@/components/schedules/ScheduleOwner';
import TimeField from '@/components/schedules/TimeField';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import type {Schedule} from '@/types/routine';

type Props = {draft: Schedule; onChange: (changes: Partial<Schedule>) => void};

export default function ScheduleForm({draft, onChange}: Props) {
  const {t} = useTranslation();
  const quickBoards = useQuickBoardStore(state => state.quickBoards);

  return (
    <FlatList
      data={quickBoards}
      contentContainerClassName="px-5 pb-6"
      ListHeaderComponent={
        <>
          <ScheduleOwner />
          <SectionTitle title={t('schedules.time')} />
          <TimeField time={draft.time} onChange={time => onChange({time})} />
          <SectionTitle title={t('schedules.days')} />
          <DayChoices days={draft.days} onChange={days => onChange({days})} />
          <SectionTitle title={t('schedules.quickBoard')} />
        </>
      }
      renderItem={({item}) => (
        <RadioRow
          label={item.name}
          isSelected={item.id === draft.quickBoardId}
          onPress={() => onChange({quickBoardId: item.id})}
        >
          <Thumbnails steps={item.snapshot.panels} />
        </RadioRow>
      )}
    />
  );
}
