import type {SymbolEntries} from '@/types/symbol';

export const BATHROOM: SymbolEntries = {
  toilet: {
    en: 'Toilet',
    es: 'Ir al baño',
    also: 'bathroom, restroom, loo, potty, pee, wee, inodoro, excusado, retrete, poceta, wc, pipí, pis',
  },
  potty: {
    en: 'Potty',
    es: 'Usar la bacinica',
    also: 'toilet training, pee, wee, orinal, pelela, bacinilla, bacín, nica, pipí',
  },
  diaper: {
    en: 'Change diaper',
    es: 'Cambiar el pañal',
    also: 'nappy, nappies, pull-up, pañales',
  },
  'pants-down': {
    en: 'Pants down',
    es: 'Bajarse el pantalón',
    also: 'pull down, trousers, undress, desvestirse',
  },
  'sit-on-toilet': {
    en: 'Sit on the toilet',
    es: 'Sentarse en el inodoro',
    also: 'pee, wee, try, baño, taza, hacer pipí',
  },
  poop: {en: 'Poop', es: 'Hacer popó', also: 'poo, bowel movement, caca, pupú'},
  wipe: {
    en: 'Wipe',
    es: 'Limpiarse',
    also: 'toilet paper, loo roll, papel higiénico, papel de baño',
  },
  'pants-up': {
    en: 'Pants up',
    es: 'Subirse el pantalón',
    also: 'pull up, trousers',
  },
  flush: {
    en: 'Flush',
    es: 'Descargar el inodoro',
    also: 'toilet, jalar, bajarle, tirar de la cadena, soltar el agua',
  },
  'wash-hands': {
    en: 'Wash hands',
    es: 'Lavarse las manos',
    also: 'hand washing, sink, lavabo, lavamanos, lavado',
  },
  'water-on': {
    en: 'Turn on the water',
    es: 'Abrir la llave',
    also: 'tap, faucet, wet hands, agua, grifo, canilla, caño, mojarse',
  },
  soap: {en: 'Use soap', es: 'Ponerse jabón', also: 'pump, enjabonarse'},
  'rub-hands': {
    en: 'Rub hands',
    es: 'Frotarse las manos',
    also: 'scrub, lather, tallar, restregar, espuma',
  },
  'rinse-hands': {
    en: 'Rinse hands',
    es: 'Enjuagarse las manos',
    also: 'water, agua',
  },
  'water-off': {
    en: 'Turn off the water',
    es: 'Cerrar la llave',
    also: 'tap, faucet, agua, grifo, canilla, caño',
  },
  'dry-hands': {
    en: 'Dry hands',
    es: 'Secarse las manos',
    also: 'towel, toalla',
  },
  'brush-teeth': {
    en: 'Brush teeth',
    es: 'Lavarse los dientes',
    also: 'toothbrush, cepillarse, cepillo de dientes',
  },
  toothpaste: {
    en: 'Put on toothpaste',
    es: 'Poner pasta dental',
    also: 'crema dental, pasta de dientes, dentífrico',
  },
  'wash-face': {
    en: 'Wash face',
    es: 'Lavarse la cara',
    also: 'washcloth, flannel, toallita',
  },
  bath: {
    en: 'Bath',
    es: 'Bañarse',
    also: 'bathtub, tub, bathe, baño, tina, bañera, bañadera',
  },
  shower: {
    en: 'Shower',
    es: 'Ducharse',
    also: 'wash, ducha, regadera, bañarse',
  },
  'wash-hair': {
    en: 'Wash hair',
    es: 'Lavarse el pelo',
    also: 'shampoo, champú, cabello, cabeza',
  },
  'dry-off': {en: 'Dry off', es: 'Secarse', also: 'towel, toalla, toallón'},
  'dry-hair': {
    en: 'Dry hair',
    es: 'Secarse el pelo',
    also: 'hairdryer, blow dryer, secador, secadora, cabello',
  },
  'brush-hair': {
    en: 'Brush hair',
    es: 'Peinarse',
    also: 'hairbrush, comb, cepillarse el pelo, cabello, cepillo, peine, peinilla',
  },
  'cut-nails': {
    en: 'Cut nails',
    es: 'Cortarse las uñas',
    also: 'trim, clippers, fingernails, cortaúñas',
  },
  lotion: {
    en: 'Put on lotion',
    es: 'Ponerse crema',
    also: 'cream, moisturizer, loción',
  },
};
