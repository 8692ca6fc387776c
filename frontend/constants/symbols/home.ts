import type {SymbolEntries} from '@/types/symbol';

export const HOME: SymbolEntries = {
  'wake-up': {en: 'Wake up', es: 'Despertarse', also: 'morning'},
  bed: {en: 'Bed', es: 'Ir a la cama', also: 'bedtime'},
};
