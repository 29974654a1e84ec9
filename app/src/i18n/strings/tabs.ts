export const en = {
  Browse: 'Browse',
  Post: 'Post',
  MyRequests: 'My requests',
  MyCovers: 'My covers',
  MyCoversShort: 'Covers',
  Settings: 'Settings',
};

export const fr: typeof en = {
  Browse: 'Explorer',
  Post: 'Publier',
  MyRequests: 'Demandes',
  MyCovers: 'Remplacements',
  MyCoversShort: 'Remplac.',
  Settings: 'Réglages',
};
