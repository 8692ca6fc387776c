import type {SymbolEntries} from '@/types/symbol';

export const OUTINGS: SymbolEntries = {
  park: {en: 'Park', es: 'Parque', also: 'playground'},
  car: {en: 'Car', es: 'Ir en auto', also: 'carro, coche'},
  shopping: {en: 'Shopping', es: 'Ir de compras', also: 'store'},
};
