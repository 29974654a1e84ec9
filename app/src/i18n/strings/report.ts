export const en = {
  request: 'Report this class',
  person: 'Report {{name}}',
  message: 'Tell our staff what is wrong. The person concerned is not told who reported them.',
  send: 'Send the report',
  sent: 'Report sent',
  thanks: 'Thank you. Our staff will look into it.',
  removed: 'Our staff have removed this class.',
};

export const fr: typeof en = {
  request: 'Signaler ce cours',
  person: 'Signaler {{name}}',
  message: 'Dites à notre équipe ce qui ne va pas. Votre nom n’est pas communiqué à la personne concernée.',
  send: 'Envoyer le signalement',
  sent: 'Signalement envoyé',
  thanks: 'Merci. Notre équipe va l’examiner.',
  removed: 'Notre équipe a retiré ce cours.',
};
