import type {SymbolEntries} from '@/types/symbol';

export const OUTINGS: SymbolEntries = {
  park: {
    en: 'Park',
    es: 'Parque',
    also: 'playground, slide, plaza, juegos, tobogán, resbaladilla',
  },
  outside: {
    en: 'Go outside',
    es: 'Salir al aire libre',
    also: 'yard, backyard, garden, outdoors, tree, afuera, patio, jardín, árbol',
  },
  car: {en: 'Car', es: 'Ir en auto', also: 'drive, ride, carro, coche'},
  'seat-belt': {
    en: 'Seat belt',
    es: 'Ponerse el cinturón',
    also: 'seatbelt, buckle up, car seat, abrocharse, seguridad, silla del auto',
  },
  bus: {
    en: 'Bus',
    es: 'Ir en autobús',
    also: 'ride, camión, guagua, colectivo, micro, ómnibus',
  },
  train: {
    en: 'Train',
    es: 'Ir en tren',
    also: 'subway, underground, tram, metro, subte',
  },
  taxi: {en: 'Taxi', es: 'Ir en taxi', also: 'cab, ride, remis'},
  airplane: {
    en: 'Airplane',
    es: 'Ir en avión',
    also: 'plane, aeroplane, airport, fly, aeropuerto, volar',
  },
  boat: {en: 'Boat', es: 'Ir en barco', also: 'ferry, sail, bote, lancha'},
  stroller: {
    en: 'Stroller',
    es: 'Ir en el cochecito',
    also: 'buggy, pushchair, pram, carriola, coche',
  },
  wheelchair: {en: 'Wheelchair', es: 'Silla de ruedas', also: 'chair'},
  'cross-street': {
    en: 'Cross the street',
    es: 'Cruzar la calle',
    also: 'crosswalk, road, zebra crossing, paso peatonal, semáforo',
  },
  elevator: {en: 'Elevator', es: 'Ascensor', also: 'lift, elevador'},
  shopping: {
    en: 'Shopping',
    es: 'Ir de compras',
    also: 'store, groceries, grocery, supermarket, cart, trolley, supermercado, tienda, mandado, comprar, carrito',
  },
  'shopping-list': {
    en: 'Check the list',
    es: 'Revisar la lista',
    also: 'shopping list, find, compras, buscar',
  },
  pay: {
    en: 'Pay',
    es: 'Pagar',
    also: 'checkout, money, card, caja, dinero, tarjeta',
  },
  bags: {
    en: 'Carry the bags',
    es: 'Llevar las bolsas',
    also: 'shopping, compras, cargar',
  },
  mall: {
    en: 'Mall',
    es: 'Centro comercial',
    also: 'shops, store, tiendas, plaza',
  },
  restaurant: {
    en: 'Restaurant',
    es: 'Restaurante',
    also: 'eat out, cafe, cafeteria, comer afuera',
  },
  movies: {
    en: 'Movies',
    es: 'Ir al cine',
    also: 'cinema, film, theater, película',
  },
  zoo: {en: 'Zoo', es: 'Zoológico', also: 'animals, giraffe, animales, jirafa'},
  farm: {
    en: 'Farm',
    es: 'Granja',
    also: 'animals, cow, animales, vaca, rancho, finca',
  },
  aquarium: {en: 'Aquarium', es: 'Acuario', also: 'fish, peces'},
  museum: {en: 'Museum', es: 'Museo', also: 'field trip, excursión'},
  beach: {en: 'Beach', es: 'Playa', also: 'sea, ocean, seaside, mar'},
  fair: {
    en: 'Fair',
    es: 'Feria',
    also: 'amusement park, rides, parque de diversiones',
  },
  camping: {en: 'Camping', es: 'Acampar', also: 'tent, campamento, carpa'},
  church: {
    en: 'Church',
    es: 'Iglesia',
    also: 'mass, worship, misa, culto, templo',
  },
  mosque: {en: 'Mosque', es: 'Mezquita', also: 'masjid, worship'},
  synagogue: {
    en: 'Synagogue',
    es: 'Sinagoga',
    also: 'shul, temple, worship, templo',
  },
  party: {en: 'Party', es: 'Fiesta', also: 'celebrate, celebrar, festejo'},
  birthday: {
    en: 'Birthday',
    es: 'Cumpleaños',
    also: 'party, cake, candles, fiesta, pastel, velas',
  },
  trip: {
    en: 'Go on a trip',
    es: 'Ir de viaje',
    also: 'vacation, holiday, travel, suitcase, vacaciones, viajar, maleta, valija',
  },
};
