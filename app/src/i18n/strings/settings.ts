export const en = {
  alerts: 'New classes nearby',
  alertBanners: 'Banners',
  alertBannersHint: 'While the app is open',
  alertEmails: 'E-mails',
  alertEmailsHint: 'For alerts you have not seen',
  alertsHint: 'News of your own classes and certifications is always sent.',
  available: 'Available',
  unavailable: 'Unavailable',
  account: 'Account',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your upcoming requests will be cancelled and your covers withdrawn, and the other instructors will be told. Your profile and documents will be erased. This cannot be undone.',
    withoutProfile: 'Your e-mail address and sign-in details will be erased. This cannot be undone.',
    confirm: 'Delete for good',
    deleted: 'Your account has been deleted.',
    unconfirmed:
      'Your session ended before the deletion could be confirmed. Sign in, and delete your account again if it is still there.',
  },
  credits: {
    title: 'Data credits',
    intro: 'Addresses are looked up on our own server, in this open data.',
    communes: 'Names, postcodes and populations of communes',
    positions: 'Positions of towns',
    streets: 'Streets and house numbers',
    zones: 'Time zones',
  },
};

export const fr: typeof en = {
  alerts: 'Alertes de remplacement',
  alertBanners: 'Bannières',
  alertBannersHint: 'Quand l’application est ouverte',
  alertEmails: 'E-mails',
  alertEmailsHint: 'Pour les alertes que vous n’avez pas vues',
  alertsHint: 'Le suivi de vos cours et de vos certifications vous est toujours envoyé.',
  available: 'Disponible',
  unavailable: 'Indisponible',
  account: 'Compte',
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte\u00a0?',
    message:
      'Vos demandes et vos remplacements à venir seront annulés, et les coachs concernés seront prévenus. Votre profil et vos justificatifs seront effacés. C’est irréversible.',
    withoutProfile: 'Votre adresse e-mail et vos identifiants seront effacés. C’est irréversible.',
    confirm: 'Supprimer définitivement',
    deleted: 'Votre compte a été supprimé.',
    unconfirmed:
      'Votre session a expiré avant la confirmation de la suppression. Reconnectez-vous, puis supprimez votre compte s’il existe encore.',
  },
  credits: {
    title: 'Sources des données',
    intro: 'Les adresses sont recherchées sur notre propre serveur, dans ces données ouvertes.',
    communes: 'Noms, codes postaux et populations des communes',
    positions: 'Position des communes',
    streets: 'Rues et numéros',
    zones: 'Fuseaux horaires',
  },
};
