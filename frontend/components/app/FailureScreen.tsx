import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import FailedState from '@/components/common/FailedState';
import {Refusal} from '@/utils/refusal';

type Props = {kind: 'launch' | 'crash'; error: unknown; onRetry: () => void};

export default function FailureScreen({kind, error, onRetry}: Props) {
  const {t} = useTranslation();

  return (
    <ScrollView className="bg-page" contentContainerClassName="grow">
      <FailedState
        title={t(`common.${kind}FailedTitle`)}
        message={
          error instanceof Refusal
            ? t(`refusals.${error.reason}`)
            : t('common.dataIsSafe')
        }
        onRetry={onRetry}
      />
    </ScrollView>
  );
}
