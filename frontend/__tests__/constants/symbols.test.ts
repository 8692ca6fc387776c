import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import RELEASED_IDS from '@/__tests__/constants/releasedSymbolIds.json';
import {SYMBOLS} from '@/constants/symbols/catalog';
import {SYMBOL_CATEGORIES} from '@/constants/symbols/categories';
import {SYMBOL_IMAGES} from '@/constants/symbols/images';

const PICTURES = path.join(__dirname, '../../assets/symbols');

const ids = SYMBOLS.map(symbol => symbol.id).sort();
const readPicture = id => readFileSync(path.join(PICTURES, `${id}.png`));

describe('the symbol catalog', () => {
  it('has at least 300 symbols', () => {
    expect(SYMBOLS.length).toBeGreaterThanOrEqual(300);
  });

  it('never drops a released id, since boards store them', () => {
    expect(RELEASED_IDS.filter(id => !ids.includes(id))).toEqual([]);
  });

  it('has each new id recorded in releasedSymbolIds.json', () => {
    expect(ids.filter(id => !RELEASED_IDS.includes(id))).toEqual([]);
  });

  it('uses each id once', () => {
    expect(ids).toEqual([...new Set(ids)]);
  });

  it('writes ids in kebab case', () => {
    expect(ids.filter(id => !/^[a-z]+(-[a-z]+)*$/.test(id))).toEqual([]);
  });

  it('keeps every label between 1 and 40 characters', () => {
    const labels = SYMBOLS.flatMap(({label}) => [label.en, label.es]);

    expect(labels.filter(label => !label || label.length > 40)).toEqual([]);
  });

  it('files every symbol under a category that can be browsed', () => {
    const browsable = SYMBOL_CATEGORIES.map(category => category.id);

    const hidden = SYMBOLS.filter(
      ({category}) => !browsable.includes(category),
    );

    expect(hidden).toEqual([]);
  });
});

describe('the symbol pictures', () => {
  it('are bundled for every symbol', () => {
    expect(Object.keys(SYMBOL_IMAGES)).toEqual(ids);
  });

  it('include none that no symbol uses', () => {
    const files = readdirSync(PICTURES).filter(file => file.endsWith('.png'));

    const unused = files.filter(file => !ids.includes(path.parse(file).name));

    expect(unused).toEqual([]);
  });

  it('are all different', () => {
    const contents = new Set(ids.map(id => readPicture(id).toString('base64')));

    expect(contents.size).toBe(ids.length);
  });

  it('take 5 MB at most in all', () => {
    const bytes = ids.reduce((sum, id) => sum + readPicture(id).length, 0);

    expect(bytes).toBeLessThanOrEqual(5_000_000);
  });
});
