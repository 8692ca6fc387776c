import {SYMBOLS} from '@/constants/symbols/catalog';
import {EVERYDAY_SYMBOL_IDS} from '@/constants/symbols/categories';
import type {PictureSymbol, SymbolCategory} from '@/types/symbol';

export function findSymbol(id: string): PictureSymbol | undefined {
  return SYMBOLS.find(symbol => symbol.id === id);
}

export function symbolsIn(categoryId: SymbolCategory): PictureSymbol[] {
  if (categoryId === 'everyday') {
    return EVERYDAY_SYMBOL_IDS.flatMap(id => findSymbol(id) ?? []);
  }
  return SYMBOLS.filter(symbol => symbol.category === categoryId);
}
