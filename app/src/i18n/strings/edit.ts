export const en = {
  action: 'Edit',
  title: 'Edit the class',
  submit: 'Save the changes',
  covered: '{{name}} covers this class. A new time, venue or discipline, or a lower pay, reopens it.',
  closed: 'This class is cancelled or has started, so it can no longer be edited.',
  notYours: 'Only the instructor who posted a class can edit it',
  reopening: {
    title: '{{name}} will no longer cover this class',
    message: 'It will be open again on the new terms. {{name}} will be told, and can take it again.',
    confirm: 'Save and reopen',
    keep: 'Back to the form',
  },
  raise: {
    action: 'Raise the pay',
    message: 'This class pays {{pay}}. Instructors nearby will see the new amount at once.',
    pay: 'New pay (€)',
  },
};

export const fr: typeof en = {
  action: 'Modifier',
  title: 'Modifier le cours',
  submit: 'Enregistrer',
  covered:
    '{{name}} assure ce cours. Changer l’horaire, le lieu ou la discipline, ou baisser le tarif, le remet à pourvoir.',
  closed: 'Ce cours est annulé ou a commencé\u00a0: il ne peut plus être modifié.',
  notYours: 'Seule la personne qui a publié un cours peut le modifier',
  reopening: {
    title: '{{name}} n’assurera plus ce cours',
    message:
      'Il sera de nouveau à pourvoir, aux nouvelles conditions. Nous préviendrons {{name}}, qui pourra le reprendre.',
    confirm: 'Enregistrer et rouvrir',
    keep: 'Revenir au formulaire',
  },
  raise: {
    action: 'Augmenter le tarif',
    message: 'Ce cours est proposé à {{pay}}. Les coachs des environs verront aussitôt le nouveau tarif.',
    pay: 'Nouveau tarif (€)',
  },
};
