const en = {
  pictures: {
    sheetTitle: 'Picture for {{name}}',
    camera: 'Camera',
    library: 'Library',
    saved: 'Saved',
    search: 'Search',
    photo: 'Photo',
    recent: 'Recent',
    readyMade: 'Ready-made routines',
    routine: '{{name}} routine',
    visualSupports: 'Visual supports',
    findSymbol: 'Find a symbol',
    noSymbolsTitle: 'No symbol for that',
    noSymbolsMessage:
      'Try a simpler word, or go back and take a photo of the real thing.',
    adding_one: 'Adding the photo…',
    adding_other: 'Adding photos…',
  },
  camera: {
    deniedTitle: 'Pasito can’t use the camera',
    deniedMessage:
      'To take a photo for a step, allow the camera in your phone’s settings. Photos stay on this phone.',
    allowedTitle: 'The camera is ready',
    allowedMessage:
      'A photo of the real thing is often the easiest to recognize.',
    takePhoto: 'Take a photo',
    useLibrary: 'Choose from library',
  },
  savedPhotos: {
    all: 'All',
    favorites: 'Favorites',
    favorite: 'Favorite',
    photoFrom: 'Photo from {{date}}, {{time}}',
    swipeHint: 'Swipe a photo to the left to delete it.',
    noPhotosTitle: 'No photos yet',
    noPhotosMessage:
      'Each photo that you put on the board is kept here, ready for next time.',
    noFavoritesTitle: 'No favorites yet',
    noFavoritesMessage: 'Tap the heart on a photo to find it here.',
    delete: 'Delete photo',
    deleteTitle: 'Delete this photo?',
    deleteMessage:
      'Past entries that used it will show a gray square. Your phone’s library is not changed.',
    inUseTitle: 'This photo is in use',
    onBoard: 'It is on the current board. Change that picture first.',
    onQuickBoard:
      'The Quick Board “{{name}}” uses it. Replace or delete that board first.',
  },
  photoSearch: {
    title: 'Photo Search',
    field: 'Search for a photo',
    provider: 'Photos from Pixabay',
    credit: 'Photo by {{credit}} on Pixabay',
    idleTitle: 'Find a real photo',
    idleMessage: 'Type a word or two, like “toothbrush”, then press enter.',
    noneTitle: 'No photos found',
    noneMessage: 'Try another word, or a simpler one.',
    offline: "You're offline — search needs internet",
    unavailable: 'Search unavailable, try later',
    downloading: 'Downloading the photo…',
  },
};

const es: typeof en = {
  pictures: {
    sheetTitle: 'Imagen para {{name}}',
    camera: 'Cámara',
    library: 'Galería',
    saved: 'Guardadas',
    search: 'Buscar',
    photo: 'Foto',
    recent: 'Recientes',
    readyMade: 'Rutinas listas',
    routine: 'Rutina {{name}}',
    visualSupports: 'Apoyos visuales',
    findSymbol: 'Buscar un pictograma',
    noSymbolsTitle: 'No hay un pictograma así',
    noSymbolsMessage:
      'Prueba con una palabra más sencilla, o regresa y toma una foto del objeto real.',
    adding_one: 'Añadiendo la foto…',
    adding_other: 'Añadiendo fotos…',
  },
  camera: {
    deniedTitle: 'Pasito no puede usar la cámara',
    deniedMessage:
      'Para tomar la foto de un paso, permite la cámara en los ajustes del teléfono. Las fotos se quedan en este teléfono.',
    allowedTitle: 'La cámara está lista',
    allowedMessage:
      'Una foto del objeto real suele ser lo más fácil de reconocer.',
    takePhoto: 'Tomar una foto',
    useLibrary: 'Elegir de la galería',
  },
  savedPhotos: {
    all: 'Todas',
    favorites: 'Favoritas',
    favorite: 'Favorita',
    photoFrom: 'Foto del {{date}}, {{time}}',
    swipeHint: 'Desliza una foto a la izquierda para eliminarla.',
    noPhotosTitle: 'Aún no hay fotos',
    noPhotosMessage:
      'Cada foto que pongas en el tablero se guarda aquí, lista para la próxima vez.',
    noFavoritesTitle: 'Aún no hay favoritas',
    noFavoritesMessage: 'Toca el corazón de una foto para encontrarla aquí.',
    delete: 'Eliminar foto',
    deleteTitle: '¿Eliminar esta foto?',
    deleteMessage:
      'Los registros que la usaban mostrarán un cuadro gris. La galería del teléfono no cambia.',
    inUseTitle: 'Esta foto está en uso',
    onBoard: 'Está en el tablero actual. Primero cambia esa imagen.',
    onQuickBoard:
      'La usa el tablero rápido “{{name}}”. Primero reemplaza o elimina ese tablero.',
  },
  photoSearch: {
    title: 'Buscar fotos',
    field: 'Buscar una foto',
    provider: 'Fotos de Pixabay',
    credit: 'Foto de {{credit}} en Pixabay',
    idleTitle: 'Encuentra una foto real',
    idleMessage:
      'Escribe una o dos palabras, como “cepillo”, y presiona Buscar en el teclado.',
    noneTitle: 'No se encontraron fotos',
    noneMessage: 'Prueba con otra palabra o con una más sencilla.',
    offline: 'No tienes conexión: la búsqueda necesita internet',
    unavailable: 'La búsqueda no está disponible; inténtalo más tarde',
    downloading: 'Descargando la foto…',
  },
};

export const pictureStrings = {en, es};
