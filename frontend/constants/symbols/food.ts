import type {SymbolEntries} from '@/types/symbol';

export const FOOD: SymbolEntries = {
  breakfast: {en: 'Breakfast', es: 'Desayunar', also: 'cereal'},
  snack: {en: 'Snack', es: 'Merienda', also: 'apple'},
  lunch: {en: 'Lunch', es: 'Almorzar', also: 'almuerzo'},
  dinner: {en: 'Dinner', es: 'Cenar', also: 'cena'},
};
