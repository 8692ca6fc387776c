import type {SymbolEntries} from '@/types/symbol';

export const PLAY: SymbolEntries = {
  toys: {
    en: 'Toys',
    es: 'Juguetes',
    also: 'play, playtime, teddy bear, stuffed animal, jugar, peluche, osito',
  },
  bubbles: {en: 'Bubbles', es: 'Burbujas', also: 'blow, soplar, pompas'},
  blocks: {
    en: 'Blocks',
    es: 'Bloques',
    also: 'build, tower, bricks, lego, construir, torre, cubos',
  },
  'play-dough': {
    en: 'Play dough',
    es: 'Plastilina',
    also: 'playdough, playdoh, doh, clay, masa, plasticina',
  },
  tablet: {
    en: 'Tablet',
    es: 'Tableta',
    also: 'ipad, screen time, videos, youtube, pantalla',
  },
  tv: {
    en: 'Watch TV',
    es: 'Ver la tele',
    also: 'television, cartoons, show, screen time, caricaturas, dibujos animados',
  },
  phone: {
    en: 'Phone',
    es: 'Celular',
    also: 'cell, mobile, screen time, teléfono, móvil',
  },
  'video-games': {
    en: 'Video games',
    es: 'Videojuegos',
    also: 'console, controller, gaming, consola',
  },
  puzzle: {en: 'Puzzle', es: 'Rompecabezas', also: 'jigsaw, armar, puzle'},
  'board-game': {en: 'Board game', es: 'Juego de mesa', also: 'dice, dados'},
  'toy-cars': {
    en: 'Toy cars',
    es: 'Carritos',
    also: 'race, autitos, cochecitos, carreras',
  },
  'toy-train': {
    en: 'Toy train',
    es: 'Trenecito',
    also: 'tracks, tren de juguete, trencito',
  },
  dolls: {en: 'Dolls', es: 'Muñecas', also: 'baby doll, dollhouse, muñecos'},
  dinosaurs: {
    en: 'Dinosaurs',
    es: 'Dinosaurios',
    also: 'dinos, animals, animales',
  },
  robots: {en: 'Robots', es: 'Robots', also: 'action figures, figuras'},
  'dress-up': {
    en: 'Dress up',
    es: 'Disfrazarse',
    also: 'costume, pretend, superhero, disfraz, superhéroe',
  },
  painting: {
    en: 'Painting',
    es: 'Pintar',
    also: 'paintbrush, pintura, pincel, acuarelas',
  },
  stickers: {
    en: 'Stickers',
    es: 'Calcomanías',
    also: 'star, token, estrella, pegatinas, estampas, ficha',
  },
  music: {en: 'Music', es: 'Música', also: 'listen, song, escuchar, canción'},
  singing: {
    en: 'Singing',
    es: 'Cantar',
    also: 'sing, song, microphone, canción, micrófono',
  },
  drum: {
    en: 'Play the drum',
    es: 'Tocar el tambor',
    also: 'drums, instrument, batería, instrumento',
  },
  piano: {
    en: 'Play the piano',
    es: 'Tocar el piano',
    also: 'keyboard, instrument, teclado, instrumento',
  },
  guitar: {
    en: 'Play the guitar',
    es: 'Tocar la guitarra',
    also: 'ukulele, instrument, instrumento',
  },
  maracas: {
    en: 'Shakers',
    es: 'Maracas',
    also: 'rattle, instrument, sonaja, instrumento',
  },
  balloon: {en: 'Balloon', es: 'Globo', also: 'bomba, inflar'},
  kite: {
    en: 'Fly a kite',
    es: 'Volar una cometa',
    also: 'papalote, barrilete, volantín, chiringa',
  },
  sand: {
    en: 'Play in the sand',
    es: 'Jugar con arena',
    also: 'sandbox, sandpit, dig, bucket, arenero, cubeta, balde',
  },
  'water-play': {
    en: 'Water play',
    es: 'Jugar con agua',
    also: 'splash, paddling pool, duck, chapotear, patito',
  },
  'hide-and-seek': {
    en: 'Hide and seek',
    es: 'Escondidas',
    also: 'peekaboo, escondite, escondidillas',
  },
  tickles: {en: 'Tickles', es: 'Cosquillas', also: 'laugh, reír, risa'},
  flashlight: {en: 'Flashlight', es: 'Linterna', also: 'torch, lámpara'},
  photos: {
    en: 'Take photos',
    es: 'Tomar fotos',
    also: 'camera, pictures, cámara, sacar',
  },
  snow: {
    en: 'Play in the snow',
    es: 'Jugar en la nieve',
    also: 'snowman, winter, muñeco de nieve, invierno',
  },
};
