const en = {
  settings: {
    app: 'App',
    language: 'Language',
    languages: {system: 'System', en: 'English', es: 'Español'},
    theme: 'Theme',
    themes: {system: 'System', light: 'Light', dark: 'Dark'},
    replayTutorial: 'Replay tutorial',
    yourData: 'Your data',
    backup: 'Back up and restore',
    staysOnPhone:
      'Boards, photos and history stay on this phone. There are no accounts.',
  },
  comfort: {
    forChild: 'For {{name}}',
    speakLabels: {
      label: 'Say labels aloud',
      on: 'Each step is spoken when its turn comes or you open it.',
      off: 'Steps are shown without a voice.',
    },
    nowAndNext: {
      label: 'Now and next',
      on: 'A locked board shows two steps at a time.',
      off: 'A locked board shows every step.',
    },
    timersInTurn: {
      label: 'Run timers in turn',
      on: 'On a locked board, a step with a saved time starts by itself.',
      off: 'Timers wait for you to start them.',
    },
    celebration: 'Celebration',
    whenTimerEnds: 'When a timer ends',
    celebrations: {
      confetti: {
        label: 'Confetti',
        hint: 'A star, with colors falling around it.',
      },
      gentle: {label: 'Gentle', hint: 'A still picture. Nothing moves.'},
      none: {label: 'None', hint: 'The next step simply lights up.'},
    },
    sound: 'Sound',
    chime: {
      label: 'Chime',
      on: 'A soft chime plays, even with the phone on silent.',
      off: 'Timers end without a sound.',
    },
    preview: 'Preview',
    reduceMotion:
      'If your phone is set to reduce motion, confetti shows as the still picture.',
  },
};

const es: typeof en = {
  settings: {
    app: 'App',
    language: 'Idioma',
    languages: {system: 'Sistema', en: 'English', es: 'Español'},
    theme: 'Tema',
    themes: {system: 'Sistema', light: 'Claro', dark: 'Oscuro'},
    replayTutorial: 'Repetir el tutorial',
    yourData: 'Tus datos',
    backup: 'Copia de seguridad',
    staysOnPhone:
      'Los tableros, las fotos y el historial se quedan en este teléfono. No hay cuentas.',
  },
  comfort: {
    forChild: 'Para {{name}}',
    speakLabels: {
      label: 'Leer en voz alta',
      on: 'Cada paso se lee cuando llega su turno o lo abres.',
      off: 'Los pasos se muestran sin voz.',
    },
    nowAndNext: {
      label: 'Ahora y después',
      on: 'El tablero bloqueado muestra dos pasos a la vez.',
      off: 'El tablero bloqueado muestra todos los pasos.',
    },
    timersInTurn: {
      label: 'Tiempos automáticos',
      on: 'Con el tablero bloqueado, el tiempo guardado de cada paso empieza solo.',
      off: 'Tú inicias cada temporizador.',
    },
    celebration: 'Celebración',
    whenTimerEnds: 'Al terminar el tiempo',
    celebrations: {
      confetti: {
        label: 'Confeti',
        hint: 'Una estrella y una lluvia de colores.',
      },
      gentle: {label: 'Suave', hint: 'Una imagen fija. Nada se mueve.'},
      none: {label: 'Ninguna', hint: 'Solo se ilumina el siguiente paso.'},
    },
    sound: 'Sonido',
    chime: {
      label: 'Campanita',
      on: 'Suena una campanita suave, incluso en modo silencio.',
      off: 'El tiempo termina sin sonido.',
    },
    preview: 'Probar',
    reduceMotion:
      'Si el teléfono está ajustado para reducir el movimiento, en vez de confeti se ve la imagen fija.',
  },
};

export const settingsStrings = {en, es};
