// The privacy page says only what the code does. A period comes from the constant that enforces it.

export type Periods = Record<
  'code' | 'attempts' | 'session' | 'alerts' | 'notifications' | 'mail' | 'posts' | 'reports',
  string
>;

const en = (kept: Periods) => ({
  title: 'Privacy',
  intro:
    'What Relève keeps about you, who sees it, and for how long. It has no advertising, analytics or cookies, and never asks for your phone’s location.',
  contact: 'Whom to write to',
  runBy: (name: string) => `This service is run by ${name}.`,
  writeTo: 'For anything about your data:',
  noAddress: 'Whoever runs this server has not given an address.',
  otherLanguage: 'Lire en français',
  sections: {
    lasting: {
      heading: 'Kept as long as your account',
      items: {
        name: [
          'Name and photo',
          'Signed-in instructors see your first name and photo on the classes you post. When you cover a class, the person who posted it sees your full name, photo and certified disciplines. Staff see your full name and photo. A picture is stored without its metadata, such as where it was taken.',
        ],
        contact: [
          'E-mail address and phone number',
          'Once a class is covered, its two instructors see each other’s, until it is cancelled or handed back. Its substitute also gets its author’s by mail. Staff see your e-mail address. Your password, if you set one, is stored only as a hash.',
        ],
        base: [
          'Home base, radius, availability and timetable',
          'Shown to you alone. They choose the classes you see and are alerted to, and fill in your forms.',
        ],
        certifications: [
          'Certifications',
          'The document, its number, issuer and expiry date, and the decision: you and staff. You can delete a document, unless a cover that is not over rests on it.',
        ],
        requests: [
          'Classes you post or cover',
          'Signed-in instructors see a class’s venue, time, pay, title and notes. Private notes are for its author, and for its substitute until it ends. Staff see how many classes you have posted, covered and withdrawn from.',
        ],
        staffActions: [
          'Decisions by staff',
          'When staff revoke a certification, remove a class, or suspend or restore your account, you and they see the reason and the date.',
        ],
        blocks: [
          'People you block',
          'Only you see the list, and they are not told. The number of blocks that you last made in a day is kept, to limit them.',
        ],
        paid: ['Earnings', 'Only you see your totals and what you tick as paid.'],
        views: [
          'Classes you open',
          'Their author learns how many instructors opened them, never who. If a class’s terms change, which version you received is kept until it starts.',
        ],
      },
    },
    passing: {
      heading: 'Kept for a time',
      items: {
        notifications: [
          'Notifications',
          `Shown to you alone. An alert is deleted ${kept.alerts} after its last class, and any other notification after ${kept.notifications}.`,
        ],
        reports: [
          'Reports',
          `Staff see who sent a report, its reason and the class. The person reported sees none of it. If you change your name once verified, staff get both names as a report. A report is deleted ${kept.reports} after it is closed, or with either person’s account.`,
        ],
        signIn: [
          'Signing in',
          `A code lasts ${kept.code}. Attempts are kept with their IP address for up to ${kept.attempts}, to limit guessing. A session ends after ${kept.session} without use.`,
        ],
        mail: ['Mail waiting to be sent', `Deleted once sent, or after ${kept.mail}.`],
        device: [
          'On your device',
          'The app keeps your sign-in and what you last loaded, so that it opens offline. Signing out erases them.',
        ],
      },
    },
    others: {
      heading: 'Who else handles it',
      items: {
        operator: [
          'Whoever runs the server',
          'They hold the database, and any backups they make of it. Relève’s logs hold no name, e-mail address or IP address.',
        ],
        mail: [
          'Their mail provider',
          'It carries the mail that Relève sends you. A server that has none prints each mail for whoever runs it, and keeps a copy until you delete your account.',
        ],
        map: [
          'Google',
          'When the phone app shows a venue on a map, your phone loads that map from Google. Addresses are looked up on this server alone.',
        ],
      },
    },
    control: {
      heading: 'What you can do in Settings',
      items: {
        correct: ['Correct', 'Edit your profile, and turn off alerts’ banners and e-mails.'],
        download: [
          'Download my data',
          'One file of what is held about you, with your photo and documents. It leaves out sign-in secrets and what may be someone else’s: their reports and blocks, and the IP addresses of sign-in attempts.',
        ],
        erase: [
          'Delete account',
          `This erases your account, profile, documents, timetable and notifications at once. Classes stay in other instructors’ history with their venue, time and pay, but without your name, contact details, titles or notes. The times of your latest posts stay for ${kept.posts} under a digest of your e-mail address, so that the limit on posting holds. If you are suspended, such a digest stays with no time limit: a new account at that address starts suspended, until staff restore it. Mail already sent stays with its recipients.`,
        ],
      },
    },
  },
});

const fr: typeof en = (kept) => ({
  title: 'Confidentialité',
  intro:
    'Ce que Relève conserve à votre sujet, qui le voit et pendant combien de temps. Ni publicité, ni mesure d’audience, ni cookie, et la position de votre téléphone n’est jamais demandée.',
  contact: 'À qui écrire',
  runBy: (name) => `Ce service est exploité par ${name}.`,
  writeTo: 'Pour toute question sur vos données\u00a0:',
  noAddress: 'L’exploitant de ce serveur n’a pas indiqué d’adresse.',
  otherLanguage: 'Read in English',
  sections: {
    lasting: {
      heading: 'Conservé tant que votre compte existe',
      items: {
        name: [
          'Nom et photo',
          'Les coachs connectés voient votre prénom et votre photo sur les cours que vous publiez. Quand vous assurez un remplacement, la personne qui l’a publié voit votre nom complet, votre photo et vos disciplines certifiées. L’équipe voit votre nom complet et votre photo. Une image est enregistrée sans ses métadonnées, comme le lieu de la prise de vue.',
        ],
        contact: [
          'Adresse e-mail et téléphone',
          'Une fois un remplacement pourvu, chacun des deux coachs voit ceux de l’autre, jusqu’à une annulation ou un désistement. Le coach remplaçant reçoit aussi ceux de l’auteur par e-mail. L’équipe voit votre adresse e-mail. Si vous avez un mot de passe, seule son empreinte est enregistrée.',
        ],
        base: [
          'Adresse de départ, rayon, disponibilités et planning',
          'Ils ne sont montrés qu’à vous. Ils déterminent les cours affichés et vos alertes, et préremplissent vos formulaires.',
        ],
        certifications: [
          'Certifications',
          'Le justificatif, son numéro, son organisme, son échéance et la décision\u00a0: vous et l’équipe. Vous pouvez supprimer un justificatif, sauf si un remplacement non terminé en dépend.',
        ],
        requests: [
          'Cours publiés ou assurés',
          'Les coachs connectés voient le lieu, l’horaire, le tarif, le titre et les notes d’un cours. Les consignes privées sont réservées à son auteur, et au coach remplaçant jusqu’à la fin du cours. L’équipe voit le nombre de vos publications, remplacements et désistements.',
        ],
        staffActions: [
          'Décisions de l’équipe',
          'Quand l’équipe révoque une certification, retire un cours, suspend ou rétablit votre compte, elle et vous en voyez le motif et la date.',
        ],
        blocks: [
          'Personnes bloquées',
          'La liste n’est montrée qu’à vous, et elles ne sont pas prévenues. Le nombre de vos derniers blocages en une journée est conservé, pour les limiter.',
        ],
        paid: ['Revenus', 'Vos totaux et ce que vous cochez comme payé ne sont montrés qu’à vous.'],
        views: [
          'Cours consultés',
          'Leur auteur sait combien de coachs les ont ouverts, jamais lesquels. Si les conditions d’un cours changent, la version que vous avez reçue est notée jusqu’à son début.',
        ],
      },
    },
    passing: {
      heading: 'Conservé un temps',
      items: {
        notifications: [
          'Notifications',
          `Elles ne sont montrées qu’à vous. Une alerte est supprimée ${kept.alerts} après son dernier cours, et toute autre notification après ${kept.notifications}.`,
        ],
        reports: [
          'Signalements',
          `L’équipe voit l’auteur d’un signalement, son motif et le cours. La personne signalée n’en voit rien. Si vous changez de nom une fois votre profil vérifié, les deux noms sont signalés à l’équipe. Un signalement est supprimé ${kept.reports} après son classement, ou avec le compte de l’une des deux personnes.`,
        ],
        signIn: [
          'Connexion',
          `Un code est valable ${kept.code}. Les tentatives sont conservées avec leur adresse IP jusqu’à ${kept.attempts}, pour limiter les essais. Une session prend fin après ${kept.session} sans utilisation.`,
        ],
        mail: ['E-mails en attente d’envoi', `Supprimés dès leur envoi, ou après ${kept.mail}.`],
        device: [
          'Sur votre appareil',
          'L’application garde votre connexion et vos dernières données pour s’ouvrir hors ligne. La déconnexion les efface.',
        ],
      },
    },
    others: {
      heading: 'Qui d’autre intervient',
      items: {
        operator: [
          'L’exploitant du serveur',
          'Il détient la base de données et les sauvegardes qu’il en fait. Les journaux de Relève ne contiennent ni nom, ni adresse e-mail, ni adresse IP.',
        ],
        mail: [
          'Son service de messagerie',
          'Il achemine les e-mails que Relève vous envoie. Un serveur qui n’en a pas affiche chaque e-mail à son exploitant, et en garde une copie jusqu’à la suppression de votre compte.',
        ],
        map: [
          'Google',
          'Quand l’application mobile montre un lieu sur une carte, votre téléphone charge cette carte auprès de Google. Les adresses ne sont recherchées que sur ce serveur.',
        ],
      },
    },
    control: {
      heading: 'Ce que vous pouvez faire dans les réglages',
      items: {
        correct: ['Corriger', 'Modifiez votre profil et coupez les bannières et les e-mails d’alerte.'],
        download: [
          'Télécharger mes données',
          'Un fichier de ce qui est conservé à votre sujet, photo et justificatifs compris. Il omet les secrets de connexion et ce qui peut appartenir à autrui\u00a0: ses signalements, ses blocages et les adresses IP des tentatives de connexion.',
        ],
        erase: [
          'Supprimer le compte',
          `Votre compte, votre profil, vos justificatifs, votre planning et vos notifications sont effacés aussitôt. Les cours restent dans l’historique des autres coachs avec leur lieu, leur horaire et leur tarif, mais sans votre nom, vos coordonnées, vos titres ni vos notes. L’heure de vos dernières publications reste ${kept.posts} sous une empreinte de votre adresse e-mail, pour faire respecter la limite de publication. En cas de suspension, une telle empreinte reste sans limite de durée\u00a0: un nouveau compte à cette adresse est suspendu d’emblée, jusqu’à ce que l’équipe le rétablisse. Les e-mails déjà envoyés restent chez leurs destinataires.`,
        ],
      },
    },
  },
});

export const WORDING = { en, fr };
