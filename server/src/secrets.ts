import { createHash, randomBytes, randomInt } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

export const newCode = () => String(randomInt(1_000_000)).padStart(6, '0');

/** What is stored in place of a token or a code. */
export const digestOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');
