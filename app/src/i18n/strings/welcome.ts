import { LIMITS } from '@releve/core';

export const en = {
  promise: 'Post a class you cannot teach. The first certified instructor nearby to accept is confirmed.',
  method: 'Sign in with',
  byCode: 'One-time code',
  byPassword: 'Password',
  email: 'E-mail',
  password: 'Password',
  code: 'Six-digit code',
  newHere: 'New here? Your first code creates your account.',
  sendCode: 'Send me a code',
  codeSent: `We sent a code to {{email}}. It is valid for ${LIMITS.codeMinutes} minutes.`,
  codeSentAgain: 'We sent a new code to {{email}}.',
  sendAgain: 'Send a new code',
  changeEmail: 'Use another e-mail',
  signIn: 'Sign in',
  wrongCode: 'This code is wrong or has expired.',
  wrongPassword: 'Wrong e-mail or password.',
  forgotten: 'Forgot it? Sign in with a code',
};

export const fr: typeof en = {
  promise:
    'Publiez le cours que vous ne pouvez pas assurer. Le premier coach certifié qui accepte le remplacement est confirmé.',
  method: 'Se connecter avec',
  byCode: 'Code par e-mail',
  byPassword: 'Mot de passe',
  email: 'E-mail',
  password: 'Mot de passe',
  code: 'Code à six chiffres',
  newHere: 'Première visite\u00a0? Votre premier code crée votre compte.',
  sendCode: 'Recevoir un code',
  codeSent: `Nous avons envoyé un code à {{email}}. Il est valable ${LIMITS.codeMinutes} minutes.`,
  codeSentAgain: 'Nous avons envoyé un nouveau code à {{email}}.',
  sendAgain: 'Renvoyer un code',
  changeEmail: 'Changer d’adresse e-mail',
  signIn: 'Se connecter',
  wrongCode: 'Ce code est incorrect ou a expiré.',
  wrongPassword: 'E-mail ou mot de passe incorrect.',
  forgotten: 'Oublié\u00a0? Connectez-vous avec un code',
};
