import { LIMITS } from '@releve/core';

const { unverified, verified } = LIMITS.postsPerDay;

export const en = {
  title: 'Post a class',
  where: 'Where',
  venueName: 'Venue name',
  address: 'Venue address',
  what: 'The class',
  discipline: 'Discipline',
  disciplineHint: 'Only instructors certified in it can cover the class.',
  day: 'Date',
  time: 'Start time',
  venueTime: 'Local time in {{city}}.',
  duration: 'Duration (min)',
  pay: 'Pay (€)',
  payHint: 'You settle the pay between you: the app only records it.',
  notes: 'Notes (optional)',
  notesHint: 'Every instructor can read them, so leave out door codes. {{length}}/{{max}}',
  submit: 'Post the request',
  offline: 'You are offline, so you cannot post yet. What you type is kept.',
  dailyLimit: `An account can post ${unverified} classes in 24 hours, or ${verified} once it is verified. Post this one later.`,
  unconfirmed:
    'The server did not answer, so the request may have been posted. Post it again: it will not appear twice.',
  firstPosted: 'Your first version was posted',
  firstPostedDetail:
    'It reached the server before your changes, which were not applied. They are still in the form: cancel the first request before you post them.',
  seeFirst: 'See the posted request',
  replaceDraft: 'Replace what you typed?',
  replaceDraftDetail: 'The form already holds a request that you have not posted.',
  replace: 'Replace',
  keepDraft: 'Keep what I typed',
};

export const fr: typeof en = {
  title: 'Publier un cours',
  where: 'Le lieu',
  venueName: 'Nom de la salle',
  address: 'Adresse de la salle',
  what: 'Le cours',
  discipline: 'Discipline',
  disciplineHint: 'Seuls les coachs certifiés dans cette discipline pourront vous remplacer.',
  day: 'Date',
  time: 'Heure de début',
  venueTime: 'Heure locale de la salle ({{city}}).',
  duration: 'Durée (min)',
  pay: 'Tarif (€)',
  payHint: 'Le règlement se fait entre vous\u00a0: l’application ne fait que noter le montant.',
  notes: 'Consignes (facultatif)',
  notesHint: 'Tous les coachs peuvent les lire\u00a0: n’y mettez pas de code d’accès. {{length}}/{{max}}',
  submit: 'Publier la demande',
  offline: 'Vous êtes hors ligne\u00a0: impossible de publier pour le moment. Votre saisie est conservée.',
  dailyLimit: `Un compte peut publier ${unverified} cours en 24 heures, ou ${verified} une fois vérifié. Publiez celui-ci plus tard.`,
  unconfirmed:
    'Le serveur n’a pas répondu\u00a0: la demande a peut-être été publiée. Publiez-la de nouveau, elle ne sera pas en double.',
  firstPosted: 'Votre première version a été publiée',
  firstPostedDetail:
    'Elle est arrivée avant vos modifications, qui n’ont pas été prises en compte. Elles restent dans le formulaire\u00a0: annulez la première demande avant de les publier.',
  seeFirst: 'Voir la demande publiée',
  replaceDraft: 'Effacer votre saisie\u00a0?',
  replaceDraftDetail: 'Le formulaire contient déjà une demande que vous n’avez pas publiée.',
  replace: 'Effacer',
  keepDraft: 'Garder ma saisie',
};
