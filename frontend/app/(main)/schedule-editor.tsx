import {randomUUID} from 'expo-crypto';
import {Redirect, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import ScheduleEditor from '@/components/schedules/ScheduleEditor';
import {useSchedules} from '@/hooks/useSchedules';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import {createSchedule} from '@/utils/schedules';

export default function ScheduleEditorScreen() {
  const {id} = useLocalSearchParams<{id?: string}>();
  const schedules = useSchedules();
  const newestBoard = useQuickBoardStore(state => state.quickBoards.at(0));

  // Kept from the opening, so that a deleted rule shows until the screen is gone.
  const [schedule] = useState(() => {
    if (!schedules || !newestBoard) return undefined;
    return id
      ? schedules.find(other => other.id === id)
      : createSchedule(newestBoard, new Date(), randomUUID);
  });

  return schedule ? (
    <ScheduleEditor schedule={schedule} isNew={!id} />
  ) : (
    <Redirect href="/schedules" />
  );
}
