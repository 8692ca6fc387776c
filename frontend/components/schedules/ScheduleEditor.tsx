import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import IconButton from '@/components/common/IconButton';
import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ScheduleForm from '@/components/schedules/ScheduleForm';
import {deleteSchedule} from '@/hooks/actions/schedules';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {useConfirmDeletion} from '@/hooks/useConfirm';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useScheduleSave} from '@/hooks/useScheduleSave';
import type {Schedule} from '@/types/routine';
import {hasSameChoices} from '@/utils/schedules';

type Props = {schedule: Schedule; isNew: boolean};

export default function ScheduleEditor({schedule, isNew}: Props) {
  const {t} = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const save = useScheduleSave();
  const [draft, setDraft] = useState(schedule);
  const leave = useLeaveGuard(!hasSameChoices(draft, schedule));
  useBusyWhileOpen();

  function handleSave() {
    save(draft);
    leave();
  }

  async function handleDelete() {
    const isSure = await confirmDeletion({
      title: t('schedules.deleteTitle'),
      message: t('schedules.deleteMessage'),
    });
    if (!isSure) return;
    deleteSchedule(schedule);
    leave();
  }

  return (
    <Screen
      title={t(isNew ? 'schedules.newTitle' : 'schedules.editTitle')}
      action={
        !isNew && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('schedules.delete')}
            onPress={handleDelete}
          />
        )
      }
      footer={
        <PillButton
          label={t('common.save')}
          disabled={draft.days.length === 0}
          onPress={handleSave}
        />
      }
    >
      <ScheduleForm
        draft={draft}
        onChange={changes => setDraft(before => ({...before, ...changes}))}
      />
    </Screen>
  );
}
