import {type Language, LANGUAGES} from '@/types/language';
import type {AppSettings} from '@/types/settings';

/** "System" is the first of the phone's languages that the app speaks. */
export function resolveLanguage(
  choice: AppSettings['language'],
  phoneLocales: {languageCode: string | null}[],
): Language {
  if (choice !== 'system') return choice;
  const spoken = phoneLocales.flatMap(({languageCode}) =>
    LANGUAGES.filter(language => language === languageCode),
  );
  return spoken[0] ?? 'en';
}
