import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import NoSchedules from '@/components/schedules/NoSchedules';
import ScheduleList from '@/components/schedules/ScheduleList';
import UnreadSchedules from '@/components/schedules/UnreadSchedules';
import {useSchedules} from '@/hooks/useSchedules';
import {useQuickBoardStore} from '@/store/quickBoardStore';

export default function SchedulesScreen() {
  const {t} = useTranslation();
  const schedules = useSchedules();
  const hasQuickBoard = useQuickBoardStore(
    state => state.quickBoards.length > 0,
  );

  const addButton = (
    <PillButton
      icon="add"
      label={t('schedules.add')}
      onPress={() => router.navigate('/schedule-editor')}
    />
  );

  return (
    <Screen
      title={t('menu.schedules')}
      footer={schedules && hasQuickBoard && addButton}
    >
      {schedules?.length ? (
        <ScheduleList schedules={schedules} />
      ) : (
        <ScrollBody>
          {schedules ? (
            <NoSchedules hasQuickBoard={hasQuickBoard} />
          ) : (
            <UnreadSchedules />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
