export const en = {
  offline: 'The server cannot be reached. Check your connection and try again.',
  timeout: 'The server is taking too long to answer. Try again.',
  abandoned: 'This was interrupted. Try again.',
};

export const fr: typeof en = {
  offline: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  timeout: 'Le serveur met trop de temps à répondre. Réessayez.',
  abandoned: 'L’opération a été interrompue. Réessayez.',
};
