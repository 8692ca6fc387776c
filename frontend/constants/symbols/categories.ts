import type {Language} from '@/types/language';
import type {SymbolCategory} from '@/types/symbol';

export const SYMBOL_CATEGORIES: {
  id: SymbolCategory;
  name: Record<Language, string>;
}[] = [
  {id: 'everyday', name: {en: 'Everyday', es: 'Día a día'}},
  {id: 'bathroom', name: {en: 'Bathroom', es: 'Baño'}},
  {id: 'food', name: {en: 'Food', es: 'Comida'}},
  {id: 'school', name: {en: 'School', es: 'Escuela'}},
  {id: 'dressing', name: {en: 'Clothes', es: 'Ropa'}},
  {id: 'home', name: {en: 'Home', es: 'Casa'}},
  {id: 'play', name: {en: 'Play', es: 'Juego'}},
  {id: 'movement', name: {en: 'Movement', es: 'Movimiento'}},
  {id: 'therapy', name: {en: 'Therapy', es: 'Terapia'}},
  {id: 'chores', name: {en: 'Chores', es: 'Quehaceres'}},
  {id: 'outings', name: {en: 'Outings', es: 'Salidas'}},
  {id: 'health', name: {en: 'Health', es: 'Salud'}},
  {id: 'people', name: {en: 'People', es: 'Personas'}},
  {id: 'feelings', name: {en: 'Feelings', es: 'Emociones'}},
  {id: 'signals', name: {en: 'Signals', es: 'Señales'}},
];

export const EVERYDAY_SYMBOL_IDS = [
  'toilet',
  'brush-teeth',
  'get-dressed',
  'breakfast',
  'backpack',
  'car',
  'shopping',
  'bed',
  'shoes',
  'park',
  'toys',
  'snack',
  'bubbles',
  'wash-hands',
  'bath',
  'reading',
  'wake-up',
  'school',
  'lunch',
  'dinner',
  'tablet',
  'wait',
  'break',
  'finished',
];
