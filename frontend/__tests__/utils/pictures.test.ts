import {MAX_RECENT_PICTURES} from '@/constants/limits';
import {aBoard, newId} from '@/test/builders';
import {
  photoPicture,
  placePictures,
  rememberPicture,
  roomForPictures,
} from '@/utils/pictures';

function place(steps, tapped, photoIds) {
  const board = aBoard({steps});
  return placePictures(
    board,
    board.panels[tapped].id,
    photoIds.map(photoPicture),
    newId,
  ).panels;
}

function photoIdsOf(panels) {
  return panels.map(panel => panel.photoId);
}

describe('placing photos', () => {
  it('puts a single one on the tapped panel', () => {
    expect(photoIdsOf(place([{}, {}], 1, ['a']))).toEqual([null, 'a']);
  });

  it('fills the empty panels in order', () => {
    const panels = place([{}, {photoId: 'kept'}, {}], 2, ['a', 'b']);

    expect(photoIdsOf(panels)).toEqual(['a', 'kept', 'b']);
  });

  it('adds steps for those that do not fit', () => {
    expect(photoIdsOf(place([{}, {}], 0, ['a', 'b', 'c', 'd']))).toEqual([
      'a',
      'b',
      'c',
      'd',
    ]);
  });

  it('drops the crop of the photo before', () => {
    const [panel] = place([{photoId: 'old', zoom: 3, offsetX: 0.5}, {}], 0, [
      'a',
    ]);

    expect(panel).toMatchObject({zoom: 1, offsetX: 0});
  });

  it('drops a label that came with the symbol before', () => {
    const [panel] = place(['Shoes', {}], 0, ['a']);

    expect(panel.label).toBe('');
  });
});

describe('the room in one pick', () => {
  const board = aBoard({steps: ['Shoes', {}]});

  it('is what a full board still lacks', () => {
    expect(roomForPictures(board, board.panels[1].id)).toBe(6);
  });

  it('is one when a picture is being replaced', () => {
    expect(roomForPictures(board, board.panels[0].id)).toBe(1);
  });
});

describe('recent pictures', () => {
  it('hold a picture once, first, with its last label', () => {
    const recents = ['a', 'b'].map(photoPicture);
    const relabelled = {...photoPicture('b'), label: 'Grandma'};

    expect(rememberPicture(recents, relabelled)).toEqual([
      relabelled,
      photoPicture('a'),
    ]);
  });

  it('stop growing at their limit', () => {
    const many = Array.from({length: 30}, () => photoPicture(newId()));

    expect(many.reduce(rememberPicture, [])).toHaveLength(MAX_RECENT_PICTURES);
  });
});
