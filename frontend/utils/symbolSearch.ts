import {SYMBOLS} from '@/constants/symbols/catalog';
import {EVERYDAY_SYMBOL_IDS} from '@/constants/symbols/categories';
import type {PictureSymbol} from '@/types/symbol';
import {foldText} from '@/utils/text';

/** Folded text without punctuation, and the words of it that are matched. */
type Phrase = {text: string; words: string[]};
type IndexedSymbol = {
  symbol: PictureSymbol;
  labels: Phrase[];
  keywords: Phrase;
};

// Words that do not say which picture is meant: "go to the park", "ir al baño".
const FILLERS = new Set([
  ...'a and for go in my of on put s the time to your'.split(' '),
  ...'al con de del el en hora ir la las los mi ponerse tu un una y'.split(' '),
]);

// What may follow a listed word: "cookies", "trenes", "eating", "swimming".
const WORD_ENDING = /^(e?s|.?ing)$/;

// A whole keyword outranks part of a label: "carro" is Car before Carrots.
const POINTS = {
  exactLabel: 100,
  startOfLabel: 3,
  everyday: 6,
  labelWord: {whole: 22, partial: 10},
  keyword: {whole: 20, partial: 2},
};

let index: IndexedSymbol[] | undefined;

function toPhrase(text: string): Phrase {
  const words = foldText(text).match(/[a-z0-9]+/g) ?? [];
  const telling = words.filter(word => !FILLERS.has(word));
  // A filler alone may be a label ("Go") or the start of one ("to" for Toilet).
  return {text: words.join(' '), words: telling.length > 0 ? telling : words};
}

/** Built on demand, so that opening the app does not pay for it. */
export function indexSymbols(): IndexedSymbol[] {
  index ??= SYMBOLS.map(symbol => ({
    symbol,
    labels: Object.values(symbol.label).map(toPhrase),
    keywords: toPhrase(symbol.keywords),
  }));
  return index;
}

function resembles(typed: string, word: string): boolean {
  return (
    word.startsWith(typed) ||
    (typed.startsWith(word) && WORD_ENDING.test(typed.slice(word.length)))
  );
}

function wordPoints(
  typed: string,
  {words}: Phrase,
  points: {whole: number; partial: number},
): number {
  if (words.includes(typed)) return points.whole;
  return words.some(word => resembles(typed, word)) ? points.partial : 0;
}

function bonusPoints(text: string, {symbol, labels}: IndexedSymbol): number {
  if (labels.some(label => label.text === text)) return POINTS.exactLabel;

  const startsLabel = labels.some(label => label.text.startsWith(text));
  const isEveryday = EVERYDAY_SYMBOL_IDS.includes(symbol.id);
  return (
    (startsLabel ? POINTS.startOfLabel : 0) + (isEveryday ? POINTS.everyday : 0)
  );
}

function toMatch(query: Phrase, entry: IndexedSymbol) {
  const found = query.words
    .map(typed =>
      Math.max(
        ...entry.labels.map(label =>
          wordPoints(typed, label, POINTS.labelWord),
        ),
        wordPoints(typed, entry.keywords, POINTS.keyword),
      ),
    )
    .filter(points => points > 0);

  return {
    symbol: entry.symbol,
    wordsFound: found.length,
    points: found.reduce(
      (sum, points) => sum + points,
      bonusPoints(query.text, entry),
    ),
  };
}

/** The symbols that match the most typed words in either language, best first. */
export function searchSymbols(query: string): PictureSymbol[] {
  const phrase = toPhrase(query);
  if (phrase.words.length === 0) return [];

  const matches = indexSymbols().map(entry => toMatch(phrase, entry));
  const mostFound = Math.max(1, ...matches.map(match => match.wordsFound));
  return matches
    .filter(match => match.wordsFound === mostFound)
    .sort((first, second) => second.points - first.points)
    .map(match => match.symbol);
}
