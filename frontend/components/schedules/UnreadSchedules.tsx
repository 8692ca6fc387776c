import {useTranslation} from 'react-i18next';

import EmptyState from '@/components/common/EmptyState';
import PillButton from '@/components/common/PillButton';
import Spinner from '@/components/common/Spinner';
import {loadSchedules} from '@/hooks/actions/schedules';
import {useScheduleStore} from '@/store/scheduleStore';

export default function UnreadSchedules() {
  const {t} = useTranslation();
  const hasReadFailed = useScheduleStore(state => state.hasReadFailed);
  if (!hasReadFailed) return <Spinner />;

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('schedules.unreadableTitle')}
      message={t('schedules.unreadableMessage')}
    >
      <PillButton label={t('common.retry')} onPress={loadSchedules} />
    </EmptyState>
  );
}
