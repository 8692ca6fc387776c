import {EMPTY_STEP} from '@/constants/defaults';
import type {Picture, Step} from '@/types/board';
import type {Language} from '@/types/language';
import type {PictureSymbol, ReadyRoutine} from '@/types/symbol';
import {findSymbol} from '@/utils/symbols';

export function symbolPicture(
  symbol: PictureSymbol,
  language: Language,
): Picture {
  return {photoId: null, symbolId: symbol.id, label: symbol.label[language]};
}

export function readyRoutineSteps(
  routine: ReadyRoutine,
  language: Language,
): Step[] {
  return routine.symbolIds
    .flatMap(id => findSymbol(id) ?? [])
    .map(symbol => ({...EMPTY_STEP, ...symbolPicture(symbol, language)}));
}
