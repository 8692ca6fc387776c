import {create} from 'zustand';

export type BoardOverlay =
  | {kind: 'menu' | 'saveQuickBoard'}
  | {kind: 'picture' | 'actions' | 'label' | 'crop' | 'timer'; panelId: string};

type BoardOverlayStore = {
  overlay: BoardOverlay | null;
  open: (overlay: BoardOverlay) => void;
  close: () => void;
};

/** The one sheet or editor that is open over the Board. */
export const useBoardOverlayStore = create<BoardOverlayStore>(set => ({
  overlay: null,
  open: overlay => set({overlay}),
  close: () => set({overlay: null}),
}));
