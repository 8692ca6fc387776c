import {HISTORY_DAYS} from '@/constants/limits';

const en = {
  history: {
    emptyTitle: 'Nothing logged yet',
    emptyMessage:
      'After a routine, tap Log on the board. Hold it if more time was needed.',
    failedTitle: 'The entries couldn’t be read',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    dayCounts:
      '{{day}}, completed: {{completed}}, needed more time: {{moreTime}}',
    emptyDay: 'Nothing was logged on this day.',
    untitled: 'Routine without labels',
    reloadHint: 'Puts this routine back on the board',
    edit: 'Edit entry: {{title}}, {{time}}',
    leaving_one: `History keeps ${HISTORY_DAYS} days. The oldest entries leave tomorrow.`,
    leaving_other: `History keeps ${HISTORY_DAYS} days. The oldest entries leave in {{count}} days.`,
    export: 'Export',
    exportCsv: 'Export CSV',
    report: 'Progress report',
  },
  entry: {
    title: 'Entry details',
    outcome: 'Outcome',
    outcomes: {completed: 'Completed', needsMoreTime: 'Needed more time'},
    help: 'Help given',
    helpNotRecorded: 'Not recorded',
    helpHint: 'If there were several kinds, choose the most help given.',
    helpLevels: {
      independent: {label: 'Independent', hint: 'No help from an adult'},
      verbal: {label: 'Verbal', hint: 'A spoken reminder'},
      gesture: {label: 'Gesture', hint: 'Pointing or a signal'},
      modeled: {label: 'Modeled', hint: 'An adult showed how'},
      physical: {label: 'Physical', hint: 'A guiding hand'},
    },
    note: 'Note',
    noteExample: 'What helped? It goes in the progress report.',
    saved: 'Entry saved',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?',
    deleteMessage: 'It will no longer be in History or in reports.',
    deleted: 'Entry deleted',
  },
};

const es: typeof en = {
  history: {
    emptyTitle: 'Aún no hay registros',
    emptyMessage:
      'Al terminar una rutina, toca Registrar en el tablero. Mantenlo presionado si hizo falta más tiempo.',
    failedTitle: 'No se pudieron leer los registros',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    dayCounts:
      '{{day}}, completadas: {{completed}}, con más tiempo: {{moreTime}}',
    emptyDay: 'No hay registros de este día.',
    untitled: 'Rutina sin textos',
    reloadHint: 'Vuelve a poner esta rutina en el tablero',
    edit: 'Editar registro: {{title}}, {{time}}',
    leaving_one: `Se guardan ${HISTORY_DAYS} días. Los registros más antiguos se borran mañana.`,
    leaving_other: `Se guardan ${HISTORY_DAYS} días. Los registros más antiguos se borran en {{count}} días.`,
    export: 'Exportar',
    exportCsv: 'Exportar CSV',
    report: 'Ver informe',
  },
  entry: {
    title: 'Registro',
    outcome: 'Resultado',
    outcomes: {completed: 'Completada', needsMoreTime: 'Necesitó más tiempo'},
    help: 'Apoyo brindado',
    helpNotRecorded: 'Sin anotar',
    helpHint: 'Si hubo varios tipos de apoyo, elige el mayor.',
    helpLevels: {
      independent: {label: 'Independiente', hint: 'Sin ayuda de nadie'},
      verbal: {label: 'Verbal', hint: 'Un recordatorio hablado'},
      gesture: {label: 'Gestual', hint: 'Señalar o hacer una seña'},
      modeled: {label: 'Modelado', hint: 'Se le mostró cómo'},
      physical: {label: 'Físico', hint: 'Guía con la mano'},
    },
    note: 'Nota',
    noteExample: '¿Qué ayudó? Aparecerá en el informe de progreso.',
    saved: 'Registro guardado',
    delete: 'Eliminar registro',
    deleteTitle: '¿Eliminar este registro?',
    deleteMessage: 'Ya no aparecerá en el historial ni en los informes.',
    deleted: 'Registro eliminado',
  },
};

export const historyStrings = {en, es};
