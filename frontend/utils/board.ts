import {EMPTY_STEP} from '@/constants/defaults';
import type {Board, Panel, Step} from '@/types/board';
import {MAX_PANELS} from '@/types/bounds';

export type NewId = () => string;

type UnplacedPanel = Omit<Panel, 'boardId' | 'position' | 'role'>;

function roleAt(position: number, count: number): Panel['role'] {
  if (position === 0) return 'first';
  return position === count - 1 ? 'then' : 'middle';
}

/** The one place where positions and roles are given out. */
function withPanels(board: Board, panels: UnplacedPanel[]): Board {
  return {
    ...board,
    panels: panels.map((panel, position) => ({
      ...panel,
      boardId: board.id,
      position,
      role: roleAt(position, panels.length),
    })),
  };
}

function newPanel(step: Step, newId: NewId): UnplacedPanel {
  return {...step, id: newId(), checked: false, passed: false};
}

export function withSteps(board: Board, steps: Step[], newId: NewId): Board {
  return withPanels(
    {...board, routine: null},
    steps.map(step => newPanel(step, newId)),
  );
}

export function resetBoard(board: Board, newId: NewId): Board {
  return withSteps(board, [EMPTY_STEP, EMPTY_STEP], newId);
}

export function createBoard(profileId: string, now: Date, newId: NewId): Board {
  return resetBoard(
    {
      id: newId(),
      profileId,
      layout: 'vertical',
      panels: [],
      routine: null,
      updatedAt: now.toISOString(),
    },
    newId,
  );
}

export function findPanel(board: Board, panelId: string): Panel | undefined {
  return board.panels.find(panel => panel.id === panelId);
}

export function updatePanel(
  board: Board,
  panelId: string,
  changes: Partial<UnplacedPanel>,
): Board {
  return {
    ...board,
    panels: board.panels.map(panel =>
      panel.id === panelId ? {...panel, ...changes} : panel,
    ),
  };
}

export function canAddStep(board: Board): boolean {
  return board.panels.length < MAX_PANELS;
}

export function addStep(board: Board, newId: NewId): Board {
  if (!canAddStep(board)) return board;
  const added = newPanel(EMPTY_STEP, newId);
  const {panels} = board;
  return withPanels(board, [
    ...panels.slice(0, -1),
    added,
    ...panels.slice(-1),
  ]);
}

export function removeStep(board: Board, panelId: string): Board {
  return withPanels(
    board,
    board.panels.filter(({id, role}) => id !== panelId || role !== 'middle'),
  );
}

/** A panel's id travels with its activity, and so does a running timer. */
export function swapPanels(board: Board, from: number, to: number): Board {
  const {panels} = board;
  if (!panels[from] || !panels[to]) return board;
  return withPanels(
    board,
    panels.with(from, panels[to]).with(to, panels[from]),
  );
}

export function toggleLayout(board: Board): Board {
  const layout = board.layout === 'vertical' ? 'sideBySide' : 'vertical';
  return {...board, layout};
}
