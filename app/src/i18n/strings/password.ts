import { LIMITS } from '@releve/core';

const { min } = LIMITS.passwordLength;

export const en = {
  title: 'Password',
  set: 'Set',
  notSet: 'None',
  current: 'Current password',
  currentHint: 'Forgotten? Leave this empty and confirm with a code instead.',
  next: 'New password',
  rule: `${min} characters or more.`,
  signsOutOthers: 'Your other devices will be signed out.',
  saved: 'Password saved',
  codeTitle: 'Confirm it is you',
  codeMessage: 'Enter the six-digit code sent to {{email}}.',
  confirm: 'Confirm',
};

export const fr: typeof en = {
  title: 'Mot de passe',
  set: 'Défini',
  notSet: 'Aucun',
  current: 'Mot de passe actuel',
  currentHint: 'Oublié\u00a0? Laissez ce champ vide et confirmez avec un code.',
  next: 'Nouveau mot de passe',
  rule: `${min} caractères minimum.`,
  signsOutOthers: 'Vos autres appareils seront déconnectés.',
  saved: 'Mot de passe enregistré',
  codeTitle: 'Confirmez votre identité',
  codeMessage: 'Saisissez le code à six chiffres envoyé à {{email}}.',
  confirm: 'Confirmer',
};
