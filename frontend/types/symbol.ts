import type {Language} from '@/types/language';

export type SymbolCategory =
  | 'everyday'
  | 'bathroom'
  | 'food'
  | 'school'
  | 'dressing'
  | 'home'
  | 'play'
  | 'movement'
  | 'therapy'
  | 'chores'
  | 'outings'
  | 'health'
  | 'people'
  | 'feelings'
  | 'signals';

/** Everyday owns no symbols: it is a pick from the other categories. */
export type OwningCategory = Exclude<SymbolCategory, 'everyday'>;

/** A category's symbols by id: the two labels and the other search words. */
export type SymbolEntries = Record<
  string,
  Record<Language, string> & {also: string}
>;

export type PictureSymbol = {
  /** Boards store it, so it is never renamed or removed. */
  id: string;
  category: OwningCategory;
  label: Record<Language, string>;
  /** What else people type for it, in either language, comma-separated. */
  keywords: string;
};

export type ReadyRoutine = {
  id: string;
  name: Record<Language, string>;
  symbolIds: string[];
};
