export const en = {
  title: 'Staff',
  reports: {
    title: 'Reports',
    empty: 'No open report',
    emptyHint: 'Reports appear here as soon as they are sent.',
    kinds: {
      request: 'Class',
      requester: 'Requester',
      substitute: 'Substitute',
      name_change: 'Change of name',
    },
    about: 'About',
    from: 'Reported by',
    close: 'Close report',
  },
  members: {
    title: 'Members',
    search: 'Search by name or e-mail',
    empty: 'No member found',
    emptyHint: 'Try part of a name or of an e-mail address.',
    statuses: {
      none: 'Not verified',
      pending: 'Pending',
      verified: 'Verified',
      expired: 'Expired',
      rejected: 'Rejected',
      suspended: 'Suspended',
    },
  },
  member: {
    title: 'Member',
    postCount: 'Requests',
    coverCount: 'Covers',
    withdrawalCount: 'Withdrawals',
    noCertification: 'No certification sent.',
    document: 'Document',
    actions: 'Staff actions',
    own: 'This is you: only a colleague can act.',
    formerReviewer: 'former staff',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke the {{name}} certification?',
    message:
      'Covers to come that rest on it are handed back, however soon they start. Its holder will read your reason.',
    confirm: 'Yes, revoke',
    done: 'Certification revoked',
  },
  suspend: {
    action: 'Suspend account',
    title: 'Suspend {{name}}?',
    message:
      'Their requests to come are cancelled and their covers handed back. They will read your reason, so do not say who reported them.',
    confirm: 'Yes, suspend',
    done: 'Account suspended',
  },
  restore: {
    action: 'Restore account',
    title: 'Restore {{name}}?',
    message:
      'They can post and cover again, and will read your reason. Their former classes do not come back.',
    confirm: 'Yes, restore',
    done: 'Account restored',
  },
  remove: {
    action: 'Remove class',
    title: 'Remove this class?',
    message:
      'Its text is erased for good, and it is cancelled unless it has been taught. Its author will read your reason, so do not say who reported it.',
    confirm: 'Yes, remove',
    done: 'Class removed',
  },
};

export const fr: typeof en = {
  title: 'Équipe',
  reports: {
    title: 'Signalements',
    empty: 'Aucun signalement en attente',
    emptyHint: 'Les signalements s’affichent ici dès leur envoi.',
    kinds: {
      request: 'Cours',
      requester: 'Coach remplacé',
      substitute: 'Coach remplaçant',
      name_change: 'Changement de nom',
    },
    about: 'Concerne',
    from: 'Signalé par',
    close: 'Classer',
  },
  members: {
    title: 'Membres',
    search: 'Chercher un nom ou un e-mail',
    empty: 'Aucun membre trouvé',
    emptyHint: 'Essayez avec une partie du nom ou de l’adresse e-mail.',
    statuses: {
      none: 'Non vérifié',
      pending: 'En attente',
      verified: 'Vérifié',
      expired: 'Expiré',
      rejected: 'Refusé',
      suspended: 'Suspendu',
    },
  },
  member: {
    title: 'Membre',
    postCount: 'Demandes',
    coverCount: 'Cours assurés',
    withdrawalCount: 'Désistements',
    noCertification: 'Aucune certification envoyée.',
    document: 'Justificatif',
    actions: 'Décisions de l’équipe',
    own: 'C’est votre compte\u00a0: vous ne pouvez pas agir dessus.',
    formerReviewer: 'ancien membre de l’équipe',
  },
  revoke: {
    action: 'Révoquer',
    title: 'Révoquer la certification {{name}}\u00a0?',
    message:
      'Les remplacements à venir qui en dépendent sont retirés, même imminents. La personne lira votre motif.',
    confirm: 'Oui, révoquer',
    done: 'Certification révoquée',
  },
  suspend: {
    action: 'Suspendre le compte',
    title: 'Suspendre {{name}}\u00a0?',
    message:
      'Ses demandes à venir sont annulées et ses remplacements retirés. La personne lira votre motif\u00a0: ne dites pas qui l’a signalée.',
    confirm: 'Oui, suspendre',
    done: 'Compte suspendu',
  },
  restore: {
    action: 'Rétablir le compte',
    title: 'Rétablir {{name}}\u00a0?',
    message:
      'La personne pourra de nouveau publier et remplacer, et lira votre motif. Ses anciens cours ne lui sont pas rendus.',
    confirm: 'Oui, rétablir',
    done: 'Compte rétabli',
  },
  remove: {
    action: 'Retirer le cours',
    title: 'Retirer ce cours\u00a0?',
    message:
      'Son texte est effacé définitivement, et il est annulé s’il n’a pas déjà été assuré. Son auteur lira votre motif\u00a0: ne dites pas qui l’a signalé.',
    confirm: 'Oui, retirer',
    done: 'Cours retiré',
  },
};
