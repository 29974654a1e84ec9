import type { ErrorCode, FieldCode } from '@releve/core';
import { t } from 'i18next';

export type ApiFailure =
  /** The server did not answer. What was sent may still have reached it. */
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** The caller aborted, or the account signed out meanwhile. */
  | { kind: 'abandoned' }
  | { kind: 'refused'; code: ErrorCode; fields?: Record<string, FieldCode> };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure.kind === 'refused' ? failure.code : failure.kind);
  }
}

export const failureOf = (error: unknown): ApiFailure =>
  error instanceof ApiError ? error.failure : { kind: 'refused', code: 'internal' };

export function refusalCodeOf(error: unknown): ErrorCode | null {
  const failure = failureOf(error);
  return failure.kind === 'refused' ? failure.code : null;
}

/** The server could not deal with the call, and may well later. */
export function isOutage(error: unknown) {
  const { kind } = failureOf(error);
  return kind === 'offline' || kind === 'timeout' || refusalCodeOf(error) === 'database_unavailable';
}

export function failureText(error: unknown): string {
  const failure = failureOf(error);
  return failure.kind === 'refused' ? t(`errors.${failure.code}`) : t(`common.failures.${failure.kind}`);
}
