import CropSheet from '@/components/board/CropSheet';
import LabelEditor from '@/components/board/LabelEditor';
import MenuSheet from '@/components/board/MenuSheet';
import PanelActionsSheet from '@/components/board/PanelActionsSheet';
import PhotoSourceSheet from '@/components/pictures/PhotoSourceSheet';
import SaveQuickBoardPrompt from '@/components/quick-boards/SaveQuickBoardPrompt';
import TimerSheet from '@/components/timer/TimerSheet';
import {
  type BoardOverlay as Overlay,
  useBoardOverlayStore,
} from '@/store/boardOverlayStore';
import {useBoardStore} from '@/store/boardStore';
import {findPanel} from '@/utils/board';

type Props = {overlay: Overlay};

const FOR_BOARD = {menu: MenuSheet, saveQuickBoard: SaveQuickBoardPrompt};

const FOR_PANEL = {
  picture: PhotoSourceSheet,
  actions: PanelActionsSheet,
  label: LabelEditor,
  crop: CropSheet,
  timer: TimerSheet,
};

export default function BoardOverlay({overlay}: Props) {
  const board = useBoardStore(state => state.board);
  const close = useBoardOverlayStore(state => state.close);

  if ('panelId' in overlay) {
    const PanelOverlay = FOR_PANEL[overlay.kind];
    const panel = findPanel(board, overlay.panelId);
    return panel && <PanelOverlay panel={panel} onClose={close} />;
  }

  const WholeBoardOverlay = FOR_BOARD[overlay.kind];
  return <WholeBoardOverlay onClose={close} />;
}
