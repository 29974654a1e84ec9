import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS, type PasswordChange, type PasswordSignIn, type Tokens } from '@releve/core';
import type { Caller } from '../caller';
import { publish } from '../events/events';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { deleteAttempt } from './attemptRepository';
import { countAttempt } from './attempts';
import { signedOut } from './authenticate';
import { isCommonPassword } from './commonPasswords';
import { deleteOtherSessions, findSession } from './sessionRepository';
import { openSession } from './sessions';
import { findAccount, lockAccount, savePasswordHash } from './accountRepository';

const FRESH_CODE_MS = 30 * MINUTE_MS;

/** Argon2id, with 19 MiB and two passes. */
const hashPassword = (password: string) => hash(password, { memoryCost: 19 * 1024, timeCost: 2 });

/** The account, if this is its password. The attempt is counted first, so parallel guesses gain nothing. */
async function checkPassword(
  { database, now }: Services,
  { email, password }: PasswordSignIn,
  network: string,
) {
  const attemptId = await database.transaction((tx) =>
    countAttempt(tx, { kind: 'password', email, network }, now()),
  );
  const account = await findAccount(database.db, email);
  if (!account?.passwordHash) {
    // Hashing takes as long as verifying, so the delay does not tell who has an account.
    await hashPassword(password);
    return null;
  }
  if (!(await verify(account.passwordHash, password))) return null;
  await deleteAttempt(database.db, attemptId);
  return account;
}

export async function signIn(
  services: Services,
  credentials: PasswordSignIn,
  network: string,
): Promise<Tokens> {
  const refusal = new Refusal('invalid_credentials', 'The address or the password is wrong.');
  const account = await checkPassword(services, credentials, network);
  if (!account) throw refusal;
  return services.database.transaction(async (tx) => {
    const changedMeanwhile = (await lockAccount(tx, account.id))?.passwordHash !== account.passwordHash;
    if (changedMeanwhile) throw refusal;
    return openSession(tx, account.id, 'password', services.now());
  });
}

/** A token alone cannot change the password: that takes a recent code, or the current password. */
async function proveOwnership(
  services: Services,
  caller: Caller,
  password: string | undefined,
  network: string,
) {
  const { db } = services.database;
  const session = await findSession(db, caller.sessionId);
  if (!session) throw signedOut();
  const ageMs = services.now().getTime() - session.createdAt.getTime();
  if (session.openedWith === 'code' && ageMs <= FRESH_CODE_MS) return;

  if (!(await findAccount(db, caller.email))?.passwordHash) {
    throw new Refusal('fresh_code_required', 'Sign in with a new code to set a password.');
  }
  if (!password) throw invalidField('currentPassword', 'required');
  if (!(await checkPassword(services, { email: caller.email, password }, network))) {
    throw invalidField('currentPassword', 'wrong_password');
  }
}

export async function changePassword(
  services: Services,
  caller: Caller,
  change: PasswordChange,
  network: string,
) {
  if (await isCommonPassword(change.password)) throw invalidField('password', 'password_too_common');
  await proveOwnership(services, caller, change.currentPassword, network);
  const passwordHash = await hashPassword(change.password);
  await services.database.transaction(async (tx) => {
    await lockAccount(tx, caller.accountId);
    // Another session may have changed the password meanwhile, and so ended this one.
    if (!(await findSession(tx, caller.sessionId))) throw signedOut();
    await savePasswordHash(tx, caller.accountId, passwordHash);
    await deleteOtherSessions(tx, caller.accountId, caller.sessionId);
    await publish(tx, { type: 'sessions.ended', accountId: caller.accountId });
  });
}
