import { API, type PasswordChange } from '@releve/core';
import { create } from 'zustand';
import { endSession, useSession } from '@/stores/session';
import { callApi, isUnauthenticated } from './client';
import { ApiError, failureOf } from './failure';
import { refreshMe } from './me';
import { callToLeave } from './session';
import { defineSubject } from './subject';

/** A recent code stands in for the current password, so it is what someone who gave none is asked for. */
function preferFreshCode(error: unknown): never {
  const failure = failureOf(error);
  const lacksProof = failure.kind === 'refused' && failure.fields?.currentPassword === 'required';
  throw lacksProof ? new ApiError({ kind: 'refused', code: 'fresh_code_required' }) : error;
}

export const changePassword = (body: PasswordChange) =>
  callApi(API.changePassword, { body }).then(refreshMe, preferFreshCode);

/** A deletion and an ended session both lead to Welcome, which must tell them apart. */
export const useDeletionOutcome = create<'deleted' | 'unconfirmed' | null>(() => null);

export async function deleteAccount() {
  const { tokens } = useSession.getState();
  if (!tokens) throw new ApiError({ kind: 'abandoned' });
  try {
    await callToLeave(API.deleteAccount, tokens);
    useDeletionOutcome.setState('deleted');
  } catch (error) {
    const canRetry = !isUnauthenticated(error) && useSession.getState().tokens !== null;
    if (canRetry) throw error;
    // The session may have been revoked, or have gone with a deletion whose answer was lost.
    useDeletionOutcome.setState('unconfirmed');
  }
  endSession();
}

export const operatorQuery = defineSubject('operator').query(API.readOperator, {});
