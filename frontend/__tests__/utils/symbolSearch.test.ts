import {SYMBOLS} from '@/constants/symbols/catalog';
import {searchSymbols} from '@/utils/symbolSearch';

const idsFor = query => searchSymbols(query).map(symbol => symbol.id);
const bestFor = query => idsFor(query)[0];

describe('searchSymbols', () => {
  it.each(['en', 'es'])(
    'puts each symbol first for its own %s label',
    language => {
      const outranked = SYMBOLS.filter(
        ({id, label}) => bestFor(label[language]) !== id,
      );

      expect(outranked).toEqual([]);
    },
  );

  it.each([
    ['letter case', 'AUTOBÚS ESCOLAR'],
    ['missing accents', 'autobus escolar'],
    ['accents typed as separate marks', 'autobu\u0301s escolar'],
    ['stray spaces', '  autobús   escolar '],
    ['punctuation', '¡autobús-escolar!'],
  ])('ignores %s', (_, query) => {
    expect(idsFor(query)).toEqual(['school-bus']);
  });

  it.each([
    ['carro', 'car'],
    ['coche', 'car'],
    ['auto', 'car'],
    ['nappy', 'diaper'],
    ['pyjamas', 'pajamas'],
    ['alberca', 'swim'],
  ])('knows the regional word "%s"', (query, id) => {
    expect(bestFor(query)).toBe(id);
  });

  it('finds a symbol before its word is finished', () => {
    expect(bestFor('tramp')).toBe('trampoline');
  });

  it('does not match the middle of a word', () => {
    expect(idsFor('eat')).not.toContain('seat-belt');
  });

  it('takes words in any order', () => {
    expect(idsFor('teeth brush')).toEqual(['brush-teeth']);
  });

  it('takes both languages in one query', () => {
    expect(idsFor('wash manos')).toEqual(['wash-hands']);
  });

  it('puts a whole word before the start of a longer one', () => {
    expect(idsFor('carro')).toEqual(['car', 'carrots']);
  });

  it('prefers an Everyday symbol among close matches', () => {
    expect(bestFor('play')).toBe('toys');
  });

  it.each([
    ['go to the park', 'park'],
    ['ir al parque', 'park'],
    ['put on your shoes', 'shoes'],
    ['bath time', 'bath'],
  ])('looks past the filler words in "%s"', (query, id) => {
    expect(bestFor(query)).toBe(id);
  });

  it('reads a lone filler as the start of a word', () => {
    expect(bestFor('to')).toBe('toilet');
  });

  it.each([
    ['cookies', 'cookie'],
    ['galletas', 'cookie'],
    ['running', 'run'],
  ])('finds the word that "%s" comes from', (query, id) => {
    expect(bestFor(query)).toBe(id);
  });

  it('offers a symbol for each word when none has them all', () => {
    expect(idsFor('Grandma’s house')).toEqual(['grandma', 'home']);
  });

  it.each(['', '   ', '(*', 'xylophone'])('finds nothing for "%s"', query => {
    expect(idsFor(query)).toEqual([]);
  });
});
