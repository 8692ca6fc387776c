import {useTranslation} from 'react-i18next';

import FailedState from '@/components/common/FailedState';
import Spinner from '@/components/common/Spinner';
import {loadSchedules} from '@/hooks/actions/schedules';
import {useScheduleStore} from '@/store/scheduleStore';

export default function UnreadSchedules() {
  const {t} = useTranslation();
  const hasReadFailed = useScheduleStore(state => state.hasReadFailed);
  if (!hasReadFailed) return <Spinner />;

  return (
    <FailedState
      title={t('schedules.unreadableTitle')}
      message={t('schedules.unreadableMessage')}
      onRetry={loadSchedules}
    />
  );
}
