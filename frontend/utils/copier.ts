import type {Board, Picture, Snapshot} from '@/types/board';
import type {LogEntry} from '@/types/history';
import type {PhotoAsset} from '@/types/photo';
import type {QuickBoard, Schedule} from '@/types/routine';
import type {NewId} from '@/utils/board';

/** Copies records for a child under fresh ids, keeping the links between them. */
export function createCopier(profileId: string, newId: NewId) {
  const freshIds = new Map<string, string>();

  function freshId(oldId: string): string {
    const id = freshIds.get(oldId) ?? newId();
    freshIds.set(oldId, id);
    return id;
  }

  function owned<T extends {id: string; profileId: string}>(original: T): T {
    return {...original, id: freshId(original.id), profileId};
  }

  function picture<T extends Picture>(original: T): T {
    const {photoId} = original;
    return {...original, photoId: photoId === null ? null : freshId(photoId)};
  }

  function snapshot({layout, panels}: Snapshot): Snapshot {
    return {layout, panels: panels.map(picture)};
  }

  function photo(original: PhotoAsset): PhotoAsset {
    const id = freshId(original.id);
    const [, extension] = original.localPath.split('.');
    return {...original, id, localPath: `${id}.${extension}`};
  }

  function board(original: Board): Board {
    const {id, panels, routine} = original;
    return {
      ...owned(original),
      panels: panels.map(panel => ({
        ...picture(panel),
        id: freshId(panel.id),
        boardId: freshId(id),
      })),
      routine: routine && {...routine, panelIds: routine.panelIds.map(freshId)},
    };
  }

  function savedBoard<T extends QuickBoard | LogEntry>(original: T): T {
    return {...owned(original), snapshot: snapshot(original.snapshot)};
  }

  /** The copy loads nothing that was due by now. */
  function schedule(original: Schedule, now: Date): Schedule {
    return {
      ...owned(original),
      quickBoardId: freshId(original.quickBoardId),

      handledAt: now.toISOString(),
    };
  }

  return {picture, snapshot, photo, board, savedBoard, schedule};
}
