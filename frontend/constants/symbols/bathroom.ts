import type {SymbolEntries} from '@/types/symbol';

export const BATHROOM: SymbolEntries = {
  toilet: {en: 'Toilet', es: 'Ir al baño', also: 'inodoro'},
  'brush-teeth': {
    en: 'Brush teeth',
    es: 'Lavarse los dientes',
    also: 'toothbrush',
  },
  'wash-hands': {en: 'Wash hands', es: 'Lavarse las manos', also: 'sink'},
  bath: {en: 'Bath', es: 'Bañarse', also: 'tub'},
  soap: {en: 'Use soap', es: 'Usar jabón', also: 'lather'},
};
