import {HISTORY_DAYS} from '@/constants/limits';

const en = {
  backup: {
    holds:
      'One file with the board, Quick Boards, schedules, history, comfort settings and photos.',
    make: 'Make a backup',
    making: 'Making the backup',
    lostTitle: 'Not every photo is in the backup',
    lost_one:
      '1 photo is no longer on this phone, so it was left out. Everything else is in the file.',
    lost_other:
      '{{count}} photos are no longer on this phone, so they were left out. Everything else is in the file.',
    restore: 'Restore',
    choose: 'Choose a backup file',
    chooseHint: 'You’ll see what it holds before anything changes.',
    keepPrivate:
      'A backup holds one child, without their PIN or your Premium plan. Anyone who has the file can open it, so keep it somewhere private.',
    opening: 'Opening the file',
    fileTitle: 'Backup of {{name}}',
    alsoHolds: 'With the board and comfort settings',
    photos: 'Photos',
    entries: 'History entries',
    lacksPhotos_one: '1 photo was already lost when this backup was made.',
    lacksPhotos_other:
      '{{count}} photos were already lost when this backup was made.',
    tooOld_one: `1 more entry is over ${HISTORY_DAYS} days old and won’t be restored.`,
    tooOld_other: `{{count}} more entries are over ${HISTORY_DAYS} days old and won’t be restored.`,
    add: 'Add as a new child',
    addHint: 'Everyone on this phone stays as they are.',
    replace: 'Replace {{name}}',
    replaceHint: 'The backup takes the place of all that this profile has now.',
    replaceTitle: 'Replace {{current}} with the backup of {{restored}}?',
    replaceMessage:
      'The board, photos, Quick Boards, schedules and history that {{current}} has now will be erased from this phone. Any PIN stays. This can’t be undone.',
    restoring: 'Restoring the backup',
    restored: 'Backup of {{name}} restored',
  },
};

const es: typeof en = {
  backup: {
    holds:
      'Un solo archivo con el tablero, los tableros rápidos, los horarios, el historial, las preferencias y las fotos.',
    make: 'Crear una copia',
    making: 'Creando la copia',
    lostTitle: 'Faltan fotos en la copia',
    lost_one:
      '1 foto ya no está en este teléfono y quedó fuera. Todo lo demás está en el archivo.',
    lost_other:
      '{{count}} fotos ya no están en este teléfono y quedaron fuera. Todo lo demás está en el archivo.',
    restore: 'Restaurar',
    choose: 'Elegir una copia',
    chooseHint: 'Verás qué contiene antes de que cambie algo.',
    keepPrivate:
      'Cada copia guarda un solo perfil, sin su PIN ni tu plan Premium. Cualquiera que tenga el archivo puede abrirlo, así que guárdalo en un lugar privado.',
    opening: 'Abriendo el archivo',
    fileTitle: 'Copia de {{name}}',
    alsoHolds: 'Con el tablero y las preferencias',
    photos: 'Fotos',
    entries: 'Registros',
    lacksPhotos_one: 'Ya faltaba 1 foto cuando se creó esta copia.',
    lacksPhotos_other: 'Ya faltaban {{count}} fotos cuando se creó esta copia.',
    tooOld_one: `Otro registro tiene más de ${HISTORY_DAYS} días y no se restaurará.`,
    tooOld_other: `Otros {{count}} registros tienen más de ${HISTORY_DAYS} días y no se restaurarán.`,
    add: 'Añadir como perfil nuevo',
    addHint: 'Los demás perfiles no cambian.',
    replace: 'Reemplazar el perfil de {{name}}',
    replaceHint: 'La copia sustituye todo lo que tiene ahora.',
    replaceTitle:
      '¿Reemplazar el perfil de {{current}} con la copia de {{restored}}?',
    replaceMessage:
      'El tablero, las fotos, los tableros rápidos, los horarios y el historial que {{current}} tiene ahora se borrarán de este teléfono. Si hay un PIN, se conserva. No se puede deshacer.',
    restoring: 'Restaurando la copia',
    restored: 'Se restauró la copia de {{name}}',
  },
};

export const backupStrings = {en, es};
