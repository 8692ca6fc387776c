const en = {
  timer: {
    title: 'Timer',
    sheetTitle: 'Timer for {{name}}',
    minutes: '{{minutes}} min',
    custom: 'Your own time',
    slider: 'Minutes',
    less: 'One minute less',
    more: 'One minute more',
    start: 'Start {{minutes}} min',
    saveForLater: 'Save for later',
    forget: 'Remove saved time',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop timer',
    timeIsUp: 'Time’s up!',
    reminderBody: 'Open Pasito to see what comes next.',
  },
};

const es: typeof en = {
  timer: {
    title: 'Tiempo',
    sheetTitle: 'Tiempo para {{name}}',
    minutes: '{{minutes}} min',
    custom: 'Otro tiempo',
    slider: 'Minutos',
    less: 'Un minuto menos',
    more: 'Un minuto más',
    start: 'Iniciar {{minutes}} min',
    saveForLater: 'Guardar para después',
    forget: 'Quitar el tiempo guardado',
    pause: 'Pausar',
    resume: 'Continuar',
    stop: 'Detener',
    timeIsUp: '¡Ya es hora!',
    reminderBody: 'Abre Pasito para ver qué sigue.',
  },
};

export const timerStrings = {en, es};
