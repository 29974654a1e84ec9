export const en = {
  title: 'Notifications',
  empty: 'No notifications yet',
  emptyHint: 'New classes nearby and news of your own will appear here.',
  readAll: 'Mark all as read',
  unread: 'Unread',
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
  received: 'Reçue le {{day}} à {{time}}',
  denied:
    'Les notifications sont désactivées sur ce téléphone. Activez-les pour voir les remplacements dès leur publication.',
  enable: 'Activer les notifications',
};
