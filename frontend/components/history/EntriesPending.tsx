import {useTranslation} from 'react-i18next';

import FailedState from '@/components/common/FailedState';
import Spinner from '@/components/common/Spinner';

type Props = {hasFailed: boolean; onRetry: () => void};

/** Stands where entries will be, while they load or after they failed to. */
export default function EntriesPending({hasFailed, onRetry}: Props) {
  const {t} = useTranslation();
  if (!hasFailed) return <Spinner />;

  return (
    <FailedState
      title={t('history.failedTitle')}
      message={t('common.dataIsSafe')}
      onRetry={onRetry}
    />
  );
}
