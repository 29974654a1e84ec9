export const en = {
  requestsTitle: 'My requests',
  coversTitle: 'My covers',
  segments: { open: 'Open', covered: 'Covered', past: 'Past', cancelled: 'Cancelled' },
  periods: { upcoming: 'Upcoming', past: 'Past' },
  noRequests: {
    open: 'No open requests',
    covered: 'No covered classes coming up',
    past: 'No past requests',
    cancelled: 'No cancelled requests',
  },
  noRequestsHint: 'When you cannot teach a class, post it and follow it here.',
  noCovers: { upcoming: 'No upcoming covers', past: 'No past covers' },
  noCoversHint: 'The classes you cover are listed here, with their pay.',
  post: 'Post a class',
  browse: 'See classes nearby',
  postAgain: 'Post again',
  seen_one: 'Seen by {{count}} instructor',
  seen_other: 'Seen by {{count}} instructors',
  notSeen: 'Not seen yet',
  posted: {
    title: 'Request posted',
    message:
      'It is listed for instructors nearby. The class is not covered yet: you will be told as soon as it is.',
    also: 'Your earlier request went through too: {{line}}.',
  },
};

export const fr: typeof en = {
  requestsTitle: 'Mes demandes',
  coversTitle: 'Mes remplacements',
  segments: { open: 'En cours', covered: 'Pourvues', past: 'Passées', cancelled: 'Annulées' },
  periods: { upcoming: 'À venir', past: 'Passés' },
  noRequests: {
    open: 'Aucune demande en cours',
    covered: 'Aucune demande pourvue à venir',
    past: 'Aucune demande passée',
    cancelled: 'Aucune demande annulée',
  },
  noRequestsHint: 'Un cours que vous ne pouvez pas assurer\u00a0? Publiez-le et suivez-le ici.',
  noCovers: { upcoming: 'Aucun remplacement à venir', past: 'Aucun remplacement passé' },
  noCoversHint: 'Vous retrouverez ici les cours que vous assurez, avec leur tarif.',
  post: 'Publier un cours',
  browse: 'Voir les cours à proximité',
  postAgain: 'Republier',
  seen_one: 'Vue par {{count}} coach',
  seen_other: 'Vue par {{count}} coachs',
  notSeen: 'Pas encore vue',
  posted: {
    title: 'Demande publiée',
    message:
      'Elle est visible par les coachs des environs. Le remplacement n’est pas encore pourvu\u00a0: nous vous prévenons dès qu’il l’est.',
    also: 'Votre demande précédente a bien été publiée, elle aussi\u00a0: {{line}}.',
  },
};
