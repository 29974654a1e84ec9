export const en = {
  title: 'Notifications',
  empty: 'No notifications yet',
  emptyHint: 'New classes nearby and news of your own will appear here.',
  readAll: 'Mark all as read',
  unread: 'Unread',
  status: {
    open: 'Open again',
    myCover: 'Your cover',
    covered: 'Covered',
    cancelled: 'Cancelled',
    expired: 'Past',
    noneLeft: 'None left',
  },
  ago: { now: 'Just now', minutes: '{{minutes}} min ago', hours: '{{hours}} h ago' },
  received: 'Received {{day}} at {{time}}',
  denied: 'Notifications are turned off on this phone. Turn them on to hear of new classes at once.',
  enable: 'Turn on notifications',
};

export const fr: typeof en = {
  title: 'Notifications',
  empty: 'Aucune notification',
  emptyHint: 'Les nouveaux remplacements près de chez vous et le suivi de vos cours s’afficheront ici.',
  readAll: 'Tout marquer comme lu',
  unread: 'Non lue',
  status: {
    open: 'Rouvert',
    myCover: 'Vous remplacez',
    covered: 'Pourvu',
    cancelled: 'Annulé',
    expired: 'Passé',
    noneLeft: 'Plus aucun',
  },
  ago: { now: 'À l’instant', minutes: 'Il y a {{minutes}}\u00a0min', hours: 'Il y a {{hours}}\u00a0h' },
  received: 'Reçue le {{day}} à {{time}}',
  denied:
    'Les notifications sont désactivées sur ce téléphone. Activez-les pour voir les remplacements dès leur publication.',
  enable: 'Activer les notifications',
};
