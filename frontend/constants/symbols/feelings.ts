import type {SymbolEntries} from '@/types/symbol';

export const FEELINGS: SymbolEntries = {
  happy: {
    en: 'Happy',
    es: 'Feliz',
    also: 'glad, smile, contento, contenta, alegre',
  },
  sad: {en: 'Sad', es: 'Triste', also: 'cry, upset, llorar, tristeza'},
  angry: {
    en: 'Angry',
    es: 'Siento enojo',
    also: 'mad, cross, enojado, enojada, enfadado, bravo, rabia',
  },
  scared: {
    en: 'Scared',
    es: 'Tengo miedo',
    also: 'afraid, frightened, asustado, asustada, susto',
  },
  worried: {
    en: 'Worried',
    es: 'Algo me preocupa',
    also: 'anxious, nervous, preocupado, preocupada, nervios, ansiedad',
  },
  calm: {en: 'Calm', es: 'En calma', also: 'relaxed, tranquilo, tranquila'},
  excited: {en: 'Excited', es: '¡Qué emoción!', also: 'emocionado, emocionada'},
  surprised: {
    en: 'Surprised',
    es: '¡Qué sorpresa!',
    also: 'wow, sorprendido, sorprendida',
  },
  tired: {
    en: 'Tired',
    es: 'Tengo sueño',
    also: 'sleepy, yawn, cansado, cansada',
  },
  frustrated: {
    en: 'Frustrated',
    es: 'Siento frustración',
    also: 'too hard, frustrado, frustrada, difícil',
  },
  confused: {
    en: 'Confused',
    es: 'No entiendo',
    also: 'unsure, confundido, confundida',
  },
  silly: {
    en: 'Silly',
    es: 'Hacer payasadas',
    also: 'funny, goofy, chistoso, gracioso',
  },
  hungry: {en: 'Hungry', es: 'Tengo hambre', also: 'yummy, hambriento, rico'},
  sick: {
    en: 'Feel sick',
    es: 'Me siento mal',
    also: 'ill, unwell, tummy, enfermo, enferma, náuseas',
  },
  hurt: {en: 'It hurts', es: 'Me duele', also: 'pain, ouch, sore, dolor'},
  hot: {en: 'Hot', es: 'Tengo calor', also: 'warm, sweaty, caliente'},
  cold: {en: 'Cold', es: 'Tengo frío', also: 'freezing, chilly'},
  'too-loud': {
    en: 'Too loud',
    es: 'Mucho ruido',
    also: 'noisy, noise, overwhelmed, cover ears, taparse los oídos, fuerte',
  },
  love: {
    en: 'I love you',
    es: 'Te quiero',
    also: 'heart, amor, te amo, corazón',
  },
};
