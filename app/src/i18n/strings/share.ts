export const en = {
  action: 'Share',
  tellClub: 'Tell the club',
  select: 'Select this text and copy it:',
  open: 'Cover needed: {{line}} · {{city}} · {{pay}}',
  covered: '{{name}} will cover my class: {{line}}.',
};

export const fr: typeof en = {
  action: 'Partager',
  tellClub: 'Prévenir le club',
  select: 'Sélectionnez ce texte et copiez-le\u00a0:',
  open: 'Remplacement à pourvoir\u00a0: {{line}} · {{city}} · {{pay}}',
  covered: '{{name}} me remplacera\u00a0: {{line}}.',
};
