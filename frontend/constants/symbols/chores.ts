import type {SymbolEntries} from '@/types/symbol';

export const CHORES: SymbolEntries = {
  'tidy-toys': {
    en: 'Tidy toys',
    es: 'Guardar los juguetes',
    also: 'clean up, tidy up, put away, pick up, recoger, ordenar',
  },
  'make-bed': {
    en: 'Make the bed',
    es: 'Tender la cama',
    also: 'sheets, hacer, arreglar, sábanas',
  },
  'set-table': {
    en: 'Set the table',
    es: 'Poner la mesa',
    also: 'lay, plate, fork, plato, cubiertos',
  },
  dishes: {
    en: 'Wash dishes',
    es: 'Lavar los platos',
    also: 'washing up, dishwasher, trastes, loza, fregar',
  },
  'wipe-table': {
    en: 'Wipe the table',
    es: 'Limpiar la mesa',
    also: 'clean, sponge, esponja',
  },
  sweep: {
    en: 'Sweep',
    es: 'Barrer',
    also: 'broom, clean, floor, escoba, limpiar, piso',
  },
  trash: {
    en: 'Throw away trash',
    es: 'Tirar la basura',
    also: 'garbage, rubbish, bin, botar, basurero',
  },
  recycle: {en: 'Recycle', es: 'Reciclar', also: 'recycling, reciclaje'},
  laundry: {
    en: 'Laundry',
    es: 'Lavar la ropa',
    also: 'washing machine, clothes, lavadora, lavarropas',
  },
  hamper: {
    en: 'Clothes in the hamper',
    es: 'Poner la ropa en el cesto',
    also: 'dirty, laundry basket, undress, sucia, canasto, desvestirse',
  },
  cook: {
    en: 'Cook',
    es: 'Cocinar',
    also: 'bake, baking, kitchen, hornear, cocina',
  },
  'water-plants': {
    en: 'Water the plants',
    es: 'Regar las plantas',
    also: 'gardening, jardín, matas, maceta',
  },
  'feed-dog': {
    en: 'Feed the dog',
    es: 'Darle comida al perro',
    also: 'pet, puppy, mascota, perrito, alimentar',
  },
  'feed-cat': {
    en: 'Feed the cat',
    es: 'Darle comida al gato',
    also: 'pet, kitten, mascota, gatito, alimentar',
  },
  'feed-fish': {
    en: 'Feed the fish',
    es: 'Darle comida al pez',
    also: 'pet, mascota, peces, alimentar',
  },
  'walk-dog': {
    en: 'Walk the dog',
    es: 'Pasear al perro',
    also: 'pet, leash, mascota, correa',
  },
  mail: {
    en: 'Get the mail',
    es: 'Recoger el correo',
    also: 'post, letters, mailbox, cartas, buzón',
  },
};
