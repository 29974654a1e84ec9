import * as z from 'zod';
import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  refreshSchema,
  tokensSchema,
} from '../api/accounts';
import type { RouteTable } from './route';

const givesTokens = { method: 'POST', access: 'anyone', response: tokensSchema } as const;

export const ACCOUNT_ROUTES = {
  requestCode: {
    method: 'POST',
    path: '/auth/code/request',
    summary: 'Mail a one-time code',
    access: 'anyone',
    body: codeRequestSchema,
    response: z.object({}),
    statuses: [202],
  },
  verifyCode: {
    ...givesTokens,
    path: '/auth/code/verify',
    summary: 'Sign in, or sign up, with a code',
    body: codeVerificationSchema,
  },
  signIn: {
    ...givesTokens,
    path: '/auth/signin',
    summary: 'Sign in with a password',
    body: passwordSignInSchema,
  },
  refreshSession: {
    ...givesTokens,
    path: '/auth/refresh',
    summary: 'Get a new access token',
    body: refreshSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this session',
    access: 'account',
    whileSuspended: true,
  },
  changePassword: {
    method: 'PUT',
    path: '/account/password',
    summary: 'Set the password, and end other sessions',
    access: 'account',
    whileSuspended: true,
    body: passwordChangeSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and its personal data',
    access: 'account',
    whileSuspended: true,
  },
} satisfies RouteTable;
