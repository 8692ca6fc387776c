import type {SymbolEntries} from '@/types/symbol';

export const HEALTH: SymbolEntries = {
  doctor: {en: 'Doctor', es: 'Ir al médico', also: 'pediatra'},
  haircut: {en: 'Haircut', es: 'Cortarse el pelo', also: 'barber'},
};
