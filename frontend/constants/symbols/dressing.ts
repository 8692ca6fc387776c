import type {SymbolEntries} from '@/types/symbol';

export const DRESSING: SymbolEntries = {
  'get-dressed': {
    en: 'Get dressed',
    es: 'Vestirse',
    also: 'getting dressed, clothes, change, ropa, cambiarse, vístete',
  },
  underwear: {
    en: 'Underwear',
    es: 'Ropa interior',
    also: 'underpants, undies, knickers, calzones, calzoncillos, bombacha',
  },
  shirt: {
    en: 'Shirt',
    es: 'Camiseta',
    also: 'tshirt, tee, top, camisa, playera, remera, polera, franela',
  },
  pants: {
    en: 'Pants',
    es: 'Pantalón',
    also: 'trousers, jeans, leggings, pantalones, vaqueros',
  },
  shorts: {en: 'Shorts', es: 'Pantalón corto', also: 'bermudas, pantaloneta'},
  dress: {en: 'Dress', es: 'Vestido', also: 'skirt, falda, pollera'},
  socks: {en: 'Socks', es: 'Calcetines', also: 'medias, calcetas'},
  shoes: {
    en: 'Shoes',
    es: 'Zapatos',
    also: 'sneakers, trainers, tenis, zapatillas, calzarse',
  },
  'shoes-off': {
    en: 'Shoes off',
    es: 'Quitarse los zapatos',
    also: 'take off, barefoot, sacarse, descalzarse',
  },
  sweater: {
    en: 'Sweater',
    es: 'Suéter',
    also: 'jumper, sweatshirt, hoodie, sudadera, buzo, chompa',
  },
  coat: {
    en: 'Coat',
    es: 'Abrigo',
    also: 'jacket, chaqueta, chamarra, campera, casaca',
  },
  pajamas: {en: 'Pajamas', es: 'Pijama', also: 'pyjamas, pjs, jammies, piyama'},
  boots: {en: 'Boots', es: 'Botas', also: 'wellies, botines'},
  sandals: {
    en: 'Sandals',
    es: 'Sandalias',
    also: 'flip-flops, chanclas, ojotas, chancletas',
  },
  cap: {en: 'Cap', es: 'Gorra', also: 'hat, cachucha'},
  'sun-hat': {en: 'Sun hat', es: 'Sombrero', also: 'gorro'},
  gloves: {en: 'Gloves', es: 'Guantes', also: 'mittens, manoplas'},
  scarf: {en: 'Scarf', es: 'Bufanda', also: 'chalina'},
  swimsuit: {
    en: 'Swimsuit',
    es: 'Traje de baño',
    also: 'bathing suit, trunks, swimwear, malla, bañador',
  },
  glasses: {
    en: 'Glasses',
    es: 'Lentes',
    also: 'eyeglasses, gafas, anteojos, espejuelos',
  },
  sunglasses: {
    en: 'Sunglasses',
    es: 'Lentes de sol',
    also: 'shades, gafas, anteojos',
  },
  helmet: {en: 'Helmet', es: 'Casco', also: 'bike, bici'},
  umbrella: {en: 'Umbrella', es: 'Paraguas', also: 'rain, lluvia, sombrilla'},
};
