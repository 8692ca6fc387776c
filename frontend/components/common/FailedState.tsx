import {useTranslation} from 'react-i18next';

import EmptyState from '@/components/common/EmptyState';
import PillButton from '@/components/common/PillButton';

type Props = {title: string; message: string; onRetry: () => void};

export default function FailedState({title, message, onRetry}: Props) {
  const {t} = useTranslation();

  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <PillButton label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
