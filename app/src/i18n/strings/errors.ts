import { LIMITS, type ErrorCode } from '@releve/core';

const fileMegabytes = LIMITS.fileBytes / 1024 ** 2;

export const en: Record<ErrorCode, string> = {
  invalid: 'Some details are not valid. Check them and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'These sign-in details are not right.',
  forbidden: 'You are not allowed to do this.',
  suspended: 'Your account is suspended.',
  too_many_reports: `${LIMITS.reports.open} of your reports are still waiting. You can send more once staff have read them.`,
  profile_required: 'Create your profile first.',
  fresh_code_required: 'Enter your current password, or sign in again with a code.',
  too_many_blocks: 'You have blocked as many people as you can. Unblock someone in Settings first.',
  timetable_full: `A timetable holds ${LIMITS.timetableEntries} classes at most. Remove some to make room.`,
  too_many_documents: `Your account has reached its limit of ${LIMITS.documentsPerAccount} documents. Delete one in Certifications to make room.`,
  in_use: 'One of your covers rests on this document. You can delete it once that class is over.',
  certification_expired:
    'This certification expired while it was waiting. Reject it so that its holder can send a valid one.',
  own_request: 'This is your own request.',
  not_verified: 'Your profile must be verified before you can cover a class.',
  not_certified:
    'Your certification for this discipline is awaiting review, missing, or not valid on that day.',
  unavailable: 'You are marked as unavailable for covers.',
  withdrew_twice: 'You have handed this class back twice, so you cannot take it again.',
  overlap: 'This class overlaps another of your classes.',
  too_late_to_withdraw: `The class starts within ${LIMITS.withdrawalHours} hours: it is too late to withdraw.`,
  not_found: 'This could not be found.',
  address_not_found: 'Address not found, check it',
  address_ambiguous: 'Several towns match. Give the postcode with the town, or pick a suggestion',
  already_covered: 'Already covered',
  request_closed: 'This class was cancelled or has already started.',
  already_reviewed: 'This certification has already been reviewed.',
  outdated: 'This class has changed in the meantime. Check it, then try again.',
  too_large: `This is too large. A file can be ${fileMegabytes} MB at most.`,
  unsupported_file: 'This kind of file is not accepted.',
  id_in_use: 'This request was already posted.',
  too_many_edits: `Not saved: a class can be edited ${LIMITS.editsPerDay} times in 24 hours. Try again later.`,
  rate_limited: 'Too many attempts. Try again later.',
  internal: 'Something went wrong on our side. Try again.',
  database_unavailable: 'The service is unavailable for the moment. Try again shortly.',
};

export const fr: typeof en = {
  invalid: 'Certaines informations ne sont pas valides. Vérifiez-les et réessayez.',
  unauthenticated: 'Votre session a expiré. Reconnectez-vous.',
  invalid_credentials: 'Ces identifiants sont incorrects.',
  forbidden: 'Vous n’avez pas l’autorisation de faire cela.',
  suspended: 'Votre compte est suspendu.',
  too_many_reports: `${LIMITS.reports.open} de vos signalements sont en attente. Vous pourrez en envoyer d’autres une fois qu’ils auront été traités.`,
  profile_required: 'Créez d’abord votre profil.',
  fresh_code_required: 'Saisissez votre mot de passe actuel, ou reconnectez-vous avec un code.',
  too_many_blocks:
    'Vous ne pouvez pas bloquer plus de personnes. Débloquez d’abord quelqu’un dans les réglages.',
  timetable_full: `Un planning compte ${LIMITS.timetableEntries} cours au plus. Retirez-en pour faire de la place.`,
  too_many_documents: `Votre compte a atteint sa limite de ${LIMITS.documentsPerAccount} justificatifs. Supprimez-en un dans Certifications pour faire de la place.`,
  in_use:
    'Un de vos remplacements repose sur ce justificatif. Vous pourrez le supprimer une fois le cours terminé.',
  certification_expired:
    'Cette certification a expiré pendant l’attente. Refusez-la pour que le coach en envoie une valide.',
  own_request: 'C’est votre propre demande.',
  not_verified: 'Votre profil doit être vérifié pour faire un remplacement.',
  not_certified:
    'Votre certification dans cette discipline est en cours de vérification, absente ou non valable à cette date.',
  unavailable: 'Vous avez indiqué ne pas être disponible pour des remplacements.',
  withdrew_twice: 'Vous avez rendu ce remplacement deux fois\u00a0: vous ne pouvez plus le prendre.',
  overlap: 'Ce cours chevauche un autre de vos cours.',
  too_late_to_withdraw: `Le cours commence dans moins de ${LIMITS.withdrawalHours} heures\u00a0: il est trop tard pour vous désister.`,
  not_found: 'Cet élément est introuvable.',
  address_not_found: 'Adresse introuvable, vérifiez-la',
  address_ambiguous:
    'Plusieurs communes correspondent. Indiquez le code postal et la commune, ou choisissez une suggestion',
  already_covered: 'Déjà pourvu',
  request_closed: 'Ce cours a été annulé ou a déjà commencé.',
  already_reviewed: 'Cette certification a déjà été examinée.',
  outdated: 'Ce cours a changé entre-temps. Vérifiez-le, puis réessayez.',
  too_large: `C’est trop volumineux. Un fichier ne doit pas dépasser ${fileMegabytes} Mo.`,
  unsupported_file: 'Ce type de fichier n’est pas accepté.',
  id_in_use: 'Cette demande a déjà été publiée.',
  too_many_edits: `Rien n’est enregistré\u00a0: un cours peut être modifié ${LIMITS.editsPerDay} fois en 24 heures. Réessayez plus tard.`,
  rate_limited: 'Trop de tentatives. Réessayez plus tard.',
  internal: 'Un problème est survenu de notre côté. Réessayez.',
  database_unavailable: 'Le service est momentanément indisponible. Réessayez dans un instant.',
};
