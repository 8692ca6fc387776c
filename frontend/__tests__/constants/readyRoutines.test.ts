import {READY_ROUTINES} from '@/constants/readyRoutines';
import {findSymbol} from '@/utils/symbols';

describe('the ready-made routines', () => {
  it('cover ten common situations, the daily ones first', () => {
    expect(READY_ROUTINES.map(routine => routine.id)).toEqual([
      'morning',
      'bedtime',
      'toilet',
      'hand-washing',
      'getting-dressed',
      'leaving-home',
      'homework',
      'shopping',
      'doctor',
      'haircut',
    ]);
  });
});

describe.each(READY_ROUTINES)('the $id routine', ({symbolIds}) => {
  it('fits a board of 2 to 7 steps', () => {
    expect(symbolIds.length).toBeGreaterThanOrEqual(2);
    expect(symbolIds.length).toBeLessThanOrEqual(7);
  });

  it('uses only symbols of the library', () => {
    expect(symbolIds.filter(id => !findSymbol(id))).toEqual([]);
  });

  it('shows no picture twice', () => {
    expect(symbolIds).toEqual([...new Set(symbolIds)]);
  });
});
