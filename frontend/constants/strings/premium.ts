const en = {
  premium: {
    name: 'Premium',
    title: 'Pasito Premium',
    pitch: 'The board is always free. Premium adds:',
    thanks: 'Thank you! All of this is yours:',
    benefits: {
      lock: 'Lock mode, check-offs and a visual timer',
      routines: 'Quick Boards that load on a schedule',
      profiles: 'A profile and a PIN for each child',
      history: '90 days of history, with CSV export',
      photos: 'Photo Search, saved photos and favorites',
      noAds: 'No ads, and your choice of light or dark',
    },
    plans: {
      monthly: 'Monthly',
      yearly: 'Yearly',
      lifetime: 'Lifetime',
      unknown: 'Active',
    },
    prices: {
      month: '{{price}} a month',
      year: '{{price}} a year',
      once: '{{price}} once',
    },
    renewal: {
      month:
        'Renews automatically at {{price}} a month. Cancel in your store account at least 24 hours before it renews.',
      year: 'Renews automatically at {{price}} a year. Cancel in your store account at least 24 hours before it renews.',
      once: 'A one-time purchase of {{price}}. Nothing renews.',
    },
    seePlans: 'See plans',
    subscribe: 'Subscribe',
    buy: 'Buy once',
    restore: 'Restore purchases',
    manage: 'Manage subscription',
    yourPlan: 'Your plan: {{plan}}',
    notForSale: 'Premium is not for sale in this version of Pasito.',
    plansFailed: 'The plans couldn’t be loaded. Check your connection.',
    purchaseFailed: 'The purchase didn’t go through. Please try again.',
    unconfirmed:
      'Your purchase isn’t confirmed yet. In a moment, tap Restore purchases.',
    restoreFailed:
      'The store couldn’t be reached. Check your connection and try again.',
    nothingToRestore: 'This store account has no Premium purchase to restore.',
    lapsedTitle: 'Premium has ended',
    lapsedMessage:
      'Nothing was deleted. Your profiles, Quick Boards, schedules and history come back with Premium.',
  },
};

const es: typeof en = {
  premium: {
    name: 'Premium',
    title: 'Pasito Premium',
    pitch: 'El tablero siempre es gratis. Premium añade:',
    thanks: '¡Gracias! Ya tienes todo esto:',
    benefits: {
      lock: 'Bloqueo, pasos marcados y temporizador visual',
      routines: 'Tableros rápidos que se cargan a su hora',
      profiles: 'Un perfil y un PIN para cada niño o niña',
      history: '90 días de historial, exportable a CSV',
      photos: 'Búsqueda de fotos, guardadas y favoritas',
      noAds: 'Sin anuncios, y tema claro u oscuro',
    },
    plans: {
      monthly: 'Mensual',
      yearly: 'Anual',
      lifetime: 'De por vida',
      unknown: 'Activo',
    },
    prices: {
      month: '{{price}} al mes',
      year: '{{price}} al año',
      once: '{{price}} una vez',
    },
    renewal: {
      month:
        'Se renueva automáticamente por {{price}} al mes. Cancela en tu cuenta de la tienda al menos 24 horas antes.',
      year: 'Se renueva automáticamente por {{price}} al año. Cancela en tu cuenta de la tienda al menos 24 horas antes.',
      once: 'Una sola compra de {{price}}. No se renueva.',
    },
    seePlans: 'Ver planes',
    subscribe: 'Suscribirme',
    buy: 'Comprar',
    restore: 'Restaurar compras',
    manage: 'Administrar suscripción',
    yourPlan: 'Tu plan: {{plan}}',
    notForSale: 'Premium no está a la venta en esta versión de Pasito.',
    plansFailed: 'No se pudieron cargar los planes. Revisa tu conexión.',
    purchaseFailed: 'No se completó la compra. Vuelve a intentarlo.',
    unconfirmed:
      'Tu compra aún no está confirmada. En un momento, toca Restaurar compras.',
    restoreFailed:
      'No hubo respuesta de la tienda. Revisa tu conexión y vuelve a intentarlo.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene compras de Premium.',
    lapsedTitle: 'Premium terminó',
    lapsedMessage:
      'No se borró nada. Tus perfiles, tableros rápidos, horarios e historial regresan con Premium.',
  },
};

export const premiumStrings = {en, es};
