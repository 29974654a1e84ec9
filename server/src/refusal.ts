import type { ErrorCode, FieldCode } from '@releve/core';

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

export const invalidField = (field: string, code: FieldCode) =>
  new Refusal('invalid', `Check ${field} (${code}).`, { fields: { [field]: code } });
