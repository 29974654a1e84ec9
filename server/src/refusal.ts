import { SECOND_MS, type ErrorCode, type FieldCode } from '@releve/core';

interface RefusalDetails {
  fields?: Record<string, FieldCode>;
  retryAfterSeconds?: number;
}

/** An expected "no". Operations throw it, and the HTTP layer turns it into the API's error shape. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

export function invalidFields(fields: Record<string, FieldCode>) {
  const named = Object.entries(fields).map(([field, code]) => `${field} (${code})`);
  return new Refusal('invalid', `Check ${named.join(', ')}.`, { fields });
}

export const invalidField = (field: string, code: FieldCode) => invalidFields({ [field]: code });

export const rateLimited = (message: string, waitMs: number, code: ErrorCode = 'rate_limited') =>
  new Refusal(code, message, { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS) });

export const noSuchRequest = () => new Refusal('not_found', 'There is no such request.');
