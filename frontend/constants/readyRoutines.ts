import type {ReadyRoutine} from '@/types/symbol';

export const READY_ROUTINES: ReadyRoutine[] = [
  {
    id: 'morning',
    name: {en: 'Morning', es: 'Por la mañana'},
    symbolIds: [
      'wake-up',
      'toilet',
      'wash-hands',
      'get-dressed',
      'breakfast',
      'brush-teeth',
    ],
  },
  {
    id: 'bedtime',
    name: {en: 'Bedtime', es: 'Hora de dormir'},
    symbolIds: ['bath', 'brush-teeth', 'toilet', 'reading', 'bed'],
  },
  {
    id: 'leaving-home',
    name: {en: 'Leaving home', es: 'Salir de casa'},
    symbolIds: ['toilet', 'shoes', 'backpack', 'car'],
  },
];
