import { API, type PasswordChange } from '@releve/core';
import { endSession } from '@/stores/session';
import { callApi } from './client';
import { ApiError, failureOf } from './failure';
import { refreshMe } from './me';

/** A recent code stands in for the current password, so it is what someone who gave none is asked for. */
function preferFreshCode(error: unknown): never {
  const failure = failureOf(error);
  const lacksProof = failure.kind === 'refused' && failure.fields?.currentPassword === 'required';
  throw lacksProof ? new ApiError({ kind: 'refused', code: 'fresh_code_required' }) : error;
}

export const changePassword = (body: PasswordChange) =>
  callApi(API.changePassword, { body }).then(refreshMe, preferFreshCode);

export const deleteAccount = () => callApi(API.deleteAccount, {}).then(endSession);
