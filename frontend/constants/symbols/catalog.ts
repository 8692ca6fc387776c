import {BATHROOM} from '@/constants/symbols/bathroom';
import {CHORES} from '@/constants/symbols/chores';
import {DRESSING} from '@/constants/symbols/dressing';
import {FEELINGS} from '@/constants/symbols/feelings';
import {FOOD} from '@/constants/symbols/food';
import {HEALTH} from '@/constants/symbols/health';
import {HOME} from '@/constants/symbols/home';
import {MOVEMENT} from '@/constants/symbols/movement';
import {OUTINGS} from '@/constants/symbols/outings';
import {PEOPLE} from '@/constants/symbols/people';
import {PLAY} from '@/constants/symbols/play';
import {SCHOOL} from '@/constants/symbols/school';
import {SIGNALS} from '@/constants/symbols/signals';
import {THERAPY} from '@/constants/symbols/therapy';
import type {
  OwningCategory,
  PictureSymbol,
  SymbolEntries,
} from '@/types/symbol';

function toSymbols(
  category: OwningCategory,
  entries: SymbolEntries,
): PictureSymbol[] {
  return Object.entries(entries).map(([id, {en, es, also}]) => ({
    id,
    category,
    label: {en, es},
    keywords: also,
  }));
}

export const SYMBOLS: PictureSymbol[] = [
  ...toSymbols('bathroom', BATHROOM),
  ...toSymbols('food', FOOD),
  ...toSymbols('school', SCHOOL),
  ...toSymbols('dressing', DRESSING),
  ...toSymbols('home', HOME),
  ...toSymbols('play', PLAY),
  ...toSymbols('movement', MOVEMENT),
  ...toSymbols('therapy', THERAPY),
  ...toSymbols('chores', CHORES),
  ...toSymbols('outings', OUTINGS),
  ...toSymbols('health', HEALTH),
  ...toSymbols('people', PEOPLE),
  ...toSymbols('feelings', FEELINGS),
  ...toSymbols('signals', SIGNALS),
];
