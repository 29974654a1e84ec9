export const en = {
  title: 'Blocked people',
  action: 'Block {{name}}',
  question: 'Block {{name}}?',
  effect:
    'Neither of you will see the other’s classes, and they will not be told. You can undo this in Settings.',
  coverStands: 'Covers already agreed between you still stand.',
  confirm: 'Block',
  done: 'You have blocked {{name}}',
  since: 'Since {{day}}',
  lift: 'Unblock',
  hint: 'You do not see each other’s classes. They have not been told.',
  empty: 'You have not blocked anyone',
  emptyHint: 'To block someone, open one of their classes, then its menu.',
};

export const fr: typeof en = {
  title: 'Personnes bloquées',
  action: 'Bloquer {{name}}',
  question: 'Bloquer {{name}}\u00a0?',
  effect:
    'Vous ne verrez plus ses cours. Cette personne ne verra plus les vôtres, et ne sera pas prévenue. Vous pourrez la débloquer dans les réglages.',
  coverStands: 'Les remplacements déjà convenus entre vous sont maintenus.',
  confirm: 'Bloquer',
  done: 'Vous avez bloqué {{name}}',
  since: 'Depuis le {{day}}',
  lift: 'Débloquer',
  hint: 'Vous ne voyez plus leurs cours, ni elles les vôtres. Elles n’ont pas été prévenues.',
  empty: 'Vous n’avez bloqué personne',
  emptyHint: 'Pour bloquer quelqu’un, ouvrez un de ses cours, puis son menu.',
};
