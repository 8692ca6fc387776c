import type {SymbolEntries} from '@/types/symbol';

export const MOVEMENT: SymbolEntries = {
  swing: {en: 'Swing', es: 'Columpio', also: 'playground, columpiarse, hamaca'},
  trampoline: {
    en: 'Trampoline',
    es: 'Trampolín',
    also: 'jump, bounce, saltar, brincar, brincolín, cama elástica, saltarín',
  },
  ball: {
    en: 'Play ball',
    es: 'Jugar a la pelota',
    also: 'catch, throw, balón, bola, lanzar',
  },
  walk: {en: 'Walk', es: 'Caminar', also: 'stroll, pasear, paseo, caminata'},
  run: {en: 'Run', es: 'Correr', also: 'chase, tag, race, carrera'},
  dance: {en: 'Dance', es: 'Bailar', also: 'dancing, ballet, baile, danza'},
  swim: {
    en: 'Swim',
    es: 'Nadar',
    also: 'swimming pool, natación, piscina, alberca, pileta',
  },
  bike: {
    en: 'Ride a bike',
    es: 'Andar en bici',
    also: 'bicycle, cycling, tricycle, bicicleta, montar, triciclo',
  },
  scooter: {
    en: 'Ride a scooter',
    es: 'Andar en monopatín',
    also: 'patín del diablo, patinete',
  },
  skate: {en: 'Skate', es: 'Patinar', also: 'skating, roller skates, patines'},
  skateboard: {en: 'Skateboard', es: 'Andar en patineta', also: 'tabla'},
  climb: {en: 'Climb', es: 'Trepar', also: 'climbing wall, escalar'},
  gymnastics: {
    en: 'Gymnastics',
    es: 'Gimnasia',
    also: 'tumbling, cartwheel, maromas, volteretas',
  },
  exercise: {
    en: 'Exercise',
    es: 'Hacer ejercicio',
    also: 'gym, pe, workout, educación física, gimnasio',
  },
  soccer: {
    en: 'Soccer',
    es: 'Fútbol',
    also: 'football, kick, ball, patear, pelota, balón',
  },
  basketball: {
    en: 'Basketball',
    es: 'Básquetbol',
    also: 'hoops, ball, baloncesto, pelota',
  },
  baseball: {en: 'Baseball', es: 'Béisbol', also: 'tee ball, pelota'},
  tennis: {en: 'Tennis', es: 'Jugar tenis', also: 'racket, raqueta'},
  bowling: {en: 'Bowling', es: 'Bolos', also: 'boliche'},
  'martial-arts': {
    en: 'Martial arts',
    es: 'Artes marciales',
    also: 'karate, judo, taekwondo',
  },
  'horse-riding': {
    en: 'Ride a horse',
    es: 'Montar a caballo',
    also: 'horseback riding, pony, hippotherapy, equitación, equinoterapia',
  },
};
