import {
  MAX_LOGS_PER_DAY,
  MAX_PHOTOS_PER_CHILD,
  MAX_QUICK_BOARDS_PER_CHILD,
} from '@/constants/limits';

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
  },
};

export const refusalStrings = {en, es};

export type RefusalReason = keyof typeof en.refusals;
