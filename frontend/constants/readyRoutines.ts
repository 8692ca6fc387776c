import type {ReadyRoutine} from '@/types/symbol';

// The routines that children find hardest end in something to look forward to.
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
    symbolIds: ['bath', 'pajamas', 'brush-teeth', 'toilet', 'story', 'bed'],
  },
  {
    id: 'toilet',
    name: {en: 'Using the toilet', es: 'Usar el baño'},
    symbolIds: [
      'pants-down',
      'sit-on-toilet',
      'wipe',
      'pants-up',
      'flush',
      'wash-hands',
    ],
  },
  {
    id: 'hand-washing',
    name: {en: 'Hand washing', es: 'Lavado de manos'},
    symbolIds: [
      'water-on',
      'soap',
      'rub-hands',
      'rinse-hands',
      'water-off',
      'dry-hands',
    ],
  },
  {
    id: 'getting-dressed',
    name: {en: 'Getting dressed', es: 'Ponerse la ropa'},
    symbolIds: ['underwear', 'shirt', 'pants', 'socks', 'shoes'],
  },
  {
    id: 'leaving-home',
    name: {en: 'Leaving home', es: 'Salir de casa'},
    symbolIds: ['toilet', 'shoes', 'coat', 'backpack', 'car'],
  },
  {
    id: 'homework',
    name: {en: 'Homework time', es: 'Hora de la tarea'},
    symbolIds: [
      'snack',
      'sit-down',
      'homework',
      'break',
      'reading',
      'backpack',
      'toys',
    ],
  },
  {
    id: 'shopping',
    name: {en: 'Shopping trip', es: 'Día de compras'},
    symbolIds: ['car', 'shopping', 'shopping-list', 'line-up', 'pay', 'park'],
  },
  {
    id: 'doctor',
    name: {en: 'Doctor visit', es: 'Visita al médico'},
    symbolIds: [
      'car',
      'wait',
      'weigh',
      'doctor',
      'stethoscope',
      'open-mouth',
      'stickers',
    ],
  },
  {
    id: 'haircut',
    name: {en: 'Getting a haircut', es: 'Corte de pelo'},
    symbolIds: [
      'sit-down',
      'cape',
      'spray-hair',
      'brush-hair',
      'haircut',
      'mirror',
      'bubbles',
    ],
  },
];
