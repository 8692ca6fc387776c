import {create} from 'zustand';

import {MAX_QUICK_BOARDS_PER_CHILD} from '@/constants/limits';
import {slots} from '@/services/storage/slots';
import {writeValue} from '@/services/storage/values';
import type {QuickBoard} from '@/types/routine';
import {createQueue} from '@/utils/queue';
import {Refusal} from '@/utils/refusal';

type QuickBoardStore = {
  profileId: string;
  quickBoards: QuickBoard[];
  open: (profileId: string, quickBoards: QuickBoard[]) => void;
  /** Shows the change only once it is stored, and rejects if it is not. */
  save: (change: (quickBoards: QuickBoard[]) => QuickBoard[]) => Promise<void>;
  rename: (id: string, name: string) => Promise<void>;
};

const inTurn = createQueue();

export const useQuickBoardStore = create<QuickBoardStore>((set, get) => ({
  profileId: '',
  quickBoards: [],

  open: (profileId, quickBoards) => set({profileId, quickBoards}),

  save: change =>
    inTurn(async () => {
      const {profileId} = get();
      const quickBoards = change(get().quickBoards);
      if (quickBoards.length > MAX_QUICK_BOARDS_PER_CHILD) {
        throw new Refusal('tooManyQuickBoards');
      }
      await writeValue(slots.quickBoards(profileId), quickBoards);
      if (get().profileId === profileId) set({quickBoards});
    }),

  rename: (id, name) =>
    get().save(quickBoards =>
      quickBoards.map(saved => (saved.id === id ? {...saved, name} : saved)),
    ),
}));
