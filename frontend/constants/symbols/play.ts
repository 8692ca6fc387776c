import type {SymbolEntries} from '@/types/symbol';

export const PLAY: SymbolEntries = {
  toys: {en: 'Toys', es: 'Juguetes', also: 'teddy'},
  bubbles: {en: 'Bubbles', es: 'Burbujas', also: 'pompas'},
  tablet: {en: 'Tablet', es: 'Tableta', also: 'ipad'},
};
