import {
  EVERYDAY_SYMBOL_IDS,
  SYMBOL_CATEGORIES,
} from '@/constants/symbols/categories';
import {findSymbol, symbolsIn} from '@/utils/symbols';

describe('findSymbol', () => {
  it('gives a symbol with both of its labels', () => {
    const symbol = findSymbol('brush-teeth');

    expect(symbol.label).toEqual({
      en: 'Brush teeth',
      es: 'Lavarse los dientes',
    });
  });

  it('gives nothing for an unknown id', () => {
    expect(findSymbol('ride-a-dragon')).toBeUndefined();
  });
});

describe('symbolsIn', () => {
  it('lists every Everyday pick, in the order picked', () => {
    const ids = symbolsIn('everyday').map(symbol => symbol.id);

    expect(ids).toEqual(EVERYDAY_SYMBOL_IDS);
  });

  it('keeps an Everyday pick in its own category too', () => {
    expect(symbolsIn('bathroom')).toContain(findSymbol('toilet'));
  });

  it('leaves out the symbols of other categories', () => {
    expect(symbolsIn('food')).not.toContain(findSymbol('toilet'));
  });

  it.each(SYMBOL_CATEGORIES)('has a dozen symbols or more in $id', ({id}) => {
    expect(symbolsIn(id).length).toBeGreaterThanOrEqual(12);
  });
});
