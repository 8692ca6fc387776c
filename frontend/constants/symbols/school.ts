import type {SymbolEntries} from '@/types/symbol';

export const SCHOOL: SymbolEntries = {
  school: {
    en: 'School',
    es: 'Ir a la escuela',
    also: 'preschool, kindergarten, daycare, nursery, class, colegio, kínder, jardín, guardería, clase',
  },
  'school-bus': {
    en: 'School bus',
    es: 'Autobús escolar',
    also: 'camión, guagua, micro, ruta, transporte',
  },
  backpack: {
    en: 'Backpack',
    es: 'Mochila',
    also: 'school bag, bookbag, rucksack, pack, morral, bulto',
  },
  'hang-up-coat': {
    en: 'Hang up coat',
    es: 'Colgar el abrigo',
    also: 'hook, cubby, jacket, perchero, gancho, chamarra',
  },
  'circle-time': {
    en: 'Circle time',
    es: 'Hora del círculo',
    also: 'morning meeting, carpet, rug, group, ronda, asamblea, grupo',
  },
  'line-up': {en: 'Line up', es: 'Hacer fila', also: 'queue, formarse, cola'},
  'sit-down': {
    en: 'Sit down',
    es: 'Sentarse',
    also: 'chair, seat, silla, siéntate',
  },
  'stand-up': {
    en: 'Stand up',
    es: 'Ponerse de pie',
    also: 'get up, pararse, levantarse, párate',
  },
  'table-work': {
    en: 'Table work',
    es: 'Trabajar en la mesa',
    also: 'desk, task, seatwork, trabajo, escritorio, pupitre',
  },
  'raise-hand': {
    en: 'Raise hand',
    es: 'Levantar la mano',
    also: 'hand up, ask, alzar, preguntar',
  },
  reading: {en: 'Reading', es: 'Leer', also: 'read, book, libro, lectura'},
  writing: {
    en: 'Writing',
    es: 'Escribir',
    also: 'write, handwriting, trace, escritura, trazar',
  },
  homework: {
    en: 'Homework',
    es: 'Hacer la tarea',
    also: 'worksheet, study, work, deberes, estudiar',
  },
  pencil: {
    en: 'Get a pencil',
    es: 'Sacar el lápiz',
    also: 'supplies, pen, útiles, lápices',
  },
  letters: {
    en: 'Letters',
    es: 'Letras',
    also: 'abc, alphabet, phonics, spelling, abecedario, alfabeto',
  },
  numbers: {en: 'Numbers', es: 'Números', also: '123, counting, contar'},
  math: {
    en: 'Math',
    es: 'Matemáticas',
    also: 'maths, adding, abacus, sumar, ábaco',
  },
  science: {
    en: 'Science',
    es: 'Ciencias',
    also: 'experiment, microscope, experimento, microscopio',
  },
  'social-studies': {
    en: 'Social studies',
    es: 'Estudios sociales',
    also: 'geography, history, world, geografía, historia, mundo',
  },
  art: {en: 'Art', es: 'Arte', also: 'crafts, manualidades, plástica'},
  coloring: {
    en: 'Coloring',
    es: 'Colorear',
    also: 'colouring, drawing, crayons, dibujar, crayones, crayolas',
  },
  cutting: {
    en: 'Cutting',
    es: 'Recortar',
    also: 'cut, scissors, cortar, tijeras',
  },
  gluing: {
    en: 'Gluing',
    es: 'Pegar',
    also: 'glue, paste, stick, pegamento, goma, pegante',
  },
  computer: {
    en: 'Computer',
    es: 'Computadora',
    also: 'laptop, typing, computador, ordenador',
  },
  library: {en: 'Library', es: 'Biblioteca', also: 'books, libros'},
  recess: {en: 'Recess', es: 'Recreo', also: 'playtime, yard, patio, receso'},
  calendar: {en: 'Calendar', es: 'Calendario', also: 'date, day, fecha, día'},
  bell: {en: 'Bell rings', es: 'Suena el timbre', also: 'campana'},
  'fire-drill': {
    en: 'Fire drill',
    es: 'Simulacro de incendio',
    also: 'fire truck, alarm, bomberos, alarma',
  },
};
