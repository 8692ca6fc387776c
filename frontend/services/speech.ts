import * as Speech from 'expo-speech';

import type {Language} from '@/types/language';

export async function sayAloud(
  text: string,
  language: Language,
): Promise<void> {
  // Utterances queue up, and only the newest step matters.
  await Speech.stop();
  Speech.speak(text, {language});
}
