import {useTranslation} from 'react-i18next';

import ListRow from '@/components/common/ListRow';
import {removePanel} from '@/hooks/actions/board';
import type {Panel} from '@/types/board';

type Props = {panel: Panel; onRemoved: () => void};

/** First and Then always stay, so they get no such row. */
export default function RemoveStepRow({panel, onRemoved}: Props) {
  const {t} = useTranslation();
  if (panel.role !== 'middle') return null;

  function handleRemove() {
    removePanel(panel.id);
    onRemoved();
  }

  return (
    <ListRow
      kind="destructive"
      icon="trash-outline"
      label={t('board.removeStep')}
      onPress={handleRemove}
    />
  );
}
