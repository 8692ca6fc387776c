import {useTranslation} from 'react-i18next';

import EmptyState from '@/components/common/EmptyState';
import ToBoardButton from '@/components/common/ToBoardButton';
import {useActiveProfile} from '@/hooks/useActiveProfile';

type Props = {hasQuickBoard: boolean};

export default function NoSchedules({hasQuickBoard}: Props) {
  const {t} = useTranslation();
  const {name} = useActiveProfile();

  return hasQuickBoard ? (
    <EmptyState
      icon="alarm-outline"
      title={t('schedules.emptyTitle')}
      message={t('schedules.emptyMessage', {name})}
    />
  ) : (
    <EmptyState
      icon="bookmark-outline"
      title={t('schedules.noBoardsTitle')}
      message={t('schedules.noBoardsMessage', {name})}
    >
      <ToBoardButton />
    </EmptyState>
  );
}
