import type { PasswordChange } from '@releve/core';
import { endSession } from '../stores/session';
import { callApi } from './client';
import { refreshMe } from './session';

export const changePassword = (data: PasswordChange) =>
  callApi({ method: 'PUT', url: '/account/password', data }).then(refreshMe);

export const deleteAccount = () => callApi({ method: 'DELETE', url: '/account' }).then(endSession);
