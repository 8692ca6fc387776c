import {
  MAX_LOGS_PER_DAY,
  MAX_PHOTOS_PER_CHILD,
  MAX_QUICK_BOARDS_PER_CHILD,
} from '@/constants/limits';
import {MAX_ENTRY_MB} from '@/constants/transfer';

const en = {
  refusals: {
    newerData:
      'Your data was saved by a newer Pasito. Update the app to open it.',
    noCamera:
      'The camera couldn’t be opened. You can choose a photo from the library instead.',
    unreadableImage: 'That picture couldn’t be read. Try another one.',
    downloadFailed:
      'The photo couldn’t be downloaded. Check your connection and search again.',
    tooManyPhotos: `A child can have up to ${MAX_PHOTOS_PER_CHILD} photos. Delete some in Saved Photos first.`,
    tooManyQuickBoards: `A child can have up to ${MAX_QUICK_BOARDS_PER_CHILD} Quick Boards. Delete one first.`,
    tooManyLogs: `A day holds up to ${MAX_LOGS_PER_DAY} entries for each child, and today is full.`,
    lostPhoto:
      'A photo in this routine is no longer on this phone. Load the routine, change that picture and save it again.',
    foreignFile:
      'This file isn’t a Pasito backup or routine. Choose a .zip file that Pasito made.',
    cutOffFile:
      'This file is cut off, as after an unfinished download. Download or copy it again.',
    damagedFile: 'This file is damaged. Try another copy of it.',
    damagedPhoto:
      'A photo in this file is damaged or was changed. Try another copy of the file.',
    incompleteFile:
      'A photo or a day of history is missing from this file. Choose the file as Pasito made it.',
    newerFile:
      'This file was made by a newer Pasito. Update the app to open it.',
    unsafeFile:
      'This file holds an item whose name points outside its folder, so it isn’t safe to open.',
    sealedFile:
      'This file was zipped with a password or a compression that Pasito can’t open. Choose the file as Pasito made it.',
    nestedFile:
      'This zip file holds another zip file. Unzip it, and choose the one inside.',
    bundledFiles:
      'This file holds several backups or routines. Zip each folder on its own.',
    routineFile:
      'This file is a routine, not a backup. Import it from Quick Boards.',
    backupFile:
      'This file is a backup, not a routine. Open it from Settings, under Back up and restore.',
    tooManyPhotosInFile: `This file holds more than ${MAX_PHOTOS_PER_CHILD} photos, the most that a child can have.`,
    entryTooLarge: `This file holds an item over ${MAX_ENTRY_MB} MB, the largest that Pasito opens.`,
    tooMuchInFile: 'This file holds more than Pasito can keep for one child.',
  },
};

const es: typeof en = {
  refusals: {
    newerData:
      'Tus datos se guardaron con una versión más nueva de Pasito. Actualiza la app para abrirlos.',
    noCamera:
      'No se pudo abrir la cámara. Puedes elegir una foto de la galería.',
    unreadableImage: 'No se pudo leer esa imagen. Prueba con otra.',
    downloadFailed:
      'No se pudo descargar la foto. Revisa tu conexión y busca de nuevo.',
    tooManyPhotos: `Cada perfil admite hasta ${MAX_PHOTOS_PER_CHILD} fotos. Elimina algunas en Fotos guardadas.`,
    tooManyQuickBoards: `Cada perfil admite hasta ${MAX_QUICK_BOARDS_PER_CHILD} tableros rápidos. Elimina uno primero.`,
    tooManyLogs: `Cada perfil admite hasta ${MAX_LOGS_PER_DAY} registros por día, y hoy ya no caben más.`,
    lostPhoto:
      'Una foto de esta rutina ya no está en el teléfono. Carga la rutina, cambia esa imagen y vuelve a guardarla.',
    foreignFile:
      'Este archivo no es una copia ni una rutina de Pasito. Elige un archivo .zip creado por Pasito.',
    cutOffFile:
      'Este archivo está cortado, como cuando una descarga no termina. Vuelve a descargarlo o copiarlo.',
    damagedFile: 'Este archivo está dañado. Prueba con otra copia.',
    damagedPhoto:
      'Una foto de este archivo está dañada o fue modificada. Prueba con otra copia del archivo.',
    incompleteFile:
      'A este archivo le falta una foto o un día del historial. Elige el archivo tal como lo creó Pasito.',
    newerFile:
      'Este archivo se creó con una versión más nueva de Pasito. Actualiza la app para abrirlo.',
    unsafeFile:
      'Este archivo tiene un elemento cuyo nombre apunta fuera de su carpeta, así que no es seguro abrirlo.',
    sealedFile:
      'Este archivo se comprimió con contraseña o con un método que Pasito no abre. Elige el archivo tal como lo creó Pasito.',
    nestedFile:
      'Este archivo zip contiene otro zip. Descomprímelo y elige el que está dentro.',
    bundledFiles:
      'Este archivo contiene varias copias o rutinas. Comprime cada carpeta por separado.',
    routineFile:
      'Este archivo es una rutina, no una copia de seguridad. Impórtalo desde Tableros rápidos.',
    backupFile:
      'Este archivo es una copia de seguridad, no una rutina. Ábrelo en Ajustes, en Copia de seguridad.',
    tooManyPhotosInFile: `Este archivo tiene más de ${MAX_PHOTOS_PER_CHILD} fotos, el máximo para un perfil.`,
    entryTooLarge: `Este archivo tiene un elemento de más de ${MAX_ENTRY_MB} MB, el máximo que abre Pasito.`,
    tooMuchInFile:
      'Este archivo tiene más datos de los que caben en un perfil.',
  },
};

export const refusalStrings = {en, es};

export type RefusalReason = keyof typeof en.refusals;
