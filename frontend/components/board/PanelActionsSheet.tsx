import {useTranslation} from 'react-i18next';

import RemoveStepRow from '@/components/board/RemoveStepRow';
import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';
import {togglePanelCheck} from '@/hooks/actions/board';
import {usePanelWords} from '@/hooks/usePanelWords';
import {usePhoto} from '@/hooks/usePhoto';
import {usePremiumGate} from '@/hooks/usePremium';
import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import {useBoardStore} from '@/store/boardStore';
import type {Panel} from '@/types/board';
import {swapPanels} from '@/utils/board';

type Props = {panel: Panel; onClose: () => void};

export default function PanelActionsSheet({panel, onClose}: Props) {
  const {t} = useTranslation();
  const {name} = usePanelWords(panel);
  const photo = usePhoto(panel.photoId);
  const withPremium = usePremiumGate();
  const edit = useBoardStore(state => state.edit);
  const openOverlay = useBoardOverlayStore(state => state.open);

  const {id: panelId, position, role, checked} = panel;

  function closeForPremium(openFeature: () => void) {
    onClose();
    withPremium(openFeature);
  }

  function handleMove(to: number) {
    edit(board => swapPanels(board, position, to));
    onClose();
  }

  return (
    <Sheet title={panel.label || name} onClose={onClose}>
      <ListRow
        icon="image-outline"
        label={t('board.changePicture')}
        onPress={() => openOverlay({kind: 'picture', panelId})}
      />
      <ListRow
        icon="text-outline"
        label={t('board.editLabel')}
        onPress={() => openOverlay({kind: 'label', panelId})}
      />
      {photo && (
        <ListRow
          icon="crop-outline"
          label={t('crop.title')}
          onPress={() => openOverlay({kind: 'crop', panelId})}
        />
      )}
      <ListRow
        kind="action"
        icon={checked ? 'arrow-undo-outline' : 'checkmark-circle-outline'}
        label={t(checked ? 'board.uncheck' : 'board.checkOff')}
        needsPremium
        onPress={() => closeForPremium(() => togglePanelCheck(panelId))}
      />
      <ListRow
        icon="timer-outline"
        label={t('timer.title')}
        needsPremium
        onPress={() =>
          closeForPremium(() => openOverlay({kind: 'timer', panelId}))
        }
      />
      {role !== 'first' && (
        <ListRow
          kind="action"
          icon="arrow-up-outline"
          label={t('board.moveEarlier')}
          onPress={() => handleMove(position - 1)}
        />
      )}
      {role !== 'then' && (
        <ListRow
          kind="action"
          icon="arrow-down-outline"
          label={t('board.moveLater')}
          onPress={() => handleMove(position + 1)}
        />
      )}
      <RemoveStepRow panel={panel} onRemoved={onClose} />
    </Sheet>
  );
}
