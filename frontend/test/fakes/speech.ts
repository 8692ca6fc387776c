import {phone} from '@/test/fakes/phone';

export function speak(text, {language}) {
  phone.spoken.push({text, language});
}

export async function stop() {}
