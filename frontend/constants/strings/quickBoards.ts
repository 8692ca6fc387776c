const en = {
  quickBoards: {
    emptyTitle: 'No Quick Boards yet',
    emptyMessage:
      'Build a routine on the board, then tap the bookmark above it. It will wait here for next time.',
    load: 'Load {{name}}',
    steps: '{{number}} steps',
    options: 'Options for {{name}}',
    nameTaken: 'Another Quick Board has this name.',
    copy: 'Copy to another child',
    copying: 'Copying the routine',
    copied: '“{{name}}” copied to {{child}}',
    onlyChildTitle: 'No other child yet',
    onlyChildMessage: 'Add one in Profiles, and you can copy routines to them.',
    toProfiles: 'Open Profiles',
    send: 'Send as a file',
    sendNote:
      'A sent file holds this routine and its photos, uncropped. It has no profile name, history or PIN.',
    sending: 'Preparing the file',
    import: 'Import a routine',
    importing: 'Importing the routine',
    imported: '“{{name}}” added',
  },
};

const es: typeof en = {
  quickBoards: {
    emptyTitle: 'Aún no hay tableros rápidos',
    emptyMessage:
      'Arma una rutina en el tablero y toca el marcador de arriba. Quedará aquí para la próxima vez.',
    load: 'Cargar {{name}}',
    steps: '{{number}} pasos',
    options: 'Opciones de {{name}}',
    nameTaken: 'Otro tablero rápido ya tiene este nombre.',
    copy: 'Copiar a otro perfil',
    copying: 'Copiando la rutina',
    copied: '“{{name}}” se copió al perfil de {{child}}',
    onlyChildTitle: 'Aún no hay otro perfil',
    onlyChildMessage: 'Añade uno en Perfiles y podrás copiarle rutinas.',
    toProfiles: 'Abrir Perfiles',
    send: 'Enviar como archivo',
    sendNote:
      'El archivo que envías lleva esta rutina y sus fotos sin recortar. No incluye el nombre del perfil, el historial ni el PIN.',
    sending: 'Preparando el archivo',
    import: 'Importar una rutina',
    importing: 'Importando la rutina',
    imported: 'Se añadió “{{name}}”',
  },
};

export const quickBoardStrings = {en, es};
