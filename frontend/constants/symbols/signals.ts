import type {SymbolEntries} from '@/types/symbol';

export const SIGNALS: SymbolEntries = {
  wait: {en: 'Wait', es: 'Esperar', also: 'waiting room, later, espera, luego'},
  break: {
    en: 'Break',
    es: 'Descanso',
    also: 'take a break, rest, pause, relax, descansar, pausa',
  },
  stop: {en: 'Stop', es: 'Parar', also: 'halt, alto, pare, detente, basta'},
  go: {
    en: 'Go',
    es: 'Adelante',
    also: 'start, begin, ready, empezar, vamos, siga',
  },
  finished: {
    en: 'Finished',
    es: 'Terminé',
    also: 'all done, end, terminado, terminar, listo, se acabó, fin',
  },
  'change-of-plan': {
    en: 'Change of plan',
    es: 'Cambio de planes',
    also: 'different, switch, oops, unexpected, diferente, cambiar, imprevisto',
  },
  yes: {en: 'Yes', es: 'Sí', also: 'ok, okay, correct, de acuerdo, correcto'},
  no: {en: 'No', es: 'No', also: 'wrong, incorrecto'},
  'not-available': {
    en: 'Not available',
    es: 'No disponible',
    also: 'closed, all gone, not now, cerrado, no hay, ahora no',
  },
  help: {
    en: 'Ask for help',
    es: 'Pedir ayuda',
    also: 'help me, ayúdame, ayudar',
  },
  more: {en: 'More', es: 'Más', also: 'extra, another, otro'},
  again: {
    en: 'Again',
    es: 'Otra vez',
    also: 'repeat, try again, repetir, de nuevo',
  },
  choose: {
    en: 'Choose',
    es: 'Elegir',
    also: 'free choice, pick, escoger, elección',
  },
  'my-turn': {
    en: 'My turn',
    es: 'Mi turno',
    also: 'me, take turns, me toca, yo',
  },
  'your-turn': {
    en: 'Your turn',
    es: 'Tu turno',
    also: 'you, take turns, te toca',
  },
  share: {en: 'Share', es: 'Compartir', also: 'sharing, give, dar, prestar'},
  listen: {en: 'Listen', es: 'Escuchar', also: 'hear, ears, oír, oreja'},
  look: {en: 'Look', es: 'Mirar', also: 'watch, see, eyes, ver, ojos'},
  quiet: {
    en: 'Quiet',
    es: 'Silencio',
    also: 'shh, whisper, inside voice, voz baja, callado',
  },
  talk: {
    en: 'Talk',
    es: 'Hablar',
    also: 'say, speak, tell, decir, platicar, conversar',
  },
  'hold-hands': {
    en: 'Hold hands',
    es: 'Ir de la mano',
    also: 'stay close, together, dar la mano, tomarse, juntos',
  },
  hello: {
    en: 'Say hello',
    es: 'Saludar',
    also: 'hi, wave, goodbye, bye, hola, adiós, chao, despedirse',
  },
  'high-five': {
    en: 'High five',
    es: 'Chocar los cinco',
    also: 'hand, chócala, mano',
  },
  'good-job': {
    en: 'Good job',
    es: '¡Muy bien!',
    also: 'well done, great, thumbs up, buen trabajo, bravo',
  },
  clap: {en: 'Clap', es: 'Aplaudir', also: 'applause, aplauso, palmas'},
  timer: {
    en: 'Timer',
    es: 'Temporizador',
    also: 'time, minutes, countdown, clock, tiempo, minutos, reloj',
  },
  surprise: {en: 'Surprise', es: 'Sorpresa', also: 'present, gift, regalo'},
  reward: {
    en: 'Reward',
    es: 'Premio',
    also: 'prize, win, trophy, recompensa, ganar, trofeo',
  },
};
