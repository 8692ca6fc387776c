import {SYMBOLS} from '@/constants/symbols/catalog';
import type {PictureSymbol} from '@/types/symbol';
import {foldText} from '@/utils/text';

export function searchSymbols(query: string): PictureSymbol[] {
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return [];

  return SYMBOLS.filter(({label, keywords}) => {
    const text = ` ${foldText(`${label.en} ${label.es} ${keywords}`)}`;
    return words.every(word => text.includes(` ${word}`));
  });
}
