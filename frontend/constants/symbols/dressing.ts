import type {SymbolEntries} from '@/types/symbol';

export const DRESSING: SymbolEntries = {
  'get-dressed': {en: 'Get dressed', es: 'Vestirse', also: 'clothes'},
  shoes: {en: 'Shoes', es: 'Zapatos', also: 'sneakers'},
};
