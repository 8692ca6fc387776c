import {aBoard, newId} from '@/test/builders';
import {photoPicture, placePictures} from '@/utils/pictures';
import {toggleCheck} from '@/utils/progress';
import {
  loadSnapshot,
  nameRoutine,
  routineNameOf,
  suggestBoardName,
  takeSnapshot,
} from '@/utils/snapshot';

function changePicture(board, position) {
  return placePictures(
    board,
    board.panels[position].id,
    [photoPicture(newId())],
    newId,
  );
}

it('loads a snapshot without the check marks it was taken with', () => {
  const board = aBoard();
  const snapshot = takeSnapshot(toggleCheck(board, board.panels[0].id));

  const loaded = loadSnapshot(aBoard(), snapshot, null, newId);

  expect(loaded.panels[0].checked).toBe(false);
});

describe('a routine’s name', () => {
  const morning = nameRoutine(
    aBoard({steps: ['Wash', 'Dress', 'Toys']}),
    'Morning',
  );

  it('holds when only the reward changes', () => {
    expect(routineNameOf(changePicture(morning, 2))).toBe('Morning');
  });

  it('goes once most steps have changed', () => {
    expect(routineNameOf([0, 1].reduce(changePicture, morning))).toBeNull();
  });
});

it('suggests the labels as the name of an unnamed board', () => {
  expect(suggestBoardName(aBoard({steps: ['Shoes', {}, 'Park']}))).toBe(
    'Shoes › Park',
  );
});
