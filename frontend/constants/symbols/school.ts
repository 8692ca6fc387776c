import type {SymbolEntries} from '@/types/symbol';

export const SCHOOL: SymbolEntries = {
  school: {en: 'School', es: 'Ir a la escuela', also: 'colegio'},
  backpack: {en: 'Backpack', es: 'Mochila', also: 'bag'},
  reading: {en: 'Reading', es: 'Leer', also: 'book'},
  homework: {en: 'Homework', es: 'Hacer la tarea', also: 'deberes'},
};
