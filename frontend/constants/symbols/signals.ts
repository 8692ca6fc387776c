import type {SymbolEntries} from '@/types/symbol';

export const SIGNALS: SymbolEntries = {
  wait: {en: 'Wait', es: 'Esperar', also: 'espera'},
  break: {en: 'Break', es: 'Descanso', also: 'pause'},
  finished: {en: 'Finished', es: 'Terminé', also: 'all done'},
};
