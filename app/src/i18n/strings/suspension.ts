export const en = {
  title: 'Account suspended',
  reason: 'Why our staff suspended it',
  inherited: 'Another account with this e-mail address was suspended.',
  effects:
    'You can no longer post or cover classes. Your requests to come are cancelled and your covers handed back, so you are no longer expected at them. Deleting your account does not end the suspension.',
};

export const fr: typeof en = {
  title: 'Compte suspendu',
  reason: 'Motif donné par notre équipe',
  inherited: 'Un autre compte avec cette adresse e-mail a été suspendu.',
  effects:
    'Vous ne pouvez plus publier de cours ni faire de remplacement. Vos demandes à venir sont annulées et vos remplacements retirés\u00a0: inutile de vous y rendre. Supprimer votre compte ne lève pas la suspension.',
};
