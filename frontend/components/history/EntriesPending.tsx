import {useTranslation} from 'react-i18next';

import EmptyState from '@/components/common/EmptyState';
import PillButton from '@/components/common/PillButton';
import Spinner from '@/components/common/Spinner';

type Props = {hasFailed: boolean; onRetry: () => void};

/** Stands where entries will be, while they load or after they failed to. */
export default function EntriesPending({hasFailed, onRetry}: Props) {
  const {t} = useTranslation();
  if (!hasFailed) return <Spinner />;

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('history.failedTitle')}
      message={t('common.dataIsSafe')}
    >
      <PillButton label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
