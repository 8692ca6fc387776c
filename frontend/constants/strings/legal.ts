const en = {
  legal: {
    termsLink: 'Terms',
    termsTitle: 'Terms of use',
    terms: [
      {
        heading: 'What Pasito is',
        text: 'Pasito is a tool for parents, teachers, therapists and caregivers. It shows routines and keeps a record of them. It gives no medical or educational advice.',
      },
      {
        heading: 'Premium',
        text: 'The board works without paying. Premium is bought through your phone’s app store, which handles payments and refunds. A monthly or yearly plan renews until you cancel it in your store account, at least 24 hours before it renews. Lifetime is a one-time purchase.',
      },
      {
        heading: 'When Premium ends',
        text: 'Premium features lock and the oldest profile opens. Nothing is deleted. On every plan, entries leave the history after 90 days.',
      },
      {
        heading: 'Your content',
        text: 'Your photos and records are yours. We hold no copy and cannot recover them, so make a backup from time to time. Use only pictures that you have the right to use.',
      },
      {
        heading: 'Reminders',
        text: 'A phone can delay or silence notifications. Do not rely on Pasito for medication or safety. It is provided as is, as far as the law allows.',
      },
    ],
    privacyLink: 'Privacy',
    privacyTitle: 'Privacy and credits',
    privacy: [
      {
        heading: 'Your data stays here',
        text: 'Boards, photos, profiles and history are kept on this phone. There are no accounts and no analytics. A file leaves the phone only when you share it. Photos are saved without their location.',
      },
      {
        heading: 'Backups and new phones',
        text: 'An iPhone’s own backup may hold Pasito’s photos, but not its boards or history. Android’s cloud backup is off, though a phone-to-phone transfer may copy data. To move to a new phone, make a backup file for each child in Settings and restore it there.',
      },
      {
        heading: 'Photo Search',
        text: 'Your search words go through our server to Pixabay, the photo provider. Our server keeps results for up to a day, with no record of who searched. Pictures load from Pixabay, which sees your phone’s internet address.',
      },
      {
        heading: 'Credits',
        text: 'Symbols are from OpenMoji (openmoji.org), the open-source emoji and icon project, with changes and additions for Pasito, under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Icons are Ionicons, under the MIT License. Stock photos are from Pixabay, under its Content License.',
      },
    ],
  },
};

const es: typeof en = {
  legal: {
    termsLink: 'Términos',
    termsTitle: 'Términos de uso',
    terms: [
      {
        heading: 'Qué es Pasito',
        text: 'Pasito es una herramienta para familias, docentes, terapeutas y cuidadores. Muestra rutinas y lleva su registro. No ofrece asesoría médica ni educativa.',
      },
      {
        heading: 'Premium',
        text: 'El tablero funciona sin pagar. Premium se compra en la tienda de apps del teléfono, que se encarga de los pagos y reembolsos. Los planes mensual y anual se renuevan hasta que los canceles en tu cuenta de la tienda, al menos 24 horas antes de la renovación. El plan de por vida es una sola compra.',
      },
      {
        heading: 'Cuando termina Premium',
        text: 'Las funciones Premium se bloquean y se abre el perfil más antiguo. No se borra nada. En todos los planes, los registros salen del historial a los 90 días.',
      },
      {
        heading: 'Tu contenido',
        text: 'Tus fotos y registros son tuyos. No tenemos una copia ni podemos recuperarlos, así que haz una copia de seguridad de vez en cuando. Usa solo imágenes que tengas derecho a usar.',
      },
      {
        heading: 'Recordatorios',
        text: 'El teléfono puede retrasar o silenciar las notificaciones. No dependas de Pasito para medicamentos ni para la seguridad. Se ofrece tal cual, en la medida en que lo permita la ley.',
      },
    ],
    privacyLink: 'Privacidad',
    privacyTitle: 'Privacidad y créditos',
    privacy: [
      {
        heading: 'Tus datos se quedan aquí',
        text: 'Los tableros, las fotos, los perfiles y el historial se guardan en este teléfono. No hay cuentas ni estadísticas de uso. Un archivo solo sale del teléfono cuando tú lo compartes. Las fotos se guardan sin su ubicación.',
      },
      {
        heading: 'Copias y teléfonos nuevos',
        text: 'El respaldo propio de un iPhone puede incluir las fotos de Pasito, pero no sus tableros ni su historial. En Android, el respaldo en la nube está desactivado, aunque una transferencia entre teléfonos puede copiar datos. Para cambiar de teléfono, crea en Ajustes una copia de cada perfil y restáurala en el nuevo.',
      },
      {
        heading: 'Búsqueda de fotos',
        text: 'Las palabras que buscas pasan por nuestro servidor y llegan a Pixabay, el proveedor de fotos. El servidor guarda los resultados hasta un día, sin registrar quién buscó. Las imágenes se cargan desde Pixabay, que ve la dirección de internet del teléfono.',
      },
      {
        heading: 'Créditos',
        text: 'Los pictogramas son de OpenMoji (openmoji.org), el proyecto abierto de emojis e íconos, con cambios y dibujos añadidos para Pasito, bajo la licencia CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Los íconos son Ionicons, con licencia MIT. Las fotos de la búsqueda son de Pixabay, bajo su Licencia de contenido.',
      },
    ],
  },
};

export const legalStrings = {en, es};
