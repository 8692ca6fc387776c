const en = {
  schedules: {
    add: 'Add schedule',
    newTitle: 'New schedule',
    editTitle: 'Edit schedule',
    forChild: 'For {{name}}',
    time: 'Time',
    days: 'Days',
    daysRequired: 'Choose at least one day.',
    quickBoard: 'Quick Board',
    everyDay: 'Every day',
    when: '{{days}} · {{time}}',
    summary: '{{board}}, {{when}}, for {{name}}',
    delete: 'Delete schedule',
    deleteTitle: 'Delete this schedule?',
    deleteMessage: 'Its Quick Board stays saved.',
    emptyTitle: 'No schedules yet',
    emptyMessage:
      'Choose the days and a time, and a Quick Board will load by itself for {{name}}.',
    noBoardsTitle: 'Save a Quick Board first',
    noBoardsMessage:
      'A schedule loads a Quick Board, and {{name}} has none yet. Build a routine on the board, then tap the bookmark to save it.',
    howItWorks:
      'A board loads at its time, or when you open Pasito in the next {{hours}} hours. Reminders may come late when your phone is saving battery.',
    unreadableTitle: 'Schedules couldn’t be read',
    unreadableMessage:
      'Nothing was erased, but scheduled boards may not load. Pasito tries again each time you open it.',
    deleteBoardTitle: 'Delete “{{name}}”?',
    deleteBoardMessage: 'Its photos and its history stay.',
    deleteBoardSchedules_one: 'This schedule goes with it:',
    deleteBoardSchedules_other: 'These {{count}} schedules go with it:',
  },
  reminders: {
    title: 'Time for a routine',
    body: 'Open Pasito to see the board.',
    denied:
      'Notifications are off, so you won’t get reminders. Boards still load when you open Pasito.',
    allow: 'Turn on',
    overLimit:
      'Your phone holds only the next {{limit}} reminders. Pasito adds the later ones each time you open it.',
    failedTitle: 'Reminders couldn’t be set',
    failedMessage:
      'Some reminders may not arrive. Pasito tries to set them again each time you open it.',
  },
};

const es: typeof en = {
  schedules: {
    add: 'Añadir horario',
    newTitle: 'Nuevo horario',
    editTitle: 'Editar horario',
    forChild: 'Para {{name}}',
    time: 'Hora',
    days: 'Días',
    daysRequired: 'Elige al menos un día.',
    quickBoard: 'Tablero rápido',
    everyDay: 'Todos los días',
    when: '{{days}} · {{time}}',
    summary: '{{board}}, {{when}}, para {{name}}',
    delete: 'Eliminar horario',
    deleteTitle: '¿Eliminar este horario?',
    deleteMessage: 'Su tablero rápido sigue guardado.',
    emptyTitle: 'Aún no hay horarios',
    emptyMessage:
      'Elige los días y la hora, y un tablero rápido se cargará automáticamente para {{name}}.',
    noBoardsTitle: 'Primero guarda un tablero rápido',
    noBoardsMessage:
      'Un horario carga un tablero rápido, y {{name}} aún no tiene ninguno. Arma una rutina en el tablero y toca el marcador para guardarla.',
    howItWorks:
      'El tablero se carga a su hora, o cuando abres Pasito en las {{hours}} horas siguientes. Los recordatorios pueden llegar tarde si el teléfono está ahorrando batería.',
    unreadableTitle: 'No se pudieron leer los horarios',
    unreadableMessage:
      'No se borró nada, pero puede que los tableros no se carguen a su hora. Pasito vuelve a intentarlo cada vez que lo abres.',
    deleteBoardTitle: '¿Eliminar “{{name}}”?',
    deleteBoardMessage: 'Sus fotos y su historial se conservan.',
    deleteBoardSchedules_one: 'También se eliminará este horario:',
    deleteBoardSchedules_other:
      'También se eliminarán estos {{count}} horarios:',
  },
  reminders: {
    title: 'Es hora de una rutina',
    body: 'Abre Pasito para ver el tablero.',
    denied:
      'Las notificaciones están desactivadas y no recibirás recordatorios. Los tableros se cargan igual al abrir Pasito.',
    allow: 'Activar',
    overLimit:
      'El teléfono solo guarda los próximos {{limit}} recordatorios. Pasito añade los siguientes cada vez que lo abres.',
    failedTitle: 'No se pudieron programar los recordatorios',
    failedMessage:
      'Puede que algunos recordatorios no lleguen. Pasito intenta programarlos de nuevo cada vez que lo abres.',
  },
};

export const scheduleStrings = {en, es};
