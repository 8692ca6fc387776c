import {useTranslation} from 'react-i18next';

import RemoveStepRow from '@/components/board/RemoveStepRow';
import ListRow from '@/components/common/ListRow';
import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import type {Panel} from '@/types/board';

type Props = {panel: Panel; onRemoved: () => void};

/** A tap on a step with no picture skips its actions, so this row offers them. */
export default function EmptyStepRow({panel, onRemoved}: Props) {
  const {t} = useTranslation();
  const openOverlay = useBoardOverlayStore(state => state.open);
  if (!panel.label)
    return <RemoveStepRow panel={panel} onRemoved={onRemoved} />;

  return (
    <ListRow
      icon="options-outline"
      label={t('board.moreActions')}
      onPress={() => openOverlay({kind: 'actions', panelId: panel.id})}
    />
  );
}
