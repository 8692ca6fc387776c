import type {SymbolEntries} from '@/types/symbol';

export const HOME: SymbolEntries = {
  'wake-up': {
    en: 'Wake up',
    es: 'Despertarse',
    also: 'get up, morning, alarm clock, levantarse, despertador, mañana',
  },
  bed: {
    en: 'Bed',
    es: 'Ir a la cama',
    also: 'bedtime, sleep, lie down, acostarse, dormir',
  },
  sleep: {en: 'Sleep', es: 'Dormir', also: 'asleep, duerme'},
  nap: {en: 'Nap', es: 'Siesta', also: 'rest, sleep, dormir, descansar'},
  story: {
    en: 'Story time',
    es: 'Hora del cuento',
    also: 'bedtime story, read, book, leer, libro, historia',
  },
  'lights-off': {
    en: 'Lights off',
    es: 'Apagar la luz',
    also: 'turn off, dark, lamp, oscuro, lámpara',
  },
  'lights-on': {
    en: 'Lights on',
    es: 'Encender la luz',
    also: 'turn on, prender, foco, bombillo',
  },
  'good-night': {
    en: 'Good night',
    es: 'Buenas noches',
    also: 'goodnight, moon, luna',
  },
  'good-morning': {
    en: 'Good morning',
    es: 'Buenos días',
    also: 'sun, day, sol, mañana',
  },
  home: {en: 'Go home', es: 'Ir a casa', also: 'house, hogar, volver'},
  couch: {
    en: 'Sit on the couch',
    es: 'Sentarse en el sofá',
    also: 'sofa, living room, sillón, sala',
  },
  door: {
    en: 'Go to the door',
    es: 'Ir a la puerta',
    also: 'leave, open, close, knock, salir, abrir, cerrar',
  },
  stairs: {
    en: 'Take the stairs',
    es: 'Ir por la escalera',
    also: 'upstairs, downstairs, steps, subir, bajar, gradas',
  },
  keys: {en: 'Get the keys', es: 'Buscar las llaves', also: 'lock, llavero'},
  'phone-call': {
    en: 'Phone call',
    es: 'Llamar por teléfono',
    also: 'video call, llamada, videollamada',
  },
  charge: {
    en: 'Plug it in',
    es: 'Ponerlo a cargar',
    also: 'charge, charger, enchufar, cargador',
  },
  pray: {en: 'Pray', es: 'Rezar', also: 'prayers, grace, orar, oración'},
};
