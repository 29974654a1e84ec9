export const en = {
  choose: 'Choose',
  kilometres: '{{km}} km',
  addressPlaceholder: 'Street and town',
  suggestions: 'Suggested addresses',
  keepTyped: 'Keep what I typed',
  placedAt: 'Placed at {{label}}.',
  townCentre: 'Placed at the centre of {{city}}, so distances are approximate.',
  showPassword: 'Show what I typed',
  hidePassword: 'Hide what I typed',
  checkFields: 'Check the fields marked in red.',
  leave: { title: 'Leave without saving?', discard: 'Discard changes', stay: 'Keep editing' },
};

export const fr: typeof en = {
  choose: 'Choisir',
  kilometres: '{{km}} km',
  addressPlaceholder: 'Rue et ville',
  suggestions: 'Adresses proposées',
  keepTyped: 'Garder ma saisie',
  placedAt: 'Position retenue\u00a0: {{label}}.',
  townCentre: 'Position retenue\u00a0: centre de la commune ({{city}}). Les distances seront approximatives.',
  showPassword: 'Afficher ma saisie',
  hidePassword: 'Masquer ma saisie',
  checkFields: 'Vérifiez les champs signalés en rouge.',
  leave: {
    title: 'Quitter sans enregistrer\u00a0?',
    discard: 'Abandonner ma saisie',
    stay: 'Continuer la saisie',
  },
};
