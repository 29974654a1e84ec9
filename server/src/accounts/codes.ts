import {
  LIMITS,
  MINUTE_MS,
  type CodeRequest,
  type CodeVerification,
  type Locale,
  type Tokens,
} from '@releve/core';
import { queueMail } from '../mail/queue';
import { Refusal } from '../refusal';
import { digestOf, newCode } from '../secrets';
import type { Services } from '../services';
import { countAttempt } from './attempts';
import { deleteCodesOf, insertCode, spendTry } from './codeRepository';
import { mailboxOf } from './mailbox';
import { openSession } from './sessions';
import { ensureAccount, findAccount } from './accountRepository';

/** A phone may change network between asking and typing, but a stranger must not use up every try. */
const TRIES_PER_CODE = { tries: 5, triesFromElsewhere: 2 };

const CODE_MAILS: Record<Locale, (code: string, minutes: number) => { subject: string; text: string }> = {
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

/** Does the same work whether or not the address has an account, so that its delay reveals nothing. */
export function requestCode(services: Services, { email, locale }: CodeRequest, network: string) {
  const now = services.now();
  const code = newCode();
  const expiresAt = new Date(now.getTime() + LIMITS.codeMinutes * MINUTE_MS);
  return services.database.transaction(async (tx) => {
    await countAttempt(tx, { kind: 'code', email, network }, now);
    await countAttempt(tx, { kind: 'mailbox', email: mailboxOf(email), network }, now);
    await insertCode(tx, { email, network, codeHash: digestOf(code), expiresAt });
    const language = locale ?? (await findAccount(tx, email))?.locale ?? 'fr';
    const content = { type: 'text', ...CODE_MAILS[language](code, LIMITS.codeMinutes) } as const;
    await queueMail(tx, [{ to: email, content, priority: 'code', expiresAt }], now);
  });
}

/** Any unexpired code signs in, and voids the others. The first sign-in creates the account. */
export async function verifyCode(
  services: Services,
  { email, code }: CodeVerification,
  network: string,
): Promise<Tokens> {
  const now = services.now();
  // A wrong code is refused after the commit, so that its try stays spent.
  const tokens = await services.database.transaction(async (tx) => {
    const hashes = await spendTry(tx, { email, network }, TRIES_PER_CODE, now);
    if (!hashes.includes(digestOf(code))) return null;
    await deleteCodesOf(tx, email);
    return openSession(tx, await ensureAccount(tx, email, now), 'code', now);
  });
  if (!tokens) throw new Refusal('invalid_credentials', 'This code is wrong or has expired.');
  return tokens;
}
