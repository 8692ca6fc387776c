import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import PillButton from '@/components/common/PillButton';
import {Refusal} from '@/utils/refusal';

type Props = {kind: 'launch' | 'crash'; error: unknown; onRetry: () => void};

export default function FailureScreen({kind, error, onRetry}: Props) {
  const {t} = useTranslation();

  return (
    <ScrollView className="bg-page" contentContainerClassName="grow">
      <EmptyState
        icon="alert-circle-outline"
        title={t(`common.${kind}FailedTitle`)}
        message={
          error instanceof Refusal
            ? t(`refusals.${error.reason}`)
            : t('common.dataIsSafe')
        }
      >
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}
