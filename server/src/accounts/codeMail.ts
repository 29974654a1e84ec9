import type { Locale } from '@releve/core';

export const CODE_MAILS: Record<
  Locale,
  (code: string, minutes: number) => { subject: string; text: string }
> = {
  fr: (code, minutes) => ({
    subject: 'Votre code de connexion Relève',
    text:
      `Votre code de connexion : ${code}\n\n` +
      `Il est valable ${minutes} minutes et ne sert qu’une fois. Ne le communiquez à personne.\n` +
      'Si vous ne l’avez pas demandé, ignorez ce message.',
  }),
  en: (code, minutes) => ({
    subject: 'Your Relève sign-in code',
    text:
      `Your sign-in code: ${code}\n\n` +
      `It lasts ${minutes} minutes and works once. Do not share it with anyone.\n` +
      'If you did not ask for it, ignore this message.',
  }),
};
