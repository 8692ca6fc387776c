const en = {
  tutorial: {
    skip: 'Skip',
    next: 'Next',
    start: 'Get started',
    addStepTitle: 'First this, then that',
    addStepText:
      'Welcome to Pasito! A board shows what happens now and next. For a longer routine, add up to five steps in between.',
    pictureTitle: 'Choose a picture',
    pictureText:
      'Tap a panel to take a photo, or pick one from your library or our symbols. Tap below it to add a label.',
    zoomTitle: 'Show what matters',
    zoomText:
      'Pinch a photo to zoom in, and drag it to put the right part in view.',
    swapTitle: 'Change the order',
    swapText:
      'Hold this handle, then drop the panel on another one to swap them.',
    logTitle: 'Note how it went',
    logText:
      'Tap Log when the routine is completed. Hold it if more time was needed. Both help the care team.',
    layoutTitle: 'Pick a layout',
    layoutText:
      'Switch between one column and side by side, whichever your child follows best.',
  },
};

const es: typeof en = {
  tutorial: {
    skip: 'Omitir',
    next: 'Siguiente',
    start: 'Empezar',
    addStepTitle: 'Primero y después',
    addStepText:
      '¡Te damos la bienvenida a Pasito! El tablero muestra qué toca ahora y qué sigue. Si la rutina es más larga, añade hasta cinco pasos intermedios.',
    pictureTitle: 'Elige una imagen',
    pictureText:
      'Toca una tarjeta para tomar una foto, o elige una de tu galería o de nuestros pictogramas. Toca debajo para añadir un texto.',
    zoomTitle: 'Muestra lo importante',
    zoomText:
      'Amplía la foto con dos dedos y arrástrala hasta que se vea la parte que quieres.',
    swapTitle: 'Cambia el orden',
    swapText:
      'Mantén presionadas estas rayitas y suelta la tarjeta sobre otra para intercambiarlas.',
    logTitle: 'Anota cómo les fue',
    logText:
      'Toca Registrar cuando se complete la rutina. Mantenlo presionado si hizo falta más tiempo. Ambos datos ayudan al equipo de apoyo.',
    layoutTitle: 'Elige la vista',
    layoutText:
      'Cambia entre una columna y lado a lado, según lo que le resulte más claro.',
  },
};

export const tutorialStrings = {en, es};
