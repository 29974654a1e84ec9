export const en = {
  channel: 'Classes and covers',
  titles: {
    new_nearby: 'New class nearby',
    cover_reminder: 'Your cover is coming up',
    covered: 'Your class is covered',
    cancelled: 'Class cancelled',
    withdrawn: 'Your substitute withdrew',
    changed: {
      terms: 'Class changed: you no longer cover it',
      pay: 'Your cover pays more',
      details: 'Your cover has new details',
    },
    release_asked: 'Your substitute asks to be released',
    released: 'You are released from this class',
    still_open: 'Your class is not covered yet',
    certification_expiring: 'Certification expiring soon',
    approved: 'Certification approved',
    rejected: 'Certification rejected',
    unknown: 'News from Relève',
  },
  stillOpen: 'Raise the pay, or share it.',
  unknown: 'Update the app to read it.',
  approved: 'You can now cover {{discipline}} classes.',
  expiring: 'Your {{discipline}} certification ends on {{day}}. Add the new one to keep covering.',
};

export const fr: typeof en = {
  channel: 'Cours et remplacements',
  titles: {
    new_nearby: 'Remplacement près de chez vous',
    cover_reminder: 'Votre remplacement approche',
    covered: 'Votre remplacement est pourvu',
    cancelled: 'Remplacement annulé',
    withdrawn: 'Désistement sur votre cours',
    changed: {
      terms: 'Cours modifié\u00a0: vous ne l’assurez plus',
      pay: 'Le tarif de votre remplacement augmente',
      details: 'Consignes mises à jour',
    },
    release_asked: 'Demande de désistement sur votre cours',
    released: 'Votre désistement est accepté',
    still_open: 'Toujours personne pour votre cours',
    certification_expiring: 'Votre certification expire bientôt',
    approved: 'Certification validée',
    rejected: 'Certification refusée',
    unknown: 'Du nouveau sur Relève',
  },
  stillOpen: 'Augmentez le tarif ou partagez-le.',
  unknown: 'Mettez l’application à jour pour en savoir plus.',
  approved: 'Vous pouvez maintenant assurer des remplacements en {{discipline}}.',
  expiring:
    'Votre certification {{discipline}} expire le {{day}}. Ajoutez la nouvelle pour continuer à remplacer.',
};
