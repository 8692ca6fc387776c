import {create} from 'zustand';

import {slots} from '@/services/storage/slots';
import {keepValue} from '@/services/storage/values';
import type {Board} from '@/types/board';
import {createBoard} from '@/utils/board';

type BoardStore = {
  board: Board;
  open: (board: Board) => void;
  edit: (change: (board: Board) => Board) => void;
};

export const useBoardStore = create<BoardStore>((set, get) => ({
  // Never shown: the splash stays up until a child's board is open.
  board: createBoard('', new Date(0), () => ''),

  open: board => set({board}),

  edit(change) {
    const board = {...change(get().board), updatedAt: new Date().toISOString()};
    set({board});
    void keepValue(slots.board(board.profileId), board);
  },
}));
